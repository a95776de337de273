import type { ReactNode } from 'react';

import { useTapCooldown } from '@/hooks/useTapCooldown';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmationProps {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => unknown;
  onClose: () => void;
  /** Options or details, shown between the message and the buttons. */
  children?: ReactNode;
}

/** The content of a `ConfirmSheet`, for a sheet that moves from one question to another. */
export function Confirmation({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onConfirm,
  onClose,
  children,
}: ConfirmationProps): ReactNode {
  const cooldown = useTapCooldown({ startsAtMount: true });
  return (
    <>
      <Text color="secondary">{message}</Text>
      {children}
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={onConfirm}
        style={cooldown.style}
      />
      <Button label={cancelLabel} variant="secondary" onPress={onClose} />
    </>
  );
}

export function ConfirmSheet({ title, ...props }: ConfirmationProps & { title: string }): ReactNode {
  return (
    <Sheet title={title} onClose={props.onClose}>
      <Confirmation {...props} />
    </Sheet>
  );
}

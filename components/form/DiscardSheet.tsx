import type { ReactNode } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import type { DiscardGuard } from '@/hooks/useDiscardGuard';

interface DiscardSheetProps {
  guard: DiscardGuard;
  message?: string;
}

export function DiscardSheet({
  guard,
  message = 'What you typed here will be lost.',
}: DiscardSheetProps): ReactNode {
  if (!guard.isConfirmationOpen) return null;
  return (
    <ConfirmSheet
      title="Discard changes?"
      message={message}
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={guard.discardChanges}
      onClose={guard.keepEditing}
    />
  );
}

import type { ReactNode } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import type { DiscardGuard } from '@/hooks/useDiscardGuard';

export function DiscardSheet({ guard }: { guard: DiscardGuard }): ReactNode {
  if (!guard.isAsking) return null;
  return (
    <ConfirmSheet
      title="Discard changes?"
      message="What you typed here will be lost."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={guard.discardChanges}
      onClose={guard.keepEditing}
    />
  );
}

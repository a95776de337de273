import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useActions } from '@/hooks/useAppStore';
import type { LoadFailure } from '@/store/types';

import { RecoveryPage } from './RecoveryPage';

const RETRY_MESSAGE =
  'Nothing has been changed. If trying again doesn’t help, close the app fully and reopen it.';

const EXPLANATIONS: Record<LoadFailure, { title: string; message: string }> = {
  newerVersion: {
    title: 'Update Ledgerline to continue',
    message: 'Your records were saved by a newer version of the app. They have been left untouched.',
  },
  unreadablePage: { title: 'Some records couldn’t be read', message: RETRY_MESSAGE },
  unreadableStorage: { title: 'Your records couldn’t be read', message: RETRY_MESSAGE },
};

export function LoadFailureScreen({ failure }: { failure: LoadFailure }): ReactNode {
  const { loadRecords } = useActions();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <RecoveryPage {...EXPLANATIONS[failure]}>
      <Button label="Try again" onPress={() => loadRecords()} />
      {failure === 'unreadablePage' && (
        <Button label="Open without them" variant="secondary" onPress={() => setIsConfirming(true)} />
      )}
      {isConfirming && (
        <ConfirmSheet
          title="Open without them?"
          message="The unreadable records are set aside, and will no longer count in your schedule or ledger. Importing a backup brings them back."
          confirmLabel="Set aside and open"
          isDestructive
          onConfirm={() => loadRecords({ skipUnreadablePages: true })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </RecoveryPage>
  );
}

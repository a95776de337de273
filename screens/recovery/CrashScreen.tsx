import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { Button } from '@/components/ui/Button';
import { useBackup } from '@/hooks/useBackup';

import { RecoveryPage } from './RecoveryPage';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { exportRecords } = useBackup();
  return (
    <RecoveryPage
      title="Something went wrong"
      message="This screen couldn’t be shown. Your saved records are untouched."
    >
      <Button label="Back to Today" onPress={resetErrorBoundary} />
      <Button label="Export records" variant="secondary" onPress={exportRecords} />
    </RecoveryPage>
  );
}

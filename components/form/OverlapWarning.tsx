import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';

export function OverlapWarning({ warnings }: { warnings: string[] }): ReactNode {
  if (warnings.length === 0) return null;
  return <Notice icon="warning-outline" title={warnings.join('\n')} message="You can still save." />;
}

import type { ReactNode } from 'react';

import { DiscardSheet } from '@/components/form/DiscardSheet';
import { Button } from '@/components/ui/Button';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import type { IntonationSummary } from '@/hooks/tuner/useIntonationSummary';
import { useSettings } from '@/hooks/useAppStore';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { formatSummary } from '@/rules/tuning/summary';

interface SummaryFooterProps {
  summary: IntonationSummary;
  /** Resolves to false if `text` could not be saved. */
  onAdd: (text: string) => Promise<boolean>;
}

export function SummaryFooter({ summary, onAdd }: SummaryFooterProps): ReactNode {
  const settings = useSettings();
  const guard = useDiscardGuard(summary.rows.length > 0);

  async function addToNote(): Promise<void> {
    summary.pause();
    if (await onAdd(formatSummary(summary.rows, settings))) summary.clear();
  }

  return (
    <ScreenFooter>
      {summary.status === 'idle' ? (
        <Button label="Start intonation summary" onPress={summary.start} />
      ) : (
        <Button label="Add to progress note" disabled={summary.rows.length === 0} onPress={addToNote} />
      )}
      <DiscardSheet guard={guard} message="The intonation summary hasn’t been added to the progress note." />
    </ScreenFooter>
  );
}

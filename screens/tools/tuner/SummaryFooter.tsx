import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { SPACING } from '@/constants/theme';
import type { IntonationSummary } from '@/hooks/tuner/useIntonationSummary';
import { useSettings } from '@/hooks/useAppStore';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useColors } from '@/hooks/useColors';
import { formatSummary } from '@/rules/tuning/summary';

interface SummaryFooterProps {
  summary: IntonationSummary;
  /** Resolves to false if `text` could not be saved. */
  onAdd: (text: string) => Promise<boolean>;
}

export function SummaryFooter({ summary, onAdd }: SummaryFooterProps): ReactNode {
  const colors = useColors();
  const settings = useSettings();
  const bottomInset = useBottomInset();

  async function addToNote(): Promise<void> {
    summary.pause();
    if (await onAdd(formatSummary(summary.rows, settings))) summary.clear();
  }

  return (
    <View style={[styles.footer, { borderColor: colors.divider, marginBottom: bottomInset }]}>
      {summary.status === 'idle' ? (
        <Button label="Start intonation summary" onPress={summary.start} />
      ) : (
        <Button label="Add to progress note" disabled={summary.rows.length === 0} onPress={addToNote} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.md, borderTopWidth: 1 },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { SplitRow } from '@/components/ui/SplitRow';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import type { IntonationSummary } from '@/hooks/tuner/useIntonationSummary';
import { useSettings } from '@/hooks/useAppStore';
import { formatNote } from '@/rules/tuning/names';
import { describeCount, describeIntonation, formatSummary } from '@/rules/tuning/summary';

import { VERDICT_COLORS } from './verdictColors';

interface SummaryCardProps {
  summary: IntonationSummary;
  /** Resolves to false if `text` could not be saved. */
  onAdd: (text: string) => Promise<boolean>;
}

export function SummaryCard({ summary, onAdd }: SummaryCardProps): ReactNode {
  const settings = useSettings();
  const { status, rows } = summary;
  const isPaused = status === 'paused';

  async function addToNote(): Promise<void> {
    summary.pause();
    if (await onAdd(formatSummary(rows, settings))) summary.clear();
  }

  if (status === 'idle')
    return <Button label="Start intonation summary" icon="list" onPress={summary.start} />;

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" aria-level={2} variant="section" color="secondary" style={styles.title}>
          {isPaused ? 'Intonation · paused' : 'Intonation'}
        </Text>
        <IconButton
          icon={isPaused ? 'play' : 'pause'}
          label={isPaused ? 'Resume summary' : 'Pause summary'}
          color="secondary"
          onPress={isPaused ? summary.start : summary.pause}
        />
        <IconButton icon="trash-outline" label="Clear summary" color="secondary" onPress={summary.clear} />
      </View>
      {rows.length === 0 && (
        <Text color="secondary">Play a scale or a passage. Each held note will be listed here.</Text>
      )}
      {rows.map((row) => (
        <SplitRow key={`${row.note} ${row.verdict}`} accessible>
          <Text variant="number" style={styles.note}>
            {formatNote(row.note, settings)}
          </Text>
          <Text color={VERDICT_COLORS[row.verdict]} style={styles.title}>
            {describeIntonation(row)}
          </Text>
          <Text variant="caption" color="secondary">
            {describeCount(row.count)}
          </Text>
        </SplitRow>
      ))}
      {rows.length > 0 && <Button label="Add to progress note" onPress={addToNote} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingTop: SPACING.xs },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', marginRight: -SPACING.sm },
  title: { flexGrow: 1 },
  note: { minWidth: 44 },
});

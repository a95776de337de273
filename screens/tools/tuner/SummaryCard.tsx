import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { SplitRow } from '@/components/ui/SplitRow';
import { Caption, Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import type { IntonationSummary } from '@/hooks/tuner/useIntonationSummary';
import { useSettings } from '@/hooks/useAppStore';
import { formatNote } from '@/rules/tuning/names';
import { describeCount, describeIntonation } from '@/rules/tuning/summary';

import { VERDICT_COLORS } from './verdictColors';

export function SummaryCard({ summary }: { summary: IntonationSummary }): ReactNode {
  const settings = useSettings();
  const { status, rows } = summary;
  const isPaused = status === 'paused';

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" aria-level={2} variant="section" color="secondary" style={styles.wide}>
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
          <Text color={VERDICT_COLORS[row.verdict]} style={styles.wide}>
            {describeIntonation(row)}
          </Text>
          <Caption>{describeCount(row.count)}</Caption>
        </SplitRow>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingTop: SPACING.xs },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', marginRight: -SPACING.sm },
  wide: { flexGrow: 1 },
  note: { minWidth: 44 },
});

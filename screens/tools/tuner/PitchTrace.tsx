import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useSettings } from '@/hooks/useAppStore';
import { formatNote } from '@/rules/tuning/names';
import { SCALE_CENTS } from '@/rules/tuning/reading';
import { TRACE_FRAME_COUNT, TRACE_SECONDS, type TraceSegment } from '@/rules/tuning/trace';

import { TracePlot } from './TracePlot';

const AXIS_LABELS = [`+${SCALE_CENTS}`, '0', `−${SCALE_CENTS}`];
const LABEL_PROPS = { variant: 'badge', color: 'secondary', allowFontScaling: false } as const;
const LABEL_HEIGHT = 16;
/** An upper estimate, for deciding whether a note's name fits under its segment. */
const LABEL_CHARACTER_WIDTH = 7;

export function PitchTrace({ segments }: { segments: TraceSegment[] }): ReactNode {
  const settings = useSettings();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const frameWidth = width / TRACE_FRAME_COUNT;

  function renderNoteLabel({ note, startIndex, cents }: TraceSegment, index: number): ReactNode {
    const name = formatNote(note, settings);
    if (cents.length * frameWidth < name.length * LABEL_CHARACTER_WIDTH) return null;
    return (
      <Text key={index} {...LABEL_PROPS} style={[styles.noteLabel, { left: startIndex * frameWidth }]}>
        {name}
      </Text>
    );
  }

  return (
    <Card
      accessible
      role="img"
      aria-label={`Pitch over the last ${TRACE_SECONDS} seconds`}
      style={styles.card}
    >
      <Text variant="section" color="secondary">
        Last {TRACE_SECONDS} seconds
      </Text>
      <View style={styles.chart}>
        <View style={styles.plot} onLayout={(event) => setSize(event.nativeEvent.layout)}>
          {height > 0 && <TracePlot segments={segments} width={width} height={height} />}
          {segments.map(renderNoteLabel)}
        </View>
        <View style={styles.axis}>
          {AXIS_LABELS.map((label) => (
            <Text key={label} {...LABEL_PROPS}>
              {label}
            </Text>
          ))}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: SPACING.sm, paddingTop: SPACING.md, paddingBottom: SPACING.sm + LABEL_HEIGHT },
  chart: { flexGrow: 1, flexDirection: 'row', gap: SPACING.sm, minHeight: 80 },
  plot: { flex: 1 },
  noteLabel: { position: 'absolute', bottom: -LABEL_HEIGHT },
  axis: { alignItems: 'flex-end', justifyContent: 'space-between', marginVertical: -5 },
});

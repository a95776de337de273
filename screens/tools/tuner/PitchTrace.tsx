import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Rect, Svg } from 'react-native-svg';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useSettings } from '@/hooks/useAppStore';
import { useColors } from '@/hooks/useColors';
import { formatNote } from '@/rules/tuning/names';
import { clampToScale, IN_TUNE_CENTS, SCALE_CENTS } from '@/rules/tuning/reading';
import { TRACE_FRAME_COUNT, TRACE_SECONDS, type TraceSegment } from '@/rules/tuning/trace';

const LINE_WIDTH = 2.5;
/** A generous width per character of a note's label, for deciding whether it fits under its segment. */
const LABEL_CHARACTER_WIDTH = 7;

/** The deviation over the last seconds, with sharp upwards and the newest reading on the right. */
export function PitchTrace({ segments }: { segments: TraceSegment[] }): ReactNode {
  const colors = useColors();
  const settings = useSettings();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });

  const frameWidth = width / TRACE_FRAME_COUNT;
  const getX = (frameIndex: number): number => (frameIndex + 0.5) * frameWidth;
  const getY = (cents: number): number =>
    height / 2 - (clampToScale(cents) / SCALE_CENTS) * (height / 2 - LINE_WIDTH);

  function createSegmentPath({ startIndex, cents }: TraceSegment): string {
    const points = cents.map(
      (value, index) => `${getX(startIndex + index).toFixed(1)} ${getY(value).toFixed(1)}`,
    );
    // The first point is repeated, so that a single reading is drawn as a dot.
    return `M ${points[0]} L ${points.join(' ')}`;
  }

  function renderLabel({ note, startIndex, cents }: TraceSegment, index: number): ReactNode {
    const name = formatNote(note, settings);
    if (cents.length * frameWidth < name.length * LABEL_CHARACTER_WIDTH) return null;
    return (
      <Text
        key={index}
        variant="badge"
        color="secondary"
        allowFontScaling={false}
        style={[styles.label, { left: startIndex * frameWidth }]}
      >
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
          {height > 0 && (
            <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
              <Rect
                y={getY(IN_TUNE_CENTS)}
                width={width}
                height={getY(-IN_TUNE_CENTS) - getY(IN_TUNE_CENTS)}
                fill={colors.accentFill}
                fillOpacity={0.35}
              />
              <Path
                d={segments.map(createSegmentPath).join(' ')}
                fill="none"
                stroke={colors.text}
                strokeWidth={LINE_WIDTH}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
            </Svg>
          )}
          {segments.map(renderLabel)}
        </View>
        <View style={styles.axis}>
          {[`+${SCALE_CENTS}`, '0', `−${SCALE_CENTS}`].map((label) => (
            <Text key={label} variant="badge" color="secondary" allowFontScaling={false}>
              {label}
            </Text>
          ))}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: SPACING.xs, paddingVertical: SPACING.md },
  chart: { flexGrow: 1, flexDirection: 'row', gap: SPACING.sm, minHeight: 80 },
  plot: { flex: 1 },
  label: { position: 'absolute', bottom: 0 },
  axis: { alignItems: 'flex-end', justifyContent: 'space-between' },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useBeatIndex } from '@/hooks/metronome/useBeatIndex';
import { useColors } from '@/hooks/useColors';

export function BeatDots({ beatCount }: { beatCount: number }): ReactNode {
  const colors = useColors();
  const beatIndex = useBeatIndex();
  const label =
    beatIndex === null ? `${beatCount} beats to the bar` : `Beat ${beatIndex + 1} of ${beatCount}`;
  const activeColor = beatIndex === 0 ? colors.accentFill : colors.text;
  const activeStyle = { backgroundColor: activeColor, borderColor: activeColor };
  const inactiveStyle = { backgroundColor: colors.panel, borderColor: colors.outline };

  return (
    <View accessible role="img" aria-label={label} style={styles.row}>
      {Array.from({ length: beatCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            index === 0 && styles.accentDot,
            index === beatIndex ? activeStyle : inactiveStyle,
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.md },
  dot: { width: 34, height: 34, borderRadius: 24, borderWidth: 1 },
  accentDot: { width: 48, height: 48 },
});

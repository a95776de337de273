import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/constants/theme';
import type { NoteName } from '@/rules/tuning/names';

/** In dial units. */
const LETTER_FONT_SIZE = 132;
const SYLLABLE_FONT_SIZE = 92;

interface NoteDisplayProps {
  name: NoteName;
  color: ColorName;
  scale: number;
}

/** The note in the dial. It is sized by the dial, and is already larger than any system text size. */
export function NoteDisplay({ name, color, scale }: NoteDisplayProps): ReactNode {
  const fontSize = scale * (name.step.length === 1 ? LETTER_FONT_SIZE : SYLLABLE_FONT_SIZE);
  const textProps = { variant: 'figure', color, allowFontScaling: false } as const;
  const suffixHeight = 0.48 * fontSize;

  return (
    <View style={[styles.row, { height: LETTER_FONT_SIZE * scale, paddingLeft: 0.2 * fontSize }]}>
      <Text {...textProps} style={{ fontSize, lineHeight: 1.2 * fontSize }}>
        {name.step}
      </Text>
      <View style={[styles.suffixes, { minWidth: 0.3 * fontSize }]}>
        <Text
          {...textProps}
          style={{ fontSize: 0.4 * fontSize, lineHeight: suffixHeight, height: suffixHeight }}
        >
          {name.accidental}
        </Text>
        <Text {...textProps} style={{ fontSize: 0.36 * fontSize, lineHeight: suffixHeight }}>
          {name.octave}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  suffixes: { alignItems: 'center' },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZE } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import type { Student } from '@/rules/records/types';
import { getInitial } from '@/rules/text/characters';

import { Text } from './ui/Text';

export function Avatar({ student }: { student: Student }): ReactNode {
  const colors = useColors();
  return (
    <View
      aria-hidden
      style={[styles.disc, { backgroundColor: student.archived ? colors.panel : colors.accentFill }]}
    >
      <Text
        variant="strong"
        color={student.archived ? 'secondary' : 'onAccentFill'}
        allowFontScaling={false}
        style={styles.initial}
      >
        {getInitial(student.name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: SIZE.avatar,
    height: SIZE.avatar,
    borderRadius: SIZE.avatar / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  initial: { fontSize: 18 },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useAppStore } from '@/hooks/useAppStore';
import { useIsCompact } from '@/hooks/useIsCompact';
import type { Student } from '@/rules/records/types';
import { getDistinctName } from '@/rules/students/distinctName';

import { Avatar } from './Avatar';
import { Card } from './ui/Card';
import { Caption, Text } from './ui/Text';

interface StudentCardProps {
  student: Student;
  detail: string;
  badge?: ReactNode;
  onPress?: () => void;
}

export function StudentCard({ student, detail, badge, onPress }: StudentCardProps): ReactNode {
  const name = useAppStore(({ studio }) => getDistinctName(studio.students, student));
  const isCompact = useIsCompact();
  return (
    <Card onPress={onPress} style={isCompact ? styles.stack : styles.row}>
      {!isCompact && <Avatar student={student} />}
      <View style={isCompact ? styles.stackedTexts : styles.texts}>
        <Text variant="strong">{name}</Text>
        <Caption>{detail}</Caption>
      </View>
      {badge}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1, gap: 2 },
  stack: { alignItems: 'flex-start', gap: SPACING.sm },
  stackedTexts: { alignSelf: 'stretch' },
});

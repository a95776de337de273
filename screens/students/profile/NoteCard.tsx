import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { NOTE_FIELDS, STATUS_LABELS, STATUS_STYLES } from '@/components/labels';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { LabelledText } from '@/components/ui/LabelledText';
import { SplitRow } from '@/components/ui/SplitRow';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useToday } from '@/hooks/useAppStore';
import { formatShortDay } from '@/rules/calendar/format';
import type { Lesson } from '@/rules/records/types';
import { toLessonKey } from '@/rules/studio/studio';

export function NoteCard({ lesson }: { lesson: Lesson }): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  return (
    <Card
      onPress={() => navigation.navigate('Lesson', { lessonKey: toLessonKey(lesson) })}
      style={styles.card}
    >
      <SplitRow>
        <Text variant="number" color="accent">
          {formatShortDay(lesson.date, today)}
        </Text>
        <Badge label={STATUS_LABELS[lesson.status]} tone={STATUS_STYLES[lesson.status].tone} />
      </SplitRow>
      {NOTE_FIELDS.map(({ name, label }) => (
        <LabelledText key={name} label={label} text={lesson[name]} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.sm } });

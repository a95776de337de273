import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useToday } from '@/hooks/useAppStore';
import { formatShortDay } from '@/rules/calendar/format';
import { formatCountdown } from '@/rules/events/countdown';
import type { StudentEvent } from '@/rules/records/types';

import { EVENT_TYPE_LABELS } from './labels';
import { Card } from './ui/Card';
import { Caption, Text } from './ui/Text';

interface EventRowProps {
  event: StudentEvent;
  /** For a list that spans several students. */
  studentName?: string;
}

export const EventRow = memo(function EventRow({ event, studentName }: EventRowProps): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const details = [studentName, EVENT_TYPE_LABELS[event.type], formatShortDay(event.date, today)];
  return (
    <Card
      onPress={() => navigation.navigate('Event', { studentId: event.studentId, event })}
      style={styles.row}
    >
      <View style={styles.texts}>
        <Text variant="strong">{event.title}</Text>
        <Caption>{details.filter(Boolean).join(' · ')}</Caption>
      </View>
      <Text variant="number" color={event.date < today ? 'secondary' : 'accent'}>
        {formatCountdown(event.date, today)}
      </Text>
    </Card>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1, gap: 2 },
});

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { AmountLine } from '@/components/AmountLine';
import { EventRow } from '@/components/EventRow';
import { StatementCard } from '@/components/StatementCard';
import { StudentCard } from '@/components/StudentCard';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { useStudio, useToday } from '@/hooks/useAppStore';
import { useStudent } from '@/hooks/useRetainedRecord';
import { formatDay } from '@/rules/calendar/format';
import { sortEvents } from '@/rules/events/countdown';
import { listFeeHistory, sumStatements } from '@/rules/fees/ledger';
import type { Student } from '@/rules/records/types';
import { listLessonsWithNotes } from '@/rules/schedule/queries';
import { filterByStudent } from '@/rules/studio/monthIndex';
import type { RootScreenProps } from '@/screens/routes';

import { SettlementBadge } from '../SettlementBadge';
import { ContactActions } from './ContactActions';
import { LifecycleActions } from './LifecycleActions';
import { NoteCard } from './NoteCard';
import { StudentDetails } from './StudentDetails';

/** The profile shows the newest entries. The complete lists have virtualized screens of their own. */
const PREVIEW_NOTE_COUNT = 4;
const PREVIEW_STATEMENT_COUNT = 3;

function EventsSection({ student }: { student: Student }): ReactNode {
  const navigation = useNavigation();
  const events = sortEvents(filterByStudent(useStudio().events, student.id), useToday());
  return (
    <>
      <SectionLabel>Events</SectionLabel>
      {events.map((event) => (
        <EventRow key={event.id} event={event} />
      ))}
      <Button
        label="Add event"
        icon="add"
        variant="tinted"
        size="small"
        onPress={() => navigation.navigate('Event', { studentId: student.id })}
      />
    </>
  );
}

function NotesSection({ student }: { student: Student }): ReactNode {
  const navigation = useNavigation();
  const lessons = listLessonsWithNotes(useStudio(), student.id);
  return (
    <>
      <SectionLabel>Lesson notes</SectionLabel>
      {lessons.length === 0 && <Text color="secondary">Notes that you write in a lesson appear here.</Text>}
      {lessons.slice(0, PREVIEW_NOTE_COUNT).map((lesson) => (
        <NoteCard key={lesson.id} lesson={lesson} />
      ))}
      {lessons.length > PREVIEW_NOTE_COUNT && (
        <Button
          label={`Show all ${lessons.length} notes`}
          variant="secondary"
          size="small"
          onPress={() => navigation.navigate('NotesTimeline', { studentId: student.id })}
        />
      )}
    </>
  );
}

function FeeSection({ student }: { student: Student }): ReactNode {
  const navigation = useNavigation();
  const statements = listFeeHistory(useStudio(), student, useToday());
  const { outstanding } = sumStatements(statements);
  return (
    <>
      <SectionLabel>Fee history</SectionLabel>
      {statements.length === 0 && <Text color="secondary">Nothing has been billed or paid yet.</Text>}
      {outstanding > 0 && <AmountLine label="Outstanding in all" amount={outstanding} color="red" />}
      {statements.slice(0, PREVIEW_STATEMENT_COUNT).map((statement) => (
        <StatementCard key={statement.month} statement={statement} heading="month" />
      ))}
      {statements.length > PREVIEW_STATEMENT_COUNT && (
        <Button
          label={`Show all ${statements.length} months`}
          variant="secondary"
          size="small"
          onPress={() => navigation.navigate('FeeHistory', { studentId: student.id })}
        />
      )}
    </>
  );
}

export function StudentProfileScreen({ route, navigation }: RootScreenProps<'StudentProfile'>): ReactNode {
  const student = useStudent(route.params.studentId);
  return (
    <Screen
      title="Student"
      headerActions={
        <IconButton
          icon="create-outline"
          label="Edit"
          onPress={() => navigation.navigate('StudentForm', route.params)}
        />
      }
    >
      <ScreenScrollView>
        <StudentCard
          student={student}
          detail={student.subject}
          badge={<SettlementBadge student={student} />}
        />
        {student.archived && student.archivedOn && (
          <Notice
            kind="info"
            icon="archive-outline"
            title={`Archived on ${formatDay(student.archivedOn, 'date')}`}
          />
        )}
        <ContactActions student={student} />
        <StudentDetails student={student} />
        <EventsSection student={student} />
        <NotesSection student={student} />
        <FeeSection student={student} />
        <SectionLabel>Manage</SectionLabel>
        <LifecycleActions student={student} onDeleted={() => navigation.popToTop()} />
      </ScreenScrollView>
    </Screen>
  );
}

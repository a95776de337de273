import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { AddStudentButton } from '@/components/AddStudentButton';
import { EventRow } from '@/components/EventRow';
import { HideAmountsButton } from '@/components/HideAmountsButton';
import { LessonRow } from '@/components/LessonRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useStudio, useToday } from '@/hooks/useAppStore';
import { formatDay } from '@/rules/calendar/format';
import { listUpcomingEvents } from '@/rules/events/countdown';
import { listLessonsOnDay } from '@/rules/schedule/queries';
import { getStudent } from '@/rules/studio/studio';

import { DamageNotice, OutstandingBanner, UnmarkedLessonsNotice } from './TodayNotices';

const MAX_EVENT_COUNT = 5;

export function TodayScreen(): ReactNode {
  const navigation = useNavigation();
  const studio = useStudio();
  const today = useToday();
  const lessons = listLessonsOnDay(studio, today);
  const events = listUpcomingEvents(studio.events, studio.students, today).slice(0, MAX_EVENT_COUNT);
  const hasStudents = studio.students.length > 0;

  return (
    <Screen
      isTabRoot
      title="Today"
      subtitle={formatDay(today, 'long')}
      headerActions={
        <>
          <HideAmountsButton />
          <IconButton
            icon="settings-outline"
            label="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
    >
      <ScreenScrollView>
        <DamageNotice />
        <OutstandingBanner />
        <UnmarkedLessonsNotice />

        {lessons.length > 0 ? (
          <SectionLabel>Lessons</SectionLabel>
        ) : (
          <EmptyState
            icon="cafe-outline"
            title="No lessons today"
            message={
              hasStudents
                ? 'The rest of the week is in Schedule.'
                : 'Add a student with their weekly time, and their lessons will appear here.'
            }
          >
            <AddStudentButton variant={hasStudents ? 'tinted' : 'primary'} />
          </EmptyState>
        )}
        {lessons.map((lesson) => (
          <LessonRow key={lesson.id} lesson={lesson} />
        ))}

        {events.length > 0 && <SectionLabel>Coming up</SectionLabel>}
        {events.map((event) => (
          <EventRow key={event.id} event={event} studentName={getStudent(studio, event.studentId).name} />
        ))}
      </ScreenScrollView>
    </Screen>
  );
}

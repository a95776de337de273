import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';
import { ScreenList } from '@/components/ui/ScreenList';
import { useStudio } from '@/hooks/useAppStore';
import { useStudent } from '@/hooks/useRetainedRecord';
import { listLessonsWithNotes } from '@/rules/schedule/queries';
import type { RootScreenProps } from '@/screens/routes';

import { NoteCard } from './NoteCard';

export function NotesTimelineScreen({ route }: RootScreenProps<'NotesTimeline'>): ReactNode {
  const student = useStudent(route.params.studentId);
  const lessons = listLessonsWithNotes(useStudio(), student.id);
  return (
    <Screen title="Lesson notes" subtitle={student.name}>
      <ScreenList data={lessons} renderItem={({ item }) => <NoteCard lesson={item} />} />
    </Screen>
  );
}

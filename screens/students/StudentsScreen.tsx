import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';

import { AddStudentButton } from '@/components/AddStudentButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenList } from '@/components/ui/ScreenList';
import { ScreenToolbar } from '@/components/ui/ScreenToolbar';
import { SearchField } from '@/components/ui/SearchField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useAppStore } from '@/hooks/useAppStore';
import type { Student } from '@/rules/records/types';
import { listStudents, searchStudents, type StudentFilter } from '@/rules/students/search';

import { StudentRow } from './StudentRow';

function renderStudent({ item }: { item: Student }): ReactElement {
  return <StudentRow student={item} />;
}

function NoStudents({ filter, isFilteredOut }: { filter: StudentFilter; isFilteredOut: boolean }): ReactNode {
  if (isFilteredOut) {
    return (
      <EmptyState
        icon="search"
        title="No match"
        message="Try part of a name, a subject or a parent’s name."
      />
    );
  }
  if (filter === 'archived') {
    return (
      <EmptyState
        icon="archive-outline"
        title="No archived students"
        message="Archive a student from their profile to stop their lessons and keep their history."
      />
    );
  }
  return (
    <EmptyState
      icon="people-outline"
      title="No students yet"
      message="Add your first student to start your schedule."
    >
      <AddStudentButton label="Add first student" />
    </EmptyState>
  );
}

export function StudentsScreen(): ReactNode {
  const navigation = useNavigation();
  const students = useAppStore((state) => state.studio.students);
  const [filter, setFilter] = useState<StudentFilter>('active');
  const [query, setQuery] = useState('');
  const matches = {
    active: searchStudents(listStudents(students, 'active'), query),
    archived: searchStudents(listStudents(students, 'archived'), query),
  };

  return (
    <Screen
      isTabRoot
      title="Students"
      headerActions={
        <IconButton
          icon="add"
          label="Add Student"
          fill="accentFill"
          color="onAccentFill"
          onPress={() => navigation.navigate('StudentForm')}
        />
      }
    >
      <ScreenToolbar>
        <SearchField label="Search students" value={query} onChange={setQuery} />
      </ScreenToolbar>
      <ScreenList
        data={matches[filter]}
        renderItem={renderStudent}
        header={
          <SegmentedControl
            label="Show"
            choices={[
              { value: 'active', label: `Active · ${matches.active.length}` },
              { value: 'archived', label: `Archived · ${matches.archived.length}` },
            ]}
            value={filter}
            onChange={setFilter}
          />
        }
        ListEmptyComponent={
          <NoStudents filter={filter} isFilteredOut={listStudents(students, filter).length > 0} />
        }
      />
    </Screen>
  );
}

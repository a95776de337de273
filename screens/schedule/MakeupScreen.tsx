import type { ReactNode } from 'react';

import { AddStudentButton } from '@/components/AddStudentButton';
import { FormField } from '@/components/form/FormField';
import { FormScreen } from '@/components/form/FormScreen';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { useActions, useStudio } from '@/hooks/useAppStore';
import { updateFieldDefault, useSchemaForm } from '@/hooks/useSchemaForm';
import { formatDay } from '@/rules/calendar/format';
import { DEFAULT_START_TIME, makeupFormSchema } from '@/rules/forms/lessonForm';
import { addMakeup } from '@/rules/schedule/commands';
import { getUsualDuration } from '@/rules/schedule/slots';
import { getDistinctName } from '@/rules/students/distinctName';
import { listStudents } from '@/rules/students/search';
import type { RootScreenProps } from '@/screens/routes';

import { TimingFields } from './TimingFields';

export function MakeupScreen({ route }: RootScreenProps<'Makeup'>): ReactNode {
  const studio = useStudio();
  const { runCommand } = useActions();
  const students = listStudents(studio.students, 'active');
  const initialStudentId = students.length === 1 ? students[0].id : '';
  const form = useSchemaForm(makeupFormSchema, {
    studentId: initialStudentId,
    date: route.params.date,
    startTime: DEFAULT_START_TIME,
    durationMin: String(getUsualDuration(studio, initialStudentId)),
  });

  function selectStudent(studentId: string): void {
    form.setValue('studentId', studentId, { shouldDirty: true, shouldValidate: true });
    updateFieldDefault(form, 'durationMin', String(getUsualDuration(studio, studentId)));
  }

  if (students.length === 0) {
    return (
      <Screen title="Make-up">
        <ScreenScrollView>
          <EmptyState
            icon="people-outline"
            title="No students yet"
            message="A make-up lesson needs a student."
          >
            <AddStudentButton />
          </EmptyState>
        </ScreenScrollView>
      </Screen>
    );
  }

  const choices = students.map((student) => ({
    value: student.id,
    label: getDistinctName(students, student),
  }));
  return (
    <FormScreen
      title="Make-up"
      form={form}
      onSave={(input) => runCommand(addMakeup(input), `Make-up added on ${formatDay(input.date, 'short')}`)}
    >
      <TimingFields />
      <FormField control={form.control} name="studentId">
        {(field) => <ChoiceChips label="Student" choices={choices} {...field} onChange={selectStudent} />}
      </FormField>
    </FormScreen>
  );
}

import type { ReactNode } from 'react';

import { FormField } from '@/components/form/FormField';
import { FormScreen } from '@/components/form/FormScreen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { TextField } from '@/components/ui/TextField';
import { useActions, useNow, useStudio } from '@/hooks/useAppStore';
import { useMoneyFormat } from '@/hooks/useMoney';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { createStudentFormSchema, getNewStudentValues, getStudentValues } from '@/rules/forms/studentForm';
import { countKeptLessons } from '@/rules/schedule/slots';
import { addStudent, type StudentInput, updateStudent } from '@/rules/students/saveStudent';
import { findStudent } from '@/rules/studio/studio';
import { formatCount } from '@/rules/text/formatCount';
import type { RootScreenProps } from '@/screens/routes';

import { FeeFields } from './FeeFields';
import { SlotFields } from './SlotFields';
import { StartDateField } from './StartDateField';

function describeUpdate(keptLessonCount: number): string {
  if (keptLessonCount === 0) return 'Student saved';
  return `Student saved. ${formatCount(keptLessonCount, 'lesson')} kept at the old time.`;
}

export function StudentFormScreen({ route }: RootScreenProps<'StudentForm'>): ReactNode {
  const studio = useStudio();
  const now = useNow();
  const format = useMoneyFormat();
  const { runCommand } = useActions();
  const student = route.params && findStudent(studio, route.params.studentId);
  const form = useSchemaForm(
    createStudentFormSchema(format),
    student
      ? getStudentValues(studio, student, now.day, format)
      : getNewStudentValues(now.day, studio.settings.defaultDuration),
  );
  const { control } = form;

  function saveStudent(input: StudentInput): Promise<boolean> {
    if (!student) return runCommand(addStudent(input), 'Student added');
    return runCommand(updateStudent(student.id, input), (before, after) =>
      describeUpdate(countKeptLessons(before, after, student.id, now.day)),
    );
  }

  return (
    <FormScreen title={student ? 'Edit student' : 'New student'} form={form} onSave={saveStudent}>
      <FormField control={control} name="name">
        {(field) => <TextField label="Name" autoCapitalize="words" autoCorrect={false} {...field} />}
      </FormField>
      <FormField control={control} name="subject">
        {(field) => <TextField label="Subject" placeholder="Piano, violin, maths…" {...field} />}
      </FormField>
      <StartDateField student={student} />

      <SectionLabel>Weekly lessons</SectionLabel>
      <SlotFields studentId={student?.id} />

      <SectionLabel>Fee</SectionLabel>
      <FeeFields student={student} />

      <SectionLabel>Parent and memo</SectionLabel>
      <FormField control={control} name="parentName">
        {(field) => <TextField label="Parent name" autoCapitalize="words" autoCorrect={false} {...field} />}
      </FormField>
      <FormField control={control} name="parentPhone">
        {(field) => <TextField label="Parent phone" inputMode="tel" {...field} />}
      </FormField>
      <FormField control={control} name="memo">
        {(field) => <TextField multiline label="Memo" {...field} />}
      </FormField>
    </FormScreen>
  );
}

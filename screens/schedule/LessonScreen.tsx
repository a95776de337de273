import type { ReactNode } from 'react';

import { FormField } from '@/components/form/FormField';
import { type Deletion, FormScreen } from '@/components/form/FormScreen';
import { MAKEUP_BADGE, NOTE_FIELDS, STATUS_LABELS } from '@/components/labels';
import { StudentCard } from '@/components/StudentCard';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { toChoices } from '@/components/ui/RadioGroup';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { TextField } from '@/components/ui/TextField';
import { useActions, useToday } from '@/hooks/useAppStore';
import { useLessonForm } from '@/hooks/useLessonForm';
import { useLesson, useStudent } from '@/hooks/useRetainedRecord';
import { formatShortDay, formatTimeRange } from '@/rules/calendar/format';
import { deleteMakeup } from '@/rules/schedule/commands';
import { toLessonKey } from '@/rules/studio/studio';
import type { RootScreenProps } from '@/screens/routes';

import { PreviousHomework } from './PreviousHomework';
import { TimingFields } from './TimingFields';

const STATUS_CHOICES = toChoices(STATUS_LABELS);

export function LessonScreen({ route, navigation }: RootScreenProps<'Lesson'>): ReactNode {
  const today = useToday();
  const { runCommand } = useActions();
  const lesson = useLesson(route.params.lessonKey);
  const student = useStudent(lesson.studentId);
  const lessonKey = toLessonKey(lesson);

  const { form, saveLesson, saveThenOpen } = useLessonForm(lesson);
  const { control } = form;

  const deletion: Deletion = {
    label: 'Delete make-up',
    message: 'The lesson and its notes will be removed.',
    onDelete: () => runCommand(deleteMakeup(lessonKey), 'Make-up deleted'),
  };

  return (
    <FormScreen
      title="Lesson"
      form={form}
      onSave={saveLesson}
      deletion={lesson.kind === 'makeup' ? deletion : undefined}
    >
      <StudentCard
        student={student}
        detail={`${formatShortDay(lesson.date, today)} · ${formatTimeRange(lesson.startTime, lesson.durationMin)}`}
        badge={lesson.kind === 'makeup' && <Badge {...MAKEUP_BADGE} />}
        onPress={() => saveThenOpen(() => navigation.navigate('StudentProfile', { studentId: student.id }))}
      />
      <FormField control={control} name="status">
        {(field) => <ChoiceChips label="Status" choices={STATUS_CHOICES} {...field} />}
      </FormField>
      <PreviousHomework lesson={lesson} />
      {NOTE_FIELDS.map(({ name, label, hint }) => (
        <FormField key={name} control={control} name={name}>
          {(field) => <TextField multiline label={label} hint={hint} {...field} />}
        </FormField>
      ))}
      <ButtonRow>
        <Button
          label="Message parent"
          icon="chatbubble-outline"
          variant="secondary"
          size="small"
          onPress={() =>
            saveThenOpen(() => navigation.navigate('Message', { studentId: student.id, lessonKey }))
          }
        />
        <Button
          label="Tuner"
          icon="speedometer-outline"
          variant="secondary"
          size="small"
          onPress={() => saveThenOpen(() => navigation.navigate('LessonTuner', { lessonKey }))}
        />
      </ButtonRow>
      <SectionLabel>{lesson.kind === 'makeup' ? 'Date and time' : 'Move this lesson only'}</SectionLabel>
      <TimingFields lessonId={lesson.id} />
    </FormScreen>
  );
}

import type { ReactNode } from 'react';

import { FormField } from '@/components/form/FormField';
import { FormScreen } from '@/components/form/FormScreen';
import { EVENT_TYPE_LABELS } from '@/components/labels';
import { StudentCard } from '@/components/StudentCard';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { toChoices } from '@/components/ui/RadioGroup';
import { TextField } from '@/components/ui/TextField';
import { useActions, useToday } from '@/hooks/useAppStore';
import { useStudent } from '@/hooks/useRetainedRecord';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { addEvent, deleteEvent, type EventInput, updateEvent } from '@/rules/events/commands';
import { eventFormSchema } from '@/rules/forms/eventForm';
import type { RootScreenProps } from '@/screens/routes';

const TYPE_CHOICES = toChoices(EVENT_TYPE_LABELS);

export function EventScreen({ route }: RootScreenProps<'Event'>): ReactNode {
  const { studentId, event } = route.params;
  const student = useStudent(studentId);
  const today = useToday();
  const { runCommand } = useActions();
  const form = useSchemaForm(eventFormSchema, event ?? { title: '', type: 'exam', date: today });

  function saveEvent(input: EventInput): Promise<boolean> {
    return runCommand(event ? updateEvent(event.id, input) : addEvent(studentId, input), 'Event saved');
  }

  const deletion = event && {
    label: 'Delete event',
    message: `“${event.title}” and its countdown will be removed.`,
    onDelete: () => runCommand(deleteEvent(event), 'Event deleted'),
  };

  return (
    <FormScreen title={event ? 'Edit event' : 'New event'} form={form} onSave={saveEvent} deletion={deletion}>
      <StudentCard student={student} detail={student.subject} />
      <FormField control={form.control} name="title">
        {(field) => <TextField label="Title" placeholder="Grade 5 exam" {...field} />}
      </FormField>
      <FormField control={form.control} name="type">
        {(field) => <ChoiceChips label="Type" choices={TYPE_CHOICES} {...field} />}
      </FormField>
      <FormField control={form.control} name="date">
        {(field) => <DateTimeField mode="date" label="Date" {...field} />}
      </FormField>
    </FormScreen>
  );
}

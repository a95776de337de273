import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { DurationField } from '@/components/form/DurationField';
import { FormField } from '@/components/form/FormField';
import { OverlapWarning } from '@/components/form/OverlapWarning';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { FieldRow } from '@/components/ui/FieldRow';
import { useStudio } from '@/hooks/useAppStore';
import { parseIfValid } from '@/rules/forms/inputSchemas';
import { timingFormSchema, type TimingFormValues } from '@/rules/forms/lessonForm';
import type { LessonStatus } from '@/rules/records/types';
import { listLessonWarnings } from '@/rules/schedule/overlaps';

/** The date, time and duration of the enclosing lesson or make-up form, with its overlap warning. */
export function TimingFields({ lessonId }: { lessonId?: string }): ReactNode {
  const studio = useStudio();
  const { control } = useFormContext<TimingFormValues & { status?: LessonStatus }>();
  const [date, startTime, durationMin, status] = useWatch({
    control,
    name: ['date', 'startTime', 'durationMin', 'status'],
  });
  const timing = parseIfValid(timingFormSchema, { date, startTime, durationMin });
  return (
    <>
      <FormField control={control} name="date">
        {(field) => <DateTimeField mode="date" label="Date" {...field} />}
      </FormField>
      <FieldRow>
        <FormField control={control} name="startTime">
          {(field) => <DateTimeField mode="time" label="Time" {...field} />}
        </FormField>
        <FormField control={control} name="durationMin">
          {(field) => <DurationField {...field} />}
        </FormField>
      </FieldRow>
      {timing && status !== 'cancelled' && (
        <OverlapWarning warnings={listLessonWarnings(studio, timing, lessonId)} />
      )}
    </>
  );
}

import type { ReactNode } from 'react';
import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { DurationField } from '@/components/form/DurationField';
import { FormField } from '@/components/form/FormField';
import { OverlapWarning } from '@/components/form/OverlapWarning';
import { WeekdayField } from '@/components/form/WeekdayField';
import { Button } from '@/components/ui/Button';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { FieldRow } from '@/components/ui/FieldRow';
import { IconButton } from '@/components/ui/IconButton';
import { SPACING } from '@/constants/theme';
import { useSettings, useStudio, useToday } from '@/hooks/useAppStore';
import { useColors } from '@/hooks/useColors';
import { dayInput, parseIfValid } from '@/rules/forms/inputSchemas';
import { getNewSlotValues, slotFormSchema, type StudentFormValues } from '@/rules/forms/studentForm';
import { listSlotWarnings } from '@/rules/schedule/overlaps';

function SlotWarning({
  studentId,
  slotIndex,
}: {
  studentId: string | undefined;
  slotIndex: number;
}): ReactNode {
  const studio = useStudio();
  const today = useToday();
  const { control } = useFormContext<StudentFormValues>();
  const [slots, startDateText] = useWatch({ control, name: ['slots', 'startDate'] });

  const timings = slots.map((slot) => parseIfValid(slotFormSchema, slot));
  const timing = timings[slotIndex];
  const startDate = parseIfValid(dayInput, startDateText);
  if (!timing || !startDate) return null;

  const otherTimings = timings.slice(0, slotIndex).filter((other) => other !== undefined);
  return (
    <OverlapWarning
      warnings={listSlotWarnings(studio, { timing, otherTimings, studentId, startDate }, today)}
    />
  );
}

export function SlotFields({ studentId }: { studentId: string | undefined }): ReactNode {
  const colors = useColors();
  const today = useToday();
  const { weekStart, defaultDuration } = useSettings();
  const { control } = useFormContext<StudentFormValues>();
  const { fields: slots, append, remove } = useFieldArray({ control, name: 'slots' });

  return (
    <>
      {slots.map((slot, index) => (
        <View
          key={slot.id}
          role="group"
          aria-label={`Slot ${index + 1}`}
          style={[styles.slot, { borderColor: colors.border }]}
        >
          <FormField control={control} name={`slots.${index}.weekday`}>
            {(field) => <WeekdayField label="Weekday" weekStart={weekStart} {...field} />}
          </FormField>
          <View style={styles.timing}>
            <View style={styles.timingFields}>
              <FieldRow>
                <FormField control={control} name={`slots.${index}.startTime`}>
                  {(field) => <DateTimeField mode="time" label="Time" {...field} />}
                </FormField>
                <FormField control={control} name={`slots.${index}.durationMin`}>
                  {(field) => <DurationField {...field} />}
                </FormField>
              </FieldRow>
            </View>
            <IconButton
              icon="trash-outline"
              label={`Remove slot ${index + 1}`}
              color="red"
              onPress={() => remove(index)}
            />
          </View>
          <SlotWarning studentId={studentId} slotIndex={index} />
        </View>
      ))}
      <Button
        label="Add slot"
        icon="add"
        variant="tinted"
        size="small"
        onPress={() => append(getNewSlotValues(today, defaultDuration), { shouldFocus: false })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  slot: { gap: SPACING.md, paddingBottom: SPACING.lg, borderBottomWidth: 1 },
  timing: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.xs },
  timingFields: { flex: 1 },
});

import * as v from 'valibot';

import { getWeekday } from '@/rules/calendar/days';
import { getMonth } from '@/rules/calendar/months';
import type { Day } from '@/rules/calendar/types';
import { findPendingFeeMonth, getBillFrom } from '@/rules/fees/terms';
import type { MoneyFormat } from '@/rules/money/currency';
import { formatAmountInput } from '@/rules/money/formatAmount';
import { billingDaySchema, nameSchema, textSchema, weekdaySchema } from '@/rules/records/fieldSchemas';
import { FEE_TYPES, type FeeTerms, type FeeType, type Student } from '@/rules/records/types';
import { listWeeklySlots } from '@/rules/schedule/slots';
import { getDefaultBillingDay } from '@/rules/students/billingDefaults';
import type { StudentInput } from '@/rules/students/saveStudent';
import type { Studio } from '@/rules/studio/studio';

import {
  createAmountInput,
  createIntegerInput,
  createOptionalInput,
  createTrimmedInput,
  dayInput,
  durationInput,
  monthInput,
  noteInput,
  parseIfValid,
  phoneInput,
  timeInput,
} from './inputSchemas';
import { DEFAULT_START_TIME } from './lessonForm';

export const slotFormSchema = v.object({
  weekday: weekdaySchema,
  startTime: timeInput,
  durationMin: durationInput,
});
export type SlotFormValues = v.InferInput<typeof slotFormSchema>;

export interface StudentFormValues {
  name: string;
  subject: string;
  parentName: string;
  parentPhone: string;
  memo: string;
  startDate: string;
  slots: SlotFormValues[];
  feeType: FeeType;
  feeAmount: string;
  billingDay: string;
  billFrom: string;
  feeChangeMonth: string;
  isAlreadyPaid: boolean;
}

const billingDayInput = createIntegerInput(billingDaySchema);

export function createStudentFormSchema(
  format: MoneyFormat,
): v.GenericSchema<StudentFormValues, StudentInput> {
  return v.pipe(
    v.object({
      name: createTrimmedInput(nameSchema),
      subject: createTrimmedInput(textSchema),
      parentName: createOptionalInput(textSchema),
      parentPhone: createOptionalInput(phoneInput),
      memo: noteInput,
      startDate: dayInput,
      slots: v.array(slotFormSchema),
      feeType: v.picklist(FEE_TYPES),
      feeAmount: createAmountInput(format),
      billingDay: billingDayInput,
      billFrom: monthInput,
      feeChangeMonth: monthInput,
      isAlreadyPaid: v.boolean(),
    }),
    v.transform(({ slots, feeChangeMonth, isAlreadyPaid, ...fields }) => ({
      fields,
      slots,
      feeChangeMonth,
      isAlreadyPaid,
    })),
  );
}

/** Returns the fee terms typed so far, or undefined while they are incomplete or invalid. */
export function parseFeeTerms(
  values: Pick<StudentFormValues, keyof FeeTerms>,
  format: MoneyFormat,
): FeeTerms | undefined {
  const feeAmount = parseIfValid(createAmountInput(format), values.feeAmount);
  const billingDay = parseIfValid(billingDayInput, values.billingDay);
  if (feeAmount === undefined || billingDay === undefined) return undefined;
  return { feeType: values.feeType, feeAmount, billingDay };
}

export function getNewSlotValues(today: Day, defaultDuration: number): SlotFormValues {
  return { weekday: getWeekday(today), startTime: DEFAULT_START_TIME, durationMin: String(defaultDuration) };
}

export function getNewStudentValues(today: Day, defaultDuration: number): StudentFormValues {
  return {
    name: '',
    subject: '',
    parentName: '',
    parentPhone: '',
    memo: '',
    startDate: today,
    slots: [getNewSlotValues(today, defaultDuration)],
    feeType: 'monthly',
    feeAmount: '',
    billingDay: String(getDefaultBillingDay(today)),
    billFrom: getMonth(today),
    feeChangeMonth: getMonth(today),
    isAlreadyPaid: false,
  };
}

export function getStudentValues(
  studio: Studio,
  student: Student,
  today: Day,
  format: MoneyFormat,
): StudentFormValues {
  return {
    name: student.name,
    subject: student.subject,
    parentName: student.parentName ?? '',
    parentPhone: student.parentPhone ?? '',
    memo: student.memo,
    startDate: student.startDate,
    slots: listWeeklySlots(studio, student.id).map(({ weekday, startTime, durationMin }) => ({
      weekday,
      startTime,
      durationMin: String(durationMin),
    })),
    feeType: student.feeType,
    feeAmount: formatAmountInput(student.feeAmount, format),
    billingDay: String(student.billingDay),
    billFrom: getBillFrom(student),
    // The form shows the latest terms. Defaulting to this month would bring a future fee forward.
    feeChangeMonth: findPendingFeeMonth(student, getMonth(today)) ?? getMonth(today),
    isAlreadyPaid: false,
  };
}

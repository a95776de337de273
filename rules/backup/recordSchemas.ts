import * as v from 'valibot';

import { CURRENCY_CODE_PATTERN } from '@/rules/money/currency';
import {
  amountSchema,
  billingDaySchema,
  createIntegerSchema,
  daySchema,
  durationSchema,
  monthSchema,
  nameSchema,
  noteSchema,
  phoneSchema,
  requiredTextSchema,
  textSchema,
  timeSchema,
  timestampSchema,
  weekdaySchema,
} from '@/rules/records/fieldSchemas';
import { A4_RANGE, BPM_RANGE } from '@/rules/records/limits';
import { DEFAULT_SETTINGS } from '@/rules/records/settings';
import {
  ACCIDENTAL_STYLES,
  type CollectionName,
  EVENT_TYPES,
  FEE_TYPES,
  LESSON_KINDS,
  LESSON_STATUSES,
  MESSAGE_KINDS,
  NOTE_NAMINGS,
  PAYMENT_METHODS,
  type RecordTypes,
  type Settings,
  TRANSPOSITIONS,
  TUNER_PRESETS,
} from '@/rules/records/types';

type OptionalSchema<Value> = v.OptionalSchema<v.GenericSchema<Value | null, Value | undefined>, undefined>;

/** Accepts an absent or null field, and outputs undefined for null. */
function makeOptional<Value>(schema: v.GenericSchema<Value>): OptionalSchema<Value> {
  return v.optional(
    v.pipe(
      v.nullable(schema),
      v.transform((value) => value ?? undefined),
    ),
  );
}

function createEnumSchema<Option extends string>(options: readonly Option[]): v.GenericSchema<Option> {
  return v.picklist(options, `Must be one of: ${options.join(', ')}.`);
}

const idSchema = requiredTextSchema;
const booleanSchema = v.boolean('Must be true or false.');
const feeTermsEntries = {
  feeType: createEnumSchema(FEE_TYPES),
  feeAmount: amountSchema,
  billingDay: billingDaySchema,
};

const earlierFeesSchema = v.pipe(
  v.array(v.object({ through: monthSchema, ...feeTermsEntries }, 'Must be a fee.'), 'Must be a list.'),
  v.check(
    (fees) => new Set(fees.map((terms) => terms.through)).size === fees.length,
    'Two fees end in the same month.',
  ),
);

const studentSchema = v.pipe(
  v.object({
    id: idSchema,
    name: nameSchema,
    subject: textSchema,
    parentName: makeOptional(textSchema),
    parentPhone: makeOptional(phoneSchema),
    memo: noteSchema,
    ...feeTermsEntries,
    startDate: daySchema,
    archived: booleanSchema,
    createdAt: timestampSchema,
    billFrom: makeOptional(monthSchema),
    earlierFees: makeOptional(earlierFeesSchema),
    adjustedFees: makeOptional(v.record(monthSchema, amountSchema, 'Must be amounts by month.')),
    archivedOn: makeOptional(daySchema),
  }),
  v.check(
    (student) => !student.archived || student.archivedOn !== undefined,
    'is archived but has no “archivedOn” date',
  ),
);

const lessonSchema = v.pipe(
  v.object({
    id: idSchema,
    studentId: idSchema,
    slotId: v.nullish(idSchema, null),
    date: daySchema,
    startTime: timeSchema,
    durationMin: durationSchema,
    kind: createEnumSchema(LESSON_KINDS),
    status: createEnumSchema(LESSON_STATUSES),
    progress: noteSchema,
    homework: noteSchema,
    special: noteSchema,
    updatedAt: timestampSchema,
    originDate: makeOptional(daySchema),
  }),
  v.check((lesson) => lesson.kind === 'makeup' || lesson.slotId !== null, 'is a weekly lesson with no slot'),
  v.check(
    (lesson) => lesson.kind === 'regular' || lesson.slotId === null,
    'is a make-up but has a weekly slot',
  ),
);

/** A `v.check` message on a whole record completes the sentence "Lesson 14 …". */
export const RECORD_SCHEMAS: { [Name in CollectionName]: v.GenericSchema<unknown, RecordTypes[Name]> } = {
  students: studentSchema,
  slots: v.object({
    id: idSchema,
    studentId: idSchema,
    weekday: weekdaySchema,
    startTime: timeSchema,
    durationMin: durationSchema,
    validFrom: daySchema,
    validTo: makeOptional(daySchema),
  }),
  lessons: lessonSchema,
  payments: v.object({
    id: idSchema,
    studentId: idSchema,
    amount: amountSchema,
    paidOn: daySchema,
    method: createEnumSchema(PAYMENT_METHODS),
    periodMonth: monthSchema,
    note: noteSchema,
  }),
  events: v.object({
    id: idSchema,
    studentId: idSchema,
    title: requiredTextSchema,
    type: createEnumSchema(EVENT_TYPES),
    date: daySchema,
  }),
  todos: v.object({
    id: idSchema,
    text: requiredTextSchema,
    done: booleanSchema,
    dueDate: makeOptional(daySchema),
    createdAt: timestampSchema,
  }),
  messageTemplates: v.object({ id: idSchema, kind: createEnumSchema(MESSAGE_KINDS), body: noteSchema }),
};

export const settingsSchema: v.GenericSchema<unknown, Settings> = v.object({
  currency: v.pipe(textSchema, v.regex(CURRENCY_CODE_PATTERN, 'Must be a three-letter code, like USD.')),
  weekStart: weekdaySchema,
  defaultDuration: durationSchema,
  hideAmounts: booleanSchema,
  a4Hz: createIntegerSchema(A4_RANGE),
  lastBpm: createIntegerSchema(BPM_RANGE),
  tunerPreset: v.nullish(createEnumSchema(TUNER_PRESETS), DEFAULT_SETTINGS.tunerPreset),
  pureFifths: v.nullish(booleanSchema, DEFAULT_SETTINGS.pureFifths),
  transposition: v.nullish(createEnumSchema(TRANSPOSITIONS), DEFAULT_SETTINGS.transposition),
  accidentalStyle: v.nullish(createEnumSchema(ACCIDENTAL_STYLES), DEFAULT_SETTINGS.accidentalStyle),
  noteNaming: v.nullish(createEnumSchema(NOTE_NAMINGS), DEFAULT_SETTINGS.noteNaming),
  lastExportedAt: makeOptional(timestampSchema),
});

/** Schemas that convert what was typed into a field to the value that is stored. */
import * as v from 'valibot';

import type { MoneyFormat } from '@/rules/money/currency';
import { parseAmount } from '@/rules/money/parseAmount';
import {
  checkYear,
  daySchema,
  durationSchema,
  monthSchema,
  noteSchema,
  phoneSchema,
  timeSchema,
} from '@/rules/records/fieldSchemas';
import { INPUT_YEAR_RANGE } from '@/rules/records/limits';
import type { Amount } from '@/rules/records/types';
import { normalizeNumericText } from '@/rules/text/normalizeNumericText';
import { normalizePhone } from '@/rules/text/phone';

export function createTrimmedInput(schema: v.GenericSchema<string>): v.GenericSchema<string> {
  return v.pipe(v.string(), v.trim(), schema);
}

/** Outputs undefined for a blank field, and validates any other text with `schema`. */
export function createOptionalInput(
  schema: v.GenericSchema<string>,
): v.GenericSchema<string, string | undefined> {
  return v.pipe(
    v.string(),
    v.transform((text) => text.trim() || undefined),
    v.optional(schema),
  );
}

export function createIntegerInput(schema: v.GenericSchema<number>): v.GenericSchema<string, number> {
  return v.pipe(
    v.string(),
    v.transform(normalizeNumericText),
    v.transform((digits) => (/^\d+$/.test(digits) ? Number(digits) : NaN)),
    schema,
  );
}

export function createAmountInput(format: MoneyFormat): v.GenericSchema<string, Amount> {
  return v.pipe(
    v.string(),
    v.rawTransform(({ dataset, addIssue, NEVER }) => {
      const result = parseAmount(dataset.value, format);
      if (result.ok) return result.value;
      addIssue({ message: result.message });
      return NEVER;
    }),
  );
}

export const noteInput = createTrimmedInput(noteSchema);
export const durationInput = createIntegerInput(durationSchema);
export const dayInput = v.pipe(
  v.string(),
  v.nonEmpty('Choose a date.'),
  checkYear(INPUT_YEAR_RANGE),
  daySchema,
);
export const monthInput = v.pipe(monthSchema, checkYear(INPUT_YEAR_RANGE));
export const timeInput = v.pipe(v.string(), v.nonEmpty('Choose a time.'), timeSchema);
export const phoneInput = v.pipe(
  v.string(),
  v.transform(normalizePhone),
  phoneSchema,
  v.regex(/\d/, 'A phone number needs digits.'),
);

/** Returns the parsed value, or undefined while the input is incomplete or invalid. */
export function parseIfValid<Input, Output>(
  schema: v.GenericSchema<Input, Output>,
  input: Input,
): Output | undefined {
  const result = v.safeParse(schema, input);
  return result.success ? result.output : undefined;
}

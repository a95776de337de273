/** The rules for single values, shared by the forms and the backup import. Messages are shown to the user. */
import { countGraphemes } from 'unicode-segmenter/grapheme';
import * as v from 'valibot';

import { getDayOfMonth } from '@/rules/calendar/days';
import { countDaysInMonth, getMonth, getYear } from '@/rules/calendar/months';
import { isWithinLength } from '@/rules/text/characters';

import {
  BILLING_DAY_RANGE,
  DURATION_RANGE,
  MAX_AMOUNT,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_TEXT_LENGTH,
  type Range,
  RECORD_YEAR_RANGE,
  WEEKDAY_RANGE,
} from './limits';

const MONTH_PATTERN = /^\d{4}-(0[1-9]|1[0-2])$/;
const DAY_PATTERN = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;
const TIMESTAMP_PATTERN = /^.{10}T\d{2}:\d{2}(:\d{2}(\.\d{1,9})?)?(Z|[+-]\d{2}:\d{2})?$/;
const PHONE_PATTERN = /^[\d+ -]*$/;
const DAYS_IN_SHORTEST_MONTH = 28;

function isCalendarDay(text: string): boolean {
  if (!DAY_PATTERN.test(text)) return false;
  const dayOfMonth = getDayOfMonth(text);
  return dayOfMonth <= DAYS_IN_SHORTEST_MONTH || dayOfMonth <= countDaysInMonth(getMonth(text));
}

/** Rewrites a space separator and a colon-less offset into the form that every engine's `Date` parses. */
function normalizeTimestamp(text: string): string {
  return text.replace(' ', 'T').replace(/([+-]\d{2})(\d{2})$/, '$1:$2');
}

function isTimestamp(text: string): boolean {
  return TIMESTAMP_PATTERN.test(text) && isCalendarDay(text.slice(0, 10)) && !Number.isNaN(Date.parse(text));
}

export function checkYear({ min, max }: Range): v.CheckAction<string, string> {
  return v.check(
    (dayOrMonth) => getYear(dayOrMonth) >= min && getYear(dayOrMonth) <= max,
    `The year must be from ${min} to ${max}.`,
  );
}

export function createIntegerSchema({ min, max }: Range, unit = ''): v.GenericSchema<number> {
  const message = `Must be a whole number from ${min} to ${max.toLocaleString('en')}${unit}.`;
  return v.pipe(
    v.number(message),
    v.check((value) => Number.isInteger(value) && value >= min && value <= max, message),
  );
}

const stringSchema = v.string('Must be text.');

function createTextSchema(maxLength: number): v.GenericSchema<string> {
  const message = `Use at most ${maxLength.toLocaleString('en')} characters.`;
  return v.pipe(
    stringSchema,
    v.check((text) => isWithinLength(text, maxLength), message),
  );
}

function checkNotBlank(message: string): v.CheckAction<string, string> {
  return v.check((text) => text.trim() !== '', message);
}

export const textSchema = createTextSchema(MAX_TEXT_LENGTH);
export const noteSchema = createTextSchema(MAX_NOTE_LENGTH);
export const requiredTextSchema = v.pipe(textSchema, checkNotBlank('This can’t be empty.'));

export const nameSchema = v.pipe(
  stringSchema,
  checkNotBlank('Enter a name.'),
  v.check(
    // The first bound limits the size of a name whose graphemes are arbitrarily long.
    (name) => name.length <= MAX_NOTE_LENGTH && countGraphemes(name) <= MAX_NAME_LENGTH,
    `Use at most ${MAX_NAME_LENGTH} characters.`,
  ),
);

export const phoneSchema = v.pipe(textSchema, v.regex(PHONE_PATTERN, 'Use only digits, +, spaces and -.'));

export const daySchema = v.pipe(
  stringSchema,
  v.regex(/^\d{4}-\d{2}-\d{2}$/, 'Must be written like 2027-03-31.'),
  v.check(isCalendarDay, 'This is not a real date.'),
  checkYear(RECORD_YEAR_RANGE),
);
export const monthSchema = v.pipe(
  stringSchema,
  v.regex(MONTH_PATTERN, 'This is not a real month.'),
  checkYear(RECORD_YEAR_RANGE),
);
export const timeSchema = v.pipe(stringSchema, v.isoTime('Must be a time, like 16:00.'));
export const timestampSchema = v.pipe(
  stringSchema,
  v.transform(normalizeTimestamp),
  v.check(isTimestamp, 'This is not a real date and time.'),
);

export const amountSchema = createIntegerSchema({ min: 0, max: MAX_AMOUNT });
export const durationSchema = createIntegerSchema(DURATION_RANGE, ' minutes');
export const billingDaySchema = createIntegerSchema(BILLING_DAY_RANGE);
export const weekdaySchema = createIntegerSchema(WEEKDAY_RANGE);

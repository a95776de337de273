import * as v from 'valibot';

import { requiredTextSchema } from '@/rules/records/fieldSchemas';

import { createOptionalInput, createTrimmedInput, dayInput } from './inputSchemas';

export const todoFormSchema = v.object({
  text: createTrimmedInput(requiredTextSchema),
  dueDate: createOptionalInput(dayInput),
});

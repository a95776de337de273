import * as v from 'valibot';

import { requiredTextSchema } from '@/rules/records/fieldSchemas';
import { EVENT_TYPES } from '@/rules/records/types';

import { createTrimmedInput, dayInput } from './inputSchemas';

export const eventFormSchema = v.object({
  title: createTrimmedInput(requiredTextSchema),
  type: v.picklist(EVENT_TYPES),
  date: dayInput,
});

import * as v from 'valibot';

import { durationInput } from './inputSchemas';

export const defaultDurationFormSchema = v.object({ defaultDuration: durationInput });

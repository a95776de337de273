import type { ReactNode } from 'react';

import { DurationField } from '@/components/form/DurationField';
import { FormField } from '@/components/form/FormField';
import { FormScreen } from '@/components/form/FormScreen';
import { useActions, useSettings } from '@/hooks/useAppStore';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { defaultDurationFormSchema } from '@/rules/forms/settingsForm';

export function DefaultDurationScreen(): ReactNode {
  const { defaultDuration } = useSettings();
  const { updateSettings } = useActions();
  const form = useSchemaForm(defaultDurationFormSchema, { defaultDuration: String(defaultDuration) });
  return (
    <FormScreen title="Default duration" form={form} onSave={updateSettings}>
      <FormField control={form.control} name="defaultDuration">
        {(field) => (
          <DurationField autoFocus hint="Suggested for new lessons. Existing ones keep theirs." {...field} />
        )}
      </FormField>
    </FormScreen>
  );
}

import { API_KEY_ACCESS_LEVELS, newApiKeySchema, type NewApiKey } from '@crewstamp/core/office';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RadioCards } from '../../../components/forms/RadioCards';
import { TextField } from '../../../components/forms/TextField';
import { Fieldset } from '../../../components/layouts/Fieldset';
import { FormFrame } from '../../../components/office/form/FormFrame';
import { useCreateApiKey } from '../../../hooks/office/integrations/apiKeys';
import { useOfficeForm } from '../../../hooks/office/forms/useOfficeForm';
import { SecretView } from './SecretView';

const DEFAULT_VALUES: NewApiKey = { name: '', access: 'ReadOnly' };

export function NewApiKeyScreen(): ReactElement {
  const { t } = useTranslation('integrations');
  const creation = useCreateApiKey();
  const { getFieldProps, ...form } = useOfficeForm({
    schema: newApiKeySchema,
    defaultValues: DEFAULT_VALUES,
    onSubmit: async (input) => {
      await creation.mutateAsync(input);
    },
  });
  if (creation.data) return <SecretView textKey="keys" secret={creation.data.key} />;

  return (
    <FormFrame form={form} submitLabel={t('keys.create')}>
      <Fieldset legend={t('keys.key')}>
        <TextField
          {...getFieldProps('name')}
          label={t('keys.name')}
          hint={t('keys.nameHint')}
          autoComplete="off"
          autoFocus
        />
        <RadioCards
          {...getFieldProps('access')}
          label={t('keys.access')}
          options={API_KEY_ACCESS_LEVELS.map((level) => ({
            value: level,
            label: t(`keys.levels.${level}`),
            description: t(`keys.levelHints.${level}`),
          }))}
        />
      </Fieldset>
    </FormFrame>
  );
}

import {
  CHANGE_TYPES,
  newWebhookSchema,
  type ChangeType,
  type NewWebhook,
  type Webhook,
} from '@crewstamp/core/office';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Checkbox } from '../../../components/forms/Checkbox';
import { FieldMessage } from '../../../components/forms/FieldMessage';
import { SwitchRow } from '../../../components/forms/SwitchRow';
import { TextField } from '../../../components/forms/TextField';
import { Fieldset } from '../../../components/layouts/Fieldset';
import { FormFrame } from '../../../components/office/form/FormFrame';
import { QueryView } from '../../../components/office/QueryView';
import { useOfficeForm } from '../../../hooks/office/forms/useOfficeForm';
import {
  useCreateWebhook,
  useSaveWebhook,
  useWebhook,
} from '../../../hooks/office/integrations/webhooks';
import type { OfficeScreenProps } from '../shell/section';
import { SecretView } from './SecretView';

interface WebhookFormProps {
  webhook?: Webhook;
  onSubmit: (input: NewWebhook) => Promise<void>;
}

function WebhookForm({ webhook, onSubmit }: WebhookFormProps): ReactElement {
  const { t } = useTranslation(['integrations', 'office']);
  const { getFieldProps, ...form } = useOfficeForm({
    schema: newWebhookSchema,
    defaultValues: {
      url: webhook?.url ?? '',
      types: webhook?.types ?? [...CHANGE_TYPES],
      active: webhook?.active ?? true,
    },
    onSubmit,
    successMessage: webhook && t('webhooks.saved'),
    invalidMessages: { url: t('webhooks.invalidUrl') },
  });
  const typesField = getFieldProps('types');

  function setTypeSelected(type: ChangeType, isSelected: boolean): void {
    const otherTypes = typesField.value.filter((other) => other !== type);
    typesField.onChange(isSelected ? [...otherTypes, type] : otherTypes);
  }

  return (
    <FormFrame form={form}>
      <Fieldset legend={t('webhooks.receiver')}>
        <TextField
          {...getFieldProps('url')}
          label={t('webhooks.url')}
          hint={t('webhooks.urlHint')}
          inputMode="url"
          autoCapitalize="none"
          autoComplete="off"
          autoFocus={!webhook}
        />
        {webhook && (
          <SwitchRow
            {...getFieldProps('active')}
            label={t('office:active')}
            hint={t('webhooks.pausedHint')}
          />
        )}
      </Fieldset>
      <Fieldset legend={t('webhooks.sends')}>
        <View>
          {CHANGE_TYPES.map((type) => (
            <Checkbox
              key={type}
              label={t(`webhooks.types.${type}`)}
              value={typesField.value.includes(type)}
              onChange={(isSelected) => setTypeSelected(type, isSelected)}
            />
          ))}
          <FieldMessage error={typesField.error && t('webhooks.typeRequired')} />
        </View>
      </Fieldset>
    </FormFrame>
  );
}

export function NewWebhookScreen(): ReactElement {
  const creation = useCreateWebhook();
  if (creation.data) return <SecretView textKey="webhooks" secret={creation.data.secret} />;
  return (
    <WebhookForm
      onSubmit={async (input) => {
        await creation.mutateAsync(input);
      }}
    />
  );
}

export function EditWebhookScreen({
  navigation,
  route,
}: OfficeScreenProps<'EditWebhook'>): ReactElement {
  const { id } = route.params;
  const { mutateAsync } = useSaveWebhook();

  async function saveWebhook(data: NewWebhook): Promise<void> {
    await mutateAsync({ id, data });
    navigation.goBack();
  }

  return (
    <QueryView query={useWebhook(id)}>
      {(webhook) => <WebhookForm webhook={webhook} onSubmit={saveWebhook} />}
    </QueryView>
  );
}

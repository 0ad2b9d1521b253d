import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Fieldset } from '../../../components/layouts/Fieldset';
import { FormFrame } from '../../../components/office/form/FormFrame';
import { RecordField } from '../../../components/office/form/RecordField';
import { PERSON_OPTIONS } from '../../../hooks/office/company/people';
import { useAddTimeEntry, usePersonTimeZone } from '../../../hooks/office/time/timeEntries';
import { useCorrectionForm } from '../../../hooks/office/time/useCorrectionForm';
import type { OfficeScreenProps } from '../shell/section';
import { CorrectionFields } from './CorrectionFields';

export function NewTimeEntryScreen({
  navigation,
  route,
}: OfficeScreenProps<'NewTimeEntry'>): ReactElement {
  const { t } = useTranslation('timeEntries');
  const addTimeEntry = useAddTimeEntry();
  // The person is not a value of the form, because the form's time zone depends on the person.
  const [userId, setUserId] = useState(route.params?.userId ?? null);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const { timeZone, isLoaded } = usePersonTimeZone(userId);
  const form = useCorrectionForm({
    timeZone,
    initial: {},
    onSubmit: async (time) => {
      await addTimeEntry.mutateAsync({ data: { ...time, userId } });
      navigation.goBack();
    },
    successMessage: t('add.done'),
  });

  async function submitForm(): Promise<void> {
    setWasSubmitted(true);
    if (isLoaded) await form.submitForm();
    else await form.validateForm();
  }

  return (
    <FormFrame form={{ ...form, submitForm }} submitLabel={t('saveAndApprove')}>
      <Fieldset legend={t('entry')}>
        <RecordField
          label={t('person')}
          source={PERSON_OPTIONS}
          value={userId}
          error={wasSubmitted && !isLoaded ? { code: 'Required' } : null}
          onChange={setUserId}
        />
        <CorrectionFields getFieldProps={form.getFieldProps} userId={userId} timeZone={timeZone} />
      </Fieldset>
    </FormFrame>
  );
}

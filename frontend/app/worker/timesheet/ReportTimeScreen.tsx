import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { PickerField } from '../../../components/forms/PickerField';
import { TextField } from '../../../components/forms/TextField';
import { Notice } from '../../../components/layouts/Notice';
import { PageHeading } from '../../../components/layouts/PageHeading';
import { Screen } from '../../../components/layouts/Screen';
import { UnsavedChangesGuard } from '../../../components/navigation/UnsavedChangesGuard';
import { TimeSpanFields } from '../../../components/time/TimeSpanFields';
import { useSnackbar } from '../../../contexts/SnackbarContext';
import { useReportForm } from '../../../hooks/worker/corrections';
import type { WorkerScreenProps } from '../routes';

export function ReportTimeScreen({
  navigation,
  route: { params = {} },
}: WorkerScreenProps<'ReportTime'>): ReactElement {
  const { t } = useTranslation('timesheet');
  const showSnackbar = useSnackbar();
  const { values, errors, siteOptions, status, storageErrorMessage, changeValues, submitReport } =
    useReportForm(params);

  // An effect, so that the guard below is released before the screen is left.
  const leaveScreen = useEffectEvent(() => {
    showSnackbar(t('report.saved'));
    navigation.goBack();
  });
  useEffect(() => {
    if (status === 'Saved') leaveScreen();
  }, [status]);

  function handleSubmit(): void {
    // The keyboard would cover the fields' errors.
    Keyboard.dismiss();
    void submitReport();
  }

  return (
    <Screen
      footer={
        <>
          {storageErrorMessage ? <Notice tone="error" message={storageErrorMessage} /> : null}
          <Button
            label={t('report.submit')}
            isLoading={status === 'Saving'}
            onPress={handleSubmit}
          />
        </>
      }
    >
      <PageHeading
        title={t(params.entryId ? 'report.wrongTitle' : 'report.missedTitle')}
        subtitle={t('report.subtitle')}
      />
      <PickerField
        label={t('site')}
        options={siteOptions}
        value={values.siteId}
        error={errors.siteId}
        onChange={(siteId) => changeValues({ siteId })}
      />
      <TimeSpanFields value={values} errors={errors} onChange={changeValues} />
      <TextField
        multiline
        label={t('report.reason')}
        value={values.reason}
        error={errors.reason}
        onChange={(reason) => changeValues({ reason })}
      />
      <UnsavedChangesGuard isDirty={status === 'Changed'} />
    </Screen>
  );
}

import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type ScrollView } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { ErrorNotice } from '../../../components/feedback/ErrorNotice';
import { PickerField } from '../../../components/forms/PickerField';
import { SwitchRow } from '../../../components/forms/SwitchRow';
import { TextField } from '../../../components/forms/TextField';
import { PageHeading } from '../../../components/layouts/PageHeading';
import { Screen } from '../../../components/layouts/Screen';
import { UnsavedChangesGuard } from '../../../components/navigation/UnsavedChangesGuard';
import { TimeSpanFields } from '../../../components/time/TimeSpanFields';
import { TimesRow } from '../../../components/time/TimesRow';
import { useSnackbar } from '../../../contexts/SnackbarContext';
import { useSiteName } from '../../../hooks/worker/time/clock';
import { useReportForm } from '../../../hooks/worker/time/corrections';
import type { WorkerScreenProps } from '../routes';

export function ReportTimeScreen({
  navigation,
  route: { params = {} },
}: WorkerScreenProps<'ReportTime'>): ReactElement {
  const { t } = useTranslation('timesheet');
  const showSnackbar = useSnackbar();
  const {
    values,
    disputableEntry,
    errors,
    siteOptions,
    status,
    storageErrorMessage,
    changeValues,
    submitReport,
  } = useReportForm(params);
  const siteName = useSiteName(disputableEntry?.siteId ?? null);
  const scrollRef = useRef<ScrollView>(null);
  const [submitCount, setSubmitCount] = useState(0);

  // An effect, so that the guard below is released before the screen is left.
  const leaveScreen = useEffectEvent(() => {
    showSnackbar(t('report.saved'));
    navigation.goBack();
  });
  useEffect(() => {
    if (status === 'Saved') leaveScreen();
  }, [status]);

  const scrollToFirstError = useEffectEvent(() => {
    if (errors.siteId || errors.startAt) scrollRef.current?.scrollTo({ y: 0 });
    else if (errors.endAt || errors.reason) scrollRef.current?.scrollToEnd();
  });
  useEffect(() => scrollToFirstError(), [submitCount]);

  function handleSubmit(): void {
    // The keyboard would cover the fields' errors.
    Keyboard.dismiss();
    void submitReport();
    setSubmitCount(submitCount + 1);
  }

  return (
    <Screen
      scrollRef={scrollRef}
      footer={
        <>
          <ErrorNotice message={storageErrorMessage} />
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
      {disputableEntry && (
        <SwitchRow
          label={t('report.absent')}
          hint={t('report.absentHint')}
          value={values.wasAbsent}
          onChange={(wasAbsent) => changeValues({ wasAbsent })}
        />
      )}
      {disputableEntry && values.wasAbsent ? (
        <TimesRow label={t('requests.removedTime')} times={disputableEntry} siteName={siteName} />
      ) : (
        <>
          <PickerField
            label={t('site')}
            options={siteOptions}
            value={values.siteId}
            error={errors.siteId}
            onChange={(siteId) => changeValues({ siteId })}
          />
          <TimeSpanFields value={values} errors={errors} onChange={changeValues} />
        </>
      )}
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

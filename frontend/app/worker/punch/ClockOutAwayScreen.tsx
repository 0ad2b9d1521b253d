import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { TextField } from '../../../components/forms/TextField';
import { PageHeading } from '../../../components/layouts/PageHeading';
import { Screen } from '../../../components/layouts/Screen';
import { UnsavedChangesGuard } from '../../../components/navigation/UnsavedChangesGuard';
import { usePunchFlow } from '../../../contexts/PunchFlowContext';
import { useReasonField } from '../../../hooks/useReasonField';
import { useClockActions } from '../../../hooks/worker/time/clock';
import { useOpenEntryOrGoBack } from './useOpenEntryOrGoBack';

export function ClockOutAwayScreen(): ReactElement {
  const { t } = useTranslation('clock');
  const { runPunch } = usePunchFlow();
  const { clockOutAway } = useClockActions();
  const openEntry = useOpenEntryOrGoBack();
  const { fieldProps, submitReason } = useReasonField(
    (note) => void runPunch(() => clockOutAway(note)),
  );

  return (
    <Screen footer={<Button isLarge label={t('directions.Out')} onPress={submitReason} />}>
      <PageHeading title={t('away.title')} subtitle={t('away.subtitle')} />
      <TextField {...fieldProps} multiline label={t('away.note')} hint={t('away.noteHint')} />
      <UnsavedChangesGuard isDirty={openEntry !== null && fieldProps.value !== ''} />
    </Screen>
  );
}

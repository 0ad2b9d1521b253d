import { reasonSchema, validateInput } from '@crewstamp/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { TextField } from '../../../components/forms/TextField';
import { PageHeading } from '../../../components/layouts/PageHeading';
import { Screen } from '../../../components/layouts/Screen';
import { UnsavedChangesGuard } from '../../../components/navigation/UnsavedChangesGuard';
import { usePunchFlow } from '../../../contexts/PunchFlowContext';
import { useClockActions } from '../../../hooks/worker/time/clock';
import { useOpenEntryOrGoBack } from './useOpenEntryOrGoBack';

export function ClockOutAwayScreen(): ReactElement {
  const { t } = useTranslation('clock');
  const { runPunch } = usePunchFlow();
  const { clockOutAway } = useClockActions();
  const openEntry = useOpenEntryOrGoBack();
  const [noteText, setNoteText] = useState('');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const note = validateInput(reasonSchema, noteText);

  function submitNote(): void {
    setWasSubmitted(true);
    if (note.isValid) void runPunch(() => clockOutAway(note.value));
  }

  return (
    <Screen footer={<Button isLarge label={t('directions.Out')} onPress={submitNote} />}>
      <PageHeading title={t('away.title')} subtitle={t('away.subtitle')} />
      <TextField
        multiline
        label={t('away.note')}
        hint={t('away.noteHint')}
        value={noteText}
        onChange={setNoteText}
        error={wasSubmitted && !note.isValid ? note.fields.body : null}
      />
      <UnsavedChangesGuard isDirty={openEntry !== null && noteText !== ''} />
    </Screen>
  );
}

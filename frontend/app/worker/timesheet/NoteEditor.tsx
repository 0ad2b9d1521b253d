import { isEntrySubmitted, noteSchema, validateInput, type TimeEntry } from '@crewstamp/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { ErrorNotice } from '../../../components/feedback/ErrorNotice';
import { TextField } from '../../../components/forms/TextField';
import { Card } from '../../../components/layouts/Card';
import { DetailRow } from '../../../components/layouts/DetailRow';
import { MutedText } from '../../../components/layouts/MutedText';
import { UnsavedChangesGuard } from '../../../components/navigation/UnsavedChangesGuard';
import { useSnackbar } from '../../../contexts/SnackbarContext';
import { useSaveEntryNote } from '../../../hooks/worker/time/timesheet';
import { useStorageWrite } from '../../../hooks/worker/useStorageWrite';

export function NoteEditor({ entry }: { entry: TimeEntry }): ReactElement {
  const { t } = useTranslation('timesheet');
  const saveNote = useSaveEntryNote(entry.id);
  const showSnackbar = useSnackbar();
  const { runWrite, errorMessage } = useStorageWrite();
  const [draft, setDraft] = useState<string | null>(null);
  const savedText = entry.note ?? '';
  const text = draft ?? savedText;
  const note = validateInput(noteSchema, text);
  const isDirty = text.trim() !== savedText;

  async function submitNote(): Promise<void> {
    if (!note.isValid) return;
    // The keyboard would cover the snackbar.
    Keyboard.dismiss();
    const isSaved = await runWrite(() => saveNote(note.value));
    if (!isSaved) return;
    setDraft(null);
    showSnackbar(t('noteSaved'));
  }

  if (isEntrySubmitted(entry.status) || entry.correction) {
    return (
      <Card>
        <DetailRow icon="lock-outline" label={t('note')} value={savedText}>
          <MutedText>{t(entry.correction ? 'noteLockedByCorrection' : 'noteLocked')}</MutedText>
        </DetailRow>
      </Card>
    );
  }
  return (
    <Card>
      <TextField
        multiline
        label={t('note')}
        hint={t('noteHint')}
        value={text}
        onChange={setDraft}
        error={note.isValid ? null : note.fields.body}
      />
      <ErrorNotice message={errorMessage} />
      <Button label={t('saveNote')} isDisabled={!isDirty} onPress={submitNote} />
      <UnsavedChangesGuard isDirty={isDirty} />
    </Card>
  );
}

import { reasonSchema, validateInput } from '@crewstamp/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../forms/TextField';
import { ConfirmDialog, type ConfirmDialogProps } from './ConfirmDialog';

interface ReasonDialogProps extends Omit<ConfirmDialogProps, 'onConfirm' | 'isBackdropEnabled'> {
  /** Defaults to "Reason". */
  fieldLabel?: string;
  onConfirm: (reason: string) => void;
}

function OpenReasonDialog({
  fieldLabel,
  onConfirm,
  children,
  ...dialogProps
}: ReasonDialogProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const result = validateInput(reasonSchema, text);

  function submitReason(): void {
    setWasSubmitted(true);
    if (result.isValid) onConfirm(result.value);
  }

  return (
    <ConfirmDialog {...dialogProps} isBackdropEnabled={text === ''} onConfirm={submitReason}>
      {children}
      <TextField
        multiline
        autoFocus
        label={fieldLabel ?? t('reason')}
        value={text}
        onChange={setText}
        error={wasSubmitted && !result.isValid ? result.fields.body : null}
      />
    </ConfirmDialog>
  );
}

/** A confirmation that requires a typed reason. Each opening starts with an empty field. */
export function ReasonDialog(props: ReasonDialogProps): ReactElement | null {
  return props.isVisible ? <OpenReasonDialog {...props} /> : null;
}

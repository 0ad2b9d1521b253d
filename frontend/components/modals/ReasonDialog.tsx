import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReasonField } from '../../hooks/useReasonField';
import { TextField } from '../forms/TextField';
import type { ConfirmDialogProps } from './ConfirmDialog';
import { FormDialog } from './FormDialog';

interface ReasonDialogProps extends Omit<
  ConfirmDialogProps,
  'onConfirm' | 'isBackdropEnabled' | 'children'
> {
  onConfirm: (reason: string) => void;
}

function OpenReasonDialog({ onConfirm, ...dialogProps }: ReasonDialogProps): ReactElement {
  const { t } = useTranslation();
  const { fieldProps, submitReason } = useReasonField(onConfirm);
  return (
    <FormDialog {...dialogProps} isDirty={fieldProps.value !== ''} onConfirm={submitReason}>
      <TextField {...fieldProps} multiline label={t('reason')} />
    </FormDialog>
  );
}

/** A confirmation that requires a typed reason. Each opening starts with an empty field. */
export function ReasonDialog(props: ReasonDialogProps): ReactElement | null {
  return props.isVisible ? <OpenReasonDialog {...props} /> : null;
}

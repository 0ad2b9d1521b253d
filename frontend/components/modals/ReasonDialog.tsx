import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReasonField } from '../../hooks/useReasonField';
import { TextField } from '../forms/TextField';
import { ConfirmDialog, type ConfirmDialogProps } from './ConfirmDialog';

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
    <ConfirmDialog
      {...dialogProps}
      isBackdropEnabled={fieldProps.value === ''}
      onConfirm={submitReason}
    >
      <TextField {...fieldProps} multiline label={t('reason')} />
    </ConfirmDialog>
  );
}

/** A confirmation that requires a typed reason. Each opening starts with an empty field. */
export function ReasonDialog(props: ReasonDialogProps): ReactElement | null {
  return props.isVisible ? <OpenReasonDialog {...props} /> : null;
}

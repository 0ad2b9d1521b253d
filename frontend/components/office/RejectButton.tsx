import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useActionDialog } from '../../hooks/office/forms/useActionDialog';
import { Button } from '../buttons/Button';
import { ConfirmDialog } from '../modals/ConfirmDialog';
import { ReasonDialog } from '../modals/ReasonDialog';

export interface Rejection {
  /** Defaults to "Reject". */
  label?: string;
  question: string;
  message?: string;
  /** Pass true when the server stores no reason. `onReject` then gets an empty string. */
  isReasonOmitted?: boolean;
  onReject: (reason: string) => Promise<unknown>;
}

export function RejectButton({
  label,
  question,
  message,
  isReasonOmitted,
  onReject,
}: Rejection): ReactElement {
  const { t } = useTranslation('office');
  const { openDialog, runAction, dialogProps } = useActionDialog(onReject);
  const RejectDialog = isReasonOmitted ? ConfirmDialog : ReasonDialog;

  return (
    <>
      <Button mode="outlined" tone="error" label={label ?? t('reject')} onPress={openDialog} />
      <RejectDialog
        {...dialogProps}
        title={question}
        message={message}
        confirmLabel={label ?? t('reject')}
        tone="error"
        onConfirm={(reason: string = '') => runAction(reason)}
      />
    </>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../constants/theme';
import { Button } from '../buttons/Button';
import { ErrorNotice } from '../feedback/ErrorNotice';
import { MutedText } from '../layouts/MutedText';
import { Dialog, type DialogProps } from './Dialog';

export interface ConfirmDialogProps extends Omit<DialogProps, 'actions' | 'isTitleHidden'> {
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  /** The tone of the confirm button: `error` for a destructive action. */
  tone?: Tone;
  isLoading?: boolean;
  /** Why the last attempt failed. It stays in view above the buttons. */
  errorMessage?: string | null;
}

export function ConfirmDialog({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  tone,
  isLoading,
  errorMessage,
  children,
  ...dialogProps
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog
      {...dialogProps}
      actions={
        <>
          <ErrorNotice message={errorMessage} />
          <Button mode="text" label={cancelLabel ?? t('cancel')} onPress={dialogProps.onDismiss} />
          <Button label={confirmLabel} tone={tone} isLoading={isLoading} onPress={onConfirm} />
        </>
      }
    >
      {message ? <MutedText variant="bodyLarge">{message}</MutedText> : null}
      {children}
    </Dialog>
  );
}

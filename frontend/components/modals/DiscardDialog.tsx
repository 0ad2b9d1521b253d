import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, type ConfirmDialogProps } from './ConfirmDialog';

/** Asks whether to discard unsaved changes. */
export function DiscardDialog(
  props: Pick<ConfirmDialogProps, 'isVisible' | 'onDismiss' | 'onConfirm'>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      {...props}
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      tone="error"
    />
  );
}

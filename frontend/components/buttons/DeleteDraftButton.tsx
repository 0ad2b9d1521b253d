import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../modals/ConfirmDialog';
import { Button } from './Button';

export function DeleteDraftButton({
  hasPhotos,
  onDelete,
}: {
  hasPhotos: boolean;
  onDelete: () => void;
}): ReactElement {
  const { t } = useTranslation('expenses');
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        mode="text"
        tone="error"
        icon="trash-can-outline"
        label={t('delete.label')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('delete.question')}
        message={hasPhotos ? t('delete.message') : undefined}
        confirmLabel={t('delete.confirm')}
        tone="error"
        onDismiss={() => setIsConfirming(false)}
        onConfirm={() => {
          setIsConfirming(false);
          onDelete();
        }}
      />
    </>
  );
}

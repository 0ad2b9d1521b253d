import { MAX_PHOTOS_PER_EXPENSE } from '@crewstamp/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ExpenseEditor } from '../../../hooks/worker/useExpenseEditor';
import { PhotoField } from '../photos/PhotoField';

export function ReceiptFields({ editor }: { editor: ExpenseEditor }): ReactElement {
  const { t } = useTranslation('expenses');
  return (
    <PhotoField
      isRequired
      editor={editor}
      ownerUrl={`/expenses/${editor.id}`}
      legend={t('sections.receipt')}
      cameraText={{
        title: t('camera.title'),
        explanation: t('camera.explanation'),
        hint: t('camera.hint'),
      }}
      getPhotoTitle={(number) => t('photos.title', { number })}
      maxPhotoCount={MAX_PHOTOS_PER_EXPENSE}
      isLocked={editor.isLocked}
      error={editor.errors.photoIds}
    />
  );
}

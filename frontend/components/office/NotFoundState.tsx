import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../feedback/EmptyState';

/** For a URL that names no page, or a record that does not exist. */
export function NotFoundState(): ReactElement {
  const { t } = useTranslation('office');
  return (
    <EmptyState
      icon="map-marker-question-outline"
      title={t('notFound.heading')}
      message={t('notFound.message')}
    />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Screen } from '../../../components/layouts/Screen';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation('office');
  return (
    <Screen>
      <EmptyState
        icon="map-marker-question-outline"
        title={t('notFound.heading')}
        message={t('notFound.message')}
      />
    </Screen>
  );
}

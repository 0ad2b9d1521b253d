import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../buttons/Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  message: string;
  onRetry?: () => void;
}

export function ErrorState({ title, message, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="error"
      title={title ?? t('loadFailed')}
      message={message}
    >
      {onRetry && <Button mode="tonal" icon="refresh" label={t('retry')} onPress={onRetry} />}
    </EmptyState>
  );
}

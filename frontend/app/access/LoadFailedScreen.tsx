import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { Notice } from '../../components/feedback/Notice';
import { HeroLayout } from '../../components/layouts/HeroLayout';

export function LoadFailedScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation(['access', 'common']);
  return (
    <HeroLayout
      headline={t('headline')}
      tagline={t('tagline')}
      icon="cellphone-lock"
      iconTone="error"
      title={t('loadFailed.title')}
    >
      <Notice tone="error" message={t('loadFailed.message')} />
      <Button icon="refresh" label={t('common:retry')} onPress={onRetry} />
    </HeroLayout>
  );
}

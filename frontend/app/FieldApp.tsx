import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState } from '../components/feedback/ErrorState';
import { LoadingState } from '../components/feedback/LoadingState';
import { useAccessStage } from '../hooks/worker/access';
import { ActivationScreen } from './access/ActivationScreen';
import { SignInScreen } from './access/SignInScreen';
import { WorkerNavigator } from './worker/shell/WorkerNavigator';

export function FieldApp(): ReactElement {
  const { t } = useTranslation('access');
  const { stage, retryLoad } = useAccessStage();
  switch (stage) {
    case 'Loading':
      return <LoadingState />;
    case 'LoadFailed':
      return (
        <ErrorState
          title={t('loadFailed.title')}
          message={t('loadFailed.message')}
          onRetry={retryLoad}
        />
      );
    case 'Activation':
      return <ActivationScreen />;
    case 'SignIn':
      return <SignInScreen />;
    case 'SignedIn':
      return <WorkerNavigator />;
  }
}

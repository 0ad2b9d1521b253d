import type { ReactElement } from 'react';
import { LoadingState } from '../components/feedback/LoadingState';
import { useAccessStage } from '../hooks/worker/access';
import { ActivationScreen } from './access/ActivationScreen';
import { LoadFailedScreen } from './access/LoadFailedScreen';
import { SignInScreen } from './access/SignInScreen';
import { WorkerNavigator } from './worker/shell/WorkerNavigator';

export function FieldApp(): ReactElement {
  const { stage, retryLoad } = useAccessStage();
  switch (stage) {
    case 'Loading':
      return <LoadingState />;
    case 'LoadFailed':
      return <LoadFailedScreen onRetry={retryLoad} />;
    case 'Activation':
      return <ActivationScreen />;
    case 'SignIn':
      return <SignInScreen />;
    case 'SignedIn':
      return <WorkerNavigator />;
  }
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { ButtonStack } from '../../../components/buttons/ButtonStack';
import { EmptyState, type EmptyStateProps } from '../../../components/feedback/EmptyState';
import { Screen } from '../../../components/layouts/Screen';
import { useIsOnline } from '../../../hooks/worker/sync/syncStatus';
import { OtherMethods } from './OtherMethods';

/** Says why a punch screen cannot go on, and offers the other ways to punch. */
export function PunchProblem({ children, ...props }: EmptyStateProps): ReactElement {
  return (
    <Screen>
      <EmptyState {...props}>
        <ButtonStack>
          {children}
          <OtherMethods />
        </ButtonStack>
      </EmptyState>
    </Screen>
  );
}

export function UnrecognizedCode({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation(['clock', 'common']);
  const isOnline = useIsOnline();
  return (
    <PunchProblem
      icon="alert-circle-outline"
      tone="error"
      title={t('code.unknown')}
      message={t(isOnline ? 'code.unknownHint' : 'code.unknownOfflineHint')}
    >
      <Button icon="refresh" label={t('common:retry')} onPress={onRetry} />
    </PunchProblem>
  );
}

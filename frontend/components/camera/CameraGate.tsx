import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { usePlatform } from '../../contexts/PlatformContext';
import { usePermission } from '../../hooks/worker/device/usePermission';
import { Button } from '../buttons/Button';
import { ButtonStack } from '../buttons/ButtonStack';
import { PermissionButton } from '../buttons/PermissionButton';
import { EmptyState } from '../feedback/EmptyState';
import { LoadingState } from '../feedback/LoadingState';

interface CameraGateProps {
  /** Says why the camera is needed. */
  explanation: string;
  /** Buttons for the ways to go on without the camera. */
  alternatives?: ReactNode;
  children: (onError: () => void) => ReactElement;
}

/** Requests the camera permission, and renders `children` while the camera is usable. */
export function CameraGate({ explanation, alternatives, children }: CameraGateProps): ReactElement {
  const { t } = useTranslation(['camera', 'common']);
  const { status, request } = usePermission(usePlatform().cameraPermission, {
    requestOnMount: true,
  });
  const [hasFailed, setHasFailed] = useState(false);

  if (status === null) return <LoadingState />;
  if (status === 'Granted' && !hasFailed) return children(() => setHasFailed(true));
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {status === 'Granted' ? (
        <EmptyState
          icon="camera-off-outline"
          tone="error"
          title={t('failed')}
          message={t('failedHint')}
        >
          <ButtonStack>
            <Button icon="refresh" label={t('common:retry')} onPress={() => setHasFailed(false)} />
            {alternatives}
          </ButtonStack>
        </EmptyState>
      ) : (
        <EmptyState icon="camera-lock-outline" title={t('denied')} message={explanation}>
          <ButtonStack>
            <PermissionButton isCentered label={t('allow')} status={status} onRequest={request} />
            {alternatives}
          </ButtonStack>
        </EmptyState>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });

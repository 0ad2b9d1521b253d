import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { usePlatform } from '../../contexts/PlatformContext';
import type { PermissionStatus } from '../../services/platform/types';
import { MutedText } from '../layouts/MutedText';
import { Button } from './Button';

interface PermissionButtonProps {
  label: string;
  status: PermissionStatus;
  onRequest: () => void;
  /** Centres the hint that a browser shows instead of a link to the settings. */
  isCentered?: boolean;
}

/** Requests a permission, or leads to the settings once the system shows no more prompts. */
export function PermissionButton({
  label,
  status,
  onRequest,
  isCentered = false,
}: PermissionButtonProps): ReactElement {
  const { t } = useTranslation(['camera', 'common']);
  const { openSettings } = usePlatform().system;
  if (status !== 'Blocked') return <Button label={label} onPress={onRequest} />;
  if (openSettings)
    return <Button icon="cog-outline" label={t('openSettings')} onPress={openSettings} />;
  return (
    <>
      <MutedText style={[styles.hint, isCentered && styles.centeredHint]}>
        {t('browserSettingsHint')}
      </MutedText>
      <Button icon="refresh" label={t('common:retry')} onPress={onRequest} />
    </>
  );
}

const styles = StyleSheet.create({
  hint: { width: '100%' },
  centeredHint: { marginBottom: SPACING.sm, textAlign: 'center' },
});

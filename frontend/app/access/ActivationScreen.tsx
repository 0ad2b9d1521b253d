import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Button } from '../../components/buttons/Button';
import { HeroLayout } from '../../components/layouts/HeroLayout';
import { MutedText } from '../../components/layouts/MutedText';
import { Notice } from '../../components/feedback/Notice';
import { StatusChip } from '../../components/feedback/StatusChip';
import { createLazyScreen } from '../../components/navigation/createLazyScreen';
import { RADIUS, SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useAppTheme';
import { useDevice, useDeviceStatusCheck } from '../../hooks/worker/access';

const JoinForm = createLazyScreen(async () => (await import('./JoinForm')).JoinForm);

const STATUS_APPEARANCES = {
  Unregistered: { icon: 'cellphone-key', tone: 'primary' },
  Pending: { icon: 'timer-sand', tone: 'attention' },
  Registered: { icon: 'cellphone-check', tone: 'working' },
  Revoked: { icon: 'cellphone-lock', tone: 'error' },
} as const;

export function ActivationScreen(): ReactElement {
  const { t } = useTranslation(['access', 'common', 'errors']);
  const styles = useStyles();
  const { code, status, unsentCount } = useDevice();
  const { checkStatus, phase, hasFailed } = useDeviceStatusCheck();
  const { icon, tone } = STATUS_APPEARANCES[status];
  const [isJoining, setIsJoining] = useState(false);
  const hero = { headline: t('headline'), tagline: t('tagline') };
  const isJoinFormVisible = isJoining && status === 'Unregistered';
  // A registered device reaches this screen only when its status request is answered with 403.
  const isNetworkBlocked = status === 'Registered';
  const instructions = t(`activation.instructions.${status}`);

  useEffect(() => {
    if (Platform.OS !== 'android' || !isJoinFormVisible) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setIsJoining(false);
      return true;
    });
    return () => subscription.remove();
  }, [isJoinFormVisible]);

  if (isJoinFormVisible) {
    return (
      <HeroLayout {...hero} icon="account-group-outline" title={t('join.title')}>
        <JoinForm />
        <Button mode="text" label={t('common:back')} onPress={() => setIsJoining(false)} />
      </HeroLayout>
    );
  }

  return (
    <HeroLayout {...hero} icon={icon} iconTone={tone} title={t('activation.title')}>
      <View style={styles.codePanel}>
        <MutedText>{t('deviceCode')}</MutedText>
        <Text selectable variant="headlineLarge" maxFontSizeMultiplier={1.1} style={styles.code}>
          {code}
        </Text>
        <View aria-live="polite">
          <StatusChip label={t(`activation.statuses.${status}`)} tone={tone} />
        </View>
      </View>
      {isNetworkBlocked ? (
        <Notice tone="attention" message={instructions} />
      ) : (
        <MutedText style={styles.centered}>{instructions}</MutedText>
      )}
      {status === 'Revoked' && unsentCount > 0 && (
        <Notice
          tone="attention"
          icon="cloud-upload-outline"
          message={t('activation.handover', { count: unsentCount })}
        />
      )}
      {hasFailed && !isNetworkBlocked && <Notice tone="error" message={t('errors:offline')} />}
      <Button
        icon="refresh"
        label={t('activation.checkAgain')}
        isLoading={phase === 'Checking'}
        onPress={checkStatus}
      />
      {phase === 'Checked' && !hasFailed && (
        <View role="status" aria-live="polite">
          <MutedText style={styles.centered}>{t('activation.unchanged')}</MutedText>
        </View>
      )}
      {status === 'Unregistered' && (
        <Button mode="tonal" label={t('join.open')} onPress={() => setIsJoining(true)} />
      )}
    </HeroLayout>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  codePanel: {
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.md,
    backgroundColor: colors.background,
  },
  code: { letterSpacing: 3 },
  centered: { textAlign: 'center' },
}));

import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform, StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { Button } from '../../components/buttons/Button';
import { HeroLayout } from '../../components/layouts/HeroLayout';
import { MutedText } from '../../components/layouts/MutedText';
import { Notice } from '../../components/feedback/Notice';
import { Row } from '../../components/layouts/Row';
import { usePlatform } from '../../contexts/PlatformContext';
import { useDevice, useSignIn } from '../../hooks/worker/access';
import { useIsOnline } from '../../hooks/worker/sync/syncStatus';

const NOTICE_TONES = {
  OtherCompany: 'error',
  Administrator: 'primary',
  SessionExpired: 'attention',
  Failed: 'error',
} as const;

export function SignInScreen(): ReactElement {
  const { t } = useTranslation('access');
  const { serverUrl } = usePlatform();
  const { code, unsentCount } = useDevice();
  const { startSignIn, isSigningIn, notice } = useSignIn();
  const isOnline = useIsOnline();

  useEffect(() => {
    // Signing in leads to Today, not to the screen that the previous user left in the URL.
    if (Platform.OS === 'web') window.history.replaceState(null, '', '/app');
  }, []);

  return (
    <HeroLayout
      headline={t('headline')}
      tagline={t('tagline')}
      icon="account-hard-hat-outline"
      title={t('signIn.title')}
      footer={
        <Row>
          <MutedText>{t('deviceCode')}</MutedText>
          <Text selectable variant="titleMedium">
            {code}
          </Text>
        </Row>
      }
    >
      {notice ? (
        <Notice tone={NOTICE_TONES[notice]} message={t(`signIn.notices.${notice}`)}>
          {notice === 'Administrator' && (
            <Button
              label={t('signIn.openOffice')}
              onPress={() => Linking.openURL(`${serverUrl}/office`)}
            />
          )}
        </Notice>
      ) : (
        <MutedText variant="bodyLarge" style={styles.instructions}>
          {t('signIn.instructions')}
        </MutedText>
      )}
      {unsentCount > 0 && (
        <Notice
          tone="attention"
          icon="cloud-upload-outline"
          message={t('unsent', { count: unsentCount })}
        />
      )}
      {!isOnline && (
        <Notice tone="neutral" icon="cloud-off-outline" message={t('signIn.offline')} />
      )}
      <Button isLarge label={t('signIn.button')} isLoading={isSigningIn} onPress={startSignIn} />
    </HeroLayout>
  );
}

const styles = StyleSheet.create({ instructions: { textAlign: 'center' } });

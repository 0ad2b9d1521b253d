import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Icon } from '../../../components/icons/Icon';
import { IconDisc } from '../../../components/icons/IconDisc';
import { Card } from '../../../components/layouts/Card';
import { MutedText } from '../../../components/layouts/MutedText';
import { PageHeading } from '../../../components/layouts/PageHeading';
import { Screen } from '../../../components/layouts/Screen';
import { CopyableText } from '../../../components/office/CopyableText';
import { usePlatform } from '../../../contexts/PlatformContext';
import { useBreakpoint } from '../../../hooks/useBreakpoint';
import type { OfficeScreenProps } from '../shell/section';

const DESTINATIONS = [
  { screen: 'ApiKeys', textKey: 'keys', icon: 'key-outline' },
  { screen: 'Webhooks', textKey: 'webhooks', icon: 'webhook' },
] as const;

export function IntegrationsScreen({
  navigation,
}: OfficeScreenProps<'Integrations'>): ReactElement {
  const { t } = useTranslation('integrations');
  const { serverUrl } = usePlatform();
  const isNarrow = !useBreakpoint('regular');

  return (
    <Screen>
      <PageHeading title={t('heading')} subtitle={t('subtitle')} />
      {DESTINATIONS.map(({ screen, textKey, icon }) => (
        <Card
          key={screen}
          accessibilityLabel={t(`${textKey}.title`)}
          onPress={() => navigation.navigate(screen)}
          style={styles.destination}
        >
          {!isNarrow && <IconDisc icon={icon} />}
          <View style={styles.text}>
            <Text variant="titleMedium">{t(`${textKey}.title`)}</Text>
            <MutedText>{t(`${textKey}.description`)}</MutedText>
          </View>
          <Icon name="chevron-right" />
        </Card>
      ))}
      <Card title={t('reference.title')}>
        <MutedText>{t('reference.message')}</MutedText>
        <CopyableText text={`${serverUrl}/api/v1/openapi.json`} copyLabel={t('reference.copy')} />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  destination: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Icon } from '../../../components/icons/Icon';
import { Card } from '../../../components/layouts/Card';
import { MutedText } from '../../../components/layouts/MutedText';
import { PageHeading } from '../../../components/layouts/PageHeading';
import { Screen } from '../../../components/layouts/Screen';
import { SPACING } from '../../../constants/theme';
import { useRetentionText } from './useRetentionText';

const GROUPS = [
  {
    name: 'visible',
    topics: [
      { name: 'hours', icon: 'clock-outline' },
      { name: 'position', icon: 'map-marker-outline' },
      { name: 'work', icon: 'receipt-text-outline' },
      { name: 'account', icon: 'cellphone' },
    ],
  },
  {
    name: 'hidden',
    topics: [
      { name: 'movement', icon: 'map-marker-off-outline' },
      { name: 'drafts', icon: 'pencil-outline' },
      { name: 'phone', icon: 'lock-outline' },
    ],
  },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const retentionText = useRetentionText();

  return (
    <Screen>
      <PageHeading title={t('privacy.title')} subtitle={t('privacy.subtitle')} />
      {GROUPS.map((group) => (
        <Card key={group.name} title={t(`privacy.${group.name}`)}>
          {group.topics.map(({ name, icon }) => (
            <View key={name} style={styles.topic}>
              <Icon name={icon} />
              <View style={styles.topicText}>
                <Text variant="bodyLarge">{t(`privacy.topics.${name}.label`)}</Text>
                <MutedText>{t(`privacy.topics.${name}.text`)}</MutedText>
              </View>
            </View>
          ))}
        </Card>
      ))}
      <Card title={t('privacy.retention')}>
        <MutedText>{`${retentionText} ${t('privacy.deletionHint')}`}</MutedText>
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  topic: { flexDirection: 'row', gap: SPACING.md },
  topicText: { flex: 1 },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';
import { Card } from '../../../components/layouts/Card';
import { DetailRow } from '../../../components/layouts/DetailRow';
import { PageHeading } from '../../../components/layouts/PageHeading';
import { Screen } from '../../../components/layouts/Screen';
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
            <DetailRow
              key={name}
              icon={icon}
              label={t(`privacy.topics.${name}.label`)}
              value={t(`privacy.topics.${name}.text`)}
            />
          ))}
        </Card>
      ))}
      <Card title={t('privacy.retention')}>
        <Text variant="bodyLarge">{`${retentionText} ${t('privacy.deletionHint')}`}</Text>
      </Card>
    </Screen>
  );
}

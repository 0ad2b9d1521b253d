import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/layouts/Card';
import { MutedText } from '../../../components/layouts/MutedText';
import { ListRow } from '../../../components/lists/ListRow';
import { CountBadge } from '../../../components/navigation/CountBadge';
import { QueryView } from '../../../components/office/QueryView';
import { useDecisionCounts } from '../../../hooks/office/decisionCounts';
import { useOpenPath } from '../../../hooks/office/useOpenPath';

const QUEUES = [
  {
    name: 'entriesToReview',
    icon: 'clock-outline',
    path: '/office/review?kind=Entry',
  },
  { name: 'rejectedPunches', icon: 'alert-outline', path: '/office/review?kind=Punch' },
  { name: 'correctionRequests', icon: 'clock-edit-outline', path: '/office/review?kind=Request' },
  { name: 'submittedExpenses', icon: 'receipt-text-outline', path: '/office/expenses' },
  { name: 'pendingDevices', icon: 'cellphone', path: '/office/devices?status=Pending' },
  {
    name: 'openDeletionRequests',
    icon: 'account-remove-outline',
    path: '/office/deletion-requests',
  },
] as const;

export function DecisionsCard(): ReactElement {
  const { t } = useTranslation('liveBoard');
  const openPath = useOpenPath();

  return (
    <Card title={t('decisions.title')}>
      <QueryView query={useDecisionCounts()}>
        {(counts) => {
          const openQueues = QUEUES.filter(({ name }) => counts[name] > 0);
          if (openQueues.length === 0) return <MutedText>{t('decisions.none')}</MutedText>;
          return (
            <View>
              {openQueues.map(({ name, icon, path }) => (
                <ListRow
                  key={name}
                  icon={icon}
                  label={t(`decisions.${name}`)}
                  right={<CountBadge count={counts[name]} />}
                  onPress={() => openPath(path)}
                />
              ))}
            </View>
          );
        }}
      </QueryView>
    </Card>
  );
}

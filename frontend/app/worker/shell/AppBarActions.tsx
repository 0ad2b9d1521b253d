import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountMenu } from '../../../components/navigation/AccountMenu';
import { usePunchFlow } from '../../../contexts/PunchFlowContext';
import { useAccount } from '../../../hooks/worker/access';
import type { WorkerNavigation } from '../routes';
import { SyncBadge } from '../sync/SyncBadge';

export function AppBarActions(): ReactElement {
  const { t } = useTranslation(['common', 'clock']);
  const navigation = useNavigation<WorkerNavigation>();
  const { displayName, companyName } = useAccount();
  const { confirmSignOut } = usePunchFlow();
  return (
    <>
      <SyncBadge onPress={() => navigation.navigate('SyncQueue')} />
      <AccountMenu
        name={displayName ?? t('account')}
        detail={companyName}
        items={[
          {
            label: t('clock:screens.Settings'),
            icon: 'cog-outline',
            onPress: () => navigation.navigate('Home', { screen: 'Settings' }),
          },
          { label: t('signOut'), icon: 'logout', onPress: confirmSignOut },
        ]}
      />
    </>
  );
}

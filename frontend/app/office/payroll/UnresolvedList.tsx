import type { UnresolvedGroup, UnresolvedType } from '@crewstamp/core/office';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ButtonRow } from '../../../components/buttons/ButtonRow';
import { Icon, type IconName } from '../../../components/icons/Icon';
import { MutedText } from '../../../components/layouts/MutedText';
import { Notice } from '../../../components/feedback/Notice';
import { ListRow } from '../../../components/lists/ListRow';
import { useFormatNames } from '../../../hooks/office/useFormatNames';
import { useOpenPath, type OfficePath } from '../../../hooks/office/useOpenPath';
import { useAppTheme } from '../../../hooks/useAppTheme';
import { ApproveCleanButton } from '../timesheets/ApproveCleanButton';

function getLinks(lastDate: string): Record<UnresolvedType, { icon: IconName; path: OfficePath }> {
  return {
    OpenEntries: { icon: 'timer-outline', path: `/office/timesheets?date=${lastDate}` },
    EntriesToReview: { icon: 'flag-outline', path: '/office/review' },
    CorrectionRequests: { icon: 'message-alert-outline', path: '/office/review' },
    RejectedPunches: { icon: 'close-circle-outline', path: '/office/review' },
    UnapprovedEntries: {
      icon: 'circle-outline',
      path: `/office/time-entries?status=Closed&to=${lastDate}`,
    },
    UndecidedExpenses: { icon: 'receipt-text-outline', path: '/office/expenses' },
    UnsyncedPhones: { icon: 'cellphone-off', path: '/office/devices' },
  };
}

export function UnresolvedList({
  groups,
  lastDate,
}: {
  groups: readonly UnresolvedGroup[];
  lastDate: string;
}): ReactElement {
  const { t } = useTranslation('payroll');
  const { colors } = useAppTheme();
  const formatNames = useFormatNames();
  const openPath = useOpenPath();
  const links = getLinks(lastDate);
  if (groups.length === 0) return <Notice tone="working" message={t('unresolved.none')} />;

  return (
    <>
      <MutedText>{t('unresolved.hint')}</MutedText>
      <View>
        {groups.map(({ type, count, names }) => (
          <ListRow
            key={type}
            icon={links[type].icon}
            iconColor={colors.attention}
            label={t(`unresolved.${type}`, { count })}
            description={formatNames(names)}
            right={<Icon name="chevron-right" size={20} />}
            onPress={() => openPath(links[type].path)}
          />
        ))}
      </View>
      {groups.some(({ type }) => type === 'UnapprovedEntries') && (
        <ButtonRow>
          <ApproveCleanButton to={lastDate} />
        </ButtonRow>
      )}
    </>
  );
}

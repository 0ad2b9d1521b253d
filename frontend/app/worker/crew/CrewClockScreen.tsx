import { isLedByAssignee, type WorkOrder } from '@crewstamp/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { Checkbox } from '../../../components/forms/Checkbox';
import { ChoiceChips } from '../../../components/forms/ChoiceChips';
import { Card } from '../../../components/layouts/Card';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Heading } from '../../../components/layouts/Heading';
import { MutedText } from '../../../components/layouts/MutedText';
import { Screen } from '../../../components/layouts/Screen';
import { usePunchFlow } from '../../../contexts/PunchFlowContext';
import { useFormat } from '../../../hooks/useFormat';
import { useClockActions, useSiteName } from '../../../hooks/worker/time/clock';
import { useCrewSelection } from '../../../hooks/worker/time/crew';
import { useWorkOrder } from '../../../hooks/worker/workOrders';
import type { CrewPunchRequest } from '../../../services/time/crewActions';
import { MethodButtons } from '../punch/MethodButtons';
import type { PunchMethodOption } from '../punch/punchMethods';
import type { WorkerNavigation, WorkerScreenProps } from '../routes';
import { sortLeadFirst } from './sortLeadFirst';

interface CrewControlsProps {
  request: CrewPunchRequest;
  includesLead: boolean;
}

function CrewControls({ request, includesLead }: CrewControlsProps): ReactElement {
  const { t } = useTranslation('crew');
  const navigation = useNavigation<WorkerNavigation>();
  const { runPunch, confirmShiftEnd } = usePunchFlow();
  const { punchCrew } = useClockActions();
  const { action, workOrderId, memberIds } = request;
  const isDisabled = memberIds.length === 0;

  if (action === 'Break' || action === 'Resume') {
    return (
      <Button
        isLarge
        isDisabled={isDisabled}
        icon={action === 'Break' ? 'coffee-outline' : 'play'}
        tone={action === 'Break' ? 'attention' : 'working'}
        label={t(`actions.${action}`)}
        onPress={() => runPunch(() => punchCrew(request))}
      />
    );
  }

  const openMethod = (screen: PunchMethodOption['screen']): void => {
    const openScreen = (): void =>
      navigation.navigate(screen, { direction: action, workOrderId, memberIds });
    if (includesLead) confirmShiftEnd(openScreen);
    else openScreen();
  };
  return <MethodButtons isDisabled={isDisabled} onSelect={openMethod} />;
}

function CrewClock({ order }: { order: WorkOrder }): ReactElement {
  const { t } = useTranslation('crew');
  const { formatTime } = useFormat();
  const siteName = useSiteName(order.siteId);
  const { members, actions, action, selectableIds, selectedIds, selectAction, selectMember } =
    useCrewSelection(order);
  const controls = (
    <CrewControls
      request={{ action, workOrderId: order.id, memberIds: selectedIds }}
      includesLead={selectedIds.includes(order.assigneeId)}
    />
  );

  return (
    <Screen footer={controls}>
      {/* Smaller than a PageHeading, so that the crew shows above the footer of a small phone. */}
      <View>
        <Heading variant="titleMedium">{order.title}</Heading>
        <MutedText numberOfLines={1}>{siteName}</MutedText>
      </View>
      <ChoiceChips
        label={t('action')}
        value={action}
        options={actions.map((value) => ({ value, label: t(`actions.${value}`) }))}
        onChange={selectAction}
      />
      <Card title={t('selected', { selected: selectedIds.length, total: members.length })}>
        <View>
          {sortLeadFirst(members).map((member) => (
            <Checkbox
              key={member.userId}
              label={member.isLead ? t('you') : member.name}
              hint={t(`statuses.${member.status}`, {
                time: member.punch && formatTime(member.punch.at),
              })}
              value={selectedIds.includes(member.userId)}
              isDisabled={!selectableIds.includes(member.userId)}
              onChange={(isSelected) => selectMember(member.userId, isSelected)}
            />
          ))}
        </View>
      </Card>
      <MutedText>{t('clockHint')}</MutedText>
    </Screen>
  );
}

export function CrewClockScreen({ route }: WorkerScreenProps<'CrewClock'>): ReactElement {
  const { t } = useTranslation('crew');
  const order = useWorkOrder(route.params.workOrderId);
  if (order && isLedByAssignee(order)) return <CrewClock order={order} />;
  return (
    <Screen>
      <EmptyState icon="account-multiple" title={t('notLead')} message={t('notLeadHint')} />
    </Screen>
  );
}

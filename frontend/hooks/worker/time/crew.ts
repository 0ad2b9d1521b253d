import {
  isLedByAssignee,
  isWorkOrderOpen,
  SECOND_MS,
  type ClockState,
  type WorkOrder,
} from '@crewstamp/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../../contexts/PlatformContext';
import { allowsAction, CREW_ACTIONS, type CrewAction } from '../../../services/time/crewActions';
import {
  findActiveLead,
  getMemberStates,
  type MemberState,
} from '../../../services/time/crewStates';
import { useAllRecords, useRecords } from '../useFieldStore';
import { useCurrentTime, useTimeSelector } from '../useTimeSelector';
import { useTodaysWorkOrders, useWorkOrder } from '../workOrders';

interface CrewSelection {
  members: MemberState[];
  /** The actions that at least one member can take. */
  actions: readonly CrewAction[];
  action: CrewAction;
  selectableIds: string[];
  selectedIds: string[];
  selectAction(action: CrewAction): void;
  selectMember(userId: string, isSelected: boolean): void;
}

function suggestAction(members: readonly MemberState[]): CrewAction {
  const leadStatus = members.find(({ isLead }) => isLead)?.status;
  if (leadStatus === 'OnBreak') return 'Resume';
  const isCrewWorking = members.some(({ isLead, status }) => !isLead && status === 'ClockedIn');
  return leadStatus === 'ClockedIn' && isCrewWorking ? 'Out' : 'In';
}

/** Someone who may be absent gets a break or a clock-out only when the lead ticks them. */
function isSelectedByDefault({ status }: MemberState, action: CrewAction): boolean {
  return action === 'In' || status !== 'Unknown';
}

export function useCrewSelection(order: WorkOrder): CrewSelection {
  const { clock } = usePlatform();
  const records = useAllRecords();
  // Statuses expire with time alone. The rounded value would lie before a punch of this second.
  useCurrentTime(10 * SECOND_MS);
  const members = getMemberStates(records, order, clock.getTime());
  const [chosenAction, setChosenAction] = useState(() => suggestAction(members));
  const [choices, setChoices] = useState<Record<string, boolean>>({});

  const actions = CREW_ACTIONS.filter((candidate) =>
    members.some((member) => allowsAction(member, candidate)),
  );
  const action = actions.includes(chosenAction) ? chosenAction : suggestAction(members);
  const selectableMembers = members.filter((member) => allowsAction(member, action));
  const getChoiceKey = (userId: string): string => `${action}.${userId}`;
  return {
    members,
    actions,
    action,
    selectableIds: selectableMembers.map(({ userId }) => userId),
    selectedIds: selectableMembers
      .filter(
        (member) => choices[getChoiceKey(member.userId)] ?? isSelectedByDefault(member, action),
      )
      .map(({ userId }) => userId),
    selectAction: setChosenAction,
    selectMember: (userId, isSelected) =>
      setChoices({ ...choices, [getChoiceKey(userId)]: isSelected }),
  };
}

/** The order whose crew the worker leads: the current one, else today's first open or last one. */
export function useLedWorkOrder(state: ClockState): WorkOrder | undefined {
  const currentOrder = useWorkOrder(state.status === 'Off' ? null : state.entry.workOrderId);
  const todaysOrders = useTodaysWorkOrders().filter(isLedByAssignee);
  if (currentOrder && isLedByAssignee(currentOrder)) return currentOrder;
  return todaysOrders.find(isWorkOrderOpen) ?? todaysOrders.at(-1);
}

/** The name of the lead who may have clocked the worker in without this phone knowing. */
export function useActiveLeadName(): string | undefined {
  const records = useAllRecords();
  return useTimeSelector((nowMs) => findActiveLead(records, nowMs)?.name);
}

/** Returns null for the user's own punch, which has no `memberId`. */
export function useMemberName(memberId: string | null | undefined): string | null {
  const { t } = useTranslation('crew');
  const orders = useRecords((records) => records.workOrders);
  if (!memberId) return null;
  const members = Object.values(orders).flatMap(({ crew = [] }) => crew);
  return members.find(({ userId }) => userId === memberId)?.name ?? t('formerMember');
}

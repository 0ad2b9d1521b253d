import { LONG_SHIFT_MS, SECOND_MS, sumWorkedMs, type ClockState } from '@crewstamp/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFieldServices } from '../../../contexts/FieldServicesContext';
import { getActiveRecords } from '../../../services/fieldContext';
import { selectSitesById } from '../../../services/store/selectors';
import { punchCrew, type CrewPunchRequest } from '../../../services/time/crewActions';
import { getLocalDay, selectClockState, selectEntries } from '../../../services/time/entries';
import {
  clockOutAway,
  clockOutForgotten,
  endDay,
  punchAtSite,
  resumeWork,
  startBreak,
  type SitePunchRequest,
} from '../../../services/time/punchActions';
import type { PunchOutcome } from '../../../services/time/recordPunches';
import { useAllRecords, useRecords } from '../useFieldStore';
import { useCurrentTime, useTimeSelector } from '../useTimeSelector';

/** Each promise rejects when the storage is full. */
export interface ClockActions {
  punchAtSite(request: SitePunchRequest): Promise<PunchOutcome>;
  punchCrew(request: CrewPunchRequest): Promise<PunchOutcome>;
  startBreak(): Promise<PunchOutcome>;
  resumeWork(): Promise<PunchOutcome>;
  clockOutAway(note: string): Promise<PunchOutcome>;
  clockOutForgotten(claimedAt: string): Promise<PunchOutcome>;
  endDay(): Promise<void>;
  getClockState(): ClockState;
  isLongShift(): boolean;
}

function isLongShift(state: ClockState, nowMs: number): boolean {
  return state.status === 'ClockedIn' && nowMs - Date.parse(state.entry.startAt) > LONG_SHIFT_MS;
}

export function useClockActions(): ClockActions {
  const services = useFieldServices();
  return useMemo(() => {
    const { clock } = services.platform;
    const getClockState = (): ClockState =>
      selectClockState(getActiveRecords(services), clock.getTime());
    return {
      punchAtSite(request) {
        const { direction, proof, workOrderId, memberIds } = request;
        if (!memberIds || !workOrderId) return punchAtSite(services, request);
        const action = direction === 'Out' ? 'Out' : 'In';
        return punchCrew(services, { action, proof, workOrderId, memberIds });
      },
      punchCrew: (request) => punchCrew(services, request),
      startBreak: () => startBreak(services),
      resumeWork: () => resumeWork(services),
      clockOutAway: (note) => clockOutAway(services, note),
      clockOutForgotten: (claimedAt) => clockOutForgotten(services, claimedAt),
      endDay: () => endDay(services),
      getClockState,
      isLongShift: () => isLongShift(getClockState(), clock.getTime()),
    };
  }, [services]);
}

/** Also changes with time alone: a break ends after 120 minutes. */
export function useClockState(): ClockState {
  const records = useAllRecords();
  return useTimeSelector((nowMs) => selectClockState(records, nowMs));
}

export function useIsLongShift(state: ClockState): boolean {
  return useTimeSelector((nowMs) => isLongShift(state, nowMs));
}

/** The instant of the latest midnight in the phone's time zone. */
export function useStartOfToday(): string {
  return useTimeSelector((nowMs) => getLocalDay(nowMs).from);
}

/** Re-renders its caller each second. */
export function useWorkedTodayMs(): number {
  const entries = useRecords(selectEntries);
  const nowMs = useCurrentTime(SECOND_MS);
  return sumWorkedMs(entries, Date.parse(getLocalDay(nowMs).from), nowMs);
}

export function useSiteName(siteId: string | null): string {
  const { t } = useTranslation('clock');
  return (
    useRecords((records) => selectSitesById(records).get(siteId ?? '')?.name) ?? t('unknownSite')
  );
}

export function useWorkOrderTitle(workOrderId: string | null): string | undefined {
  return useRecords((records) => records.workOrders[workOrderId ?? '']?.title);
}

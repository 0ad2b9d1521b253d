import { useMemo, useState } from 'react';
import type { PunchParams } from '../../../app/worker/routes';
import { useFieldServices } from '../../../contexts/FieldServicesContext';
import type { PunchFlow } from '../../../contexts/PunchFlowContext';
import { waitForPaint } from '../../../services/platform/waitForPaint';
import type { FieldStore } from '../../../services/store/fieldState';
import type { SitePunchRequest } from '../../../services/time/punchActions';
import type { ConfirmedPunch, PunchOutcome } from '../../../services/time/recordPunches';
import { useClockActions, type ClockActions } from './clock';

export type PunchRefusal = Exclude<PunchOutcome, { result: 'Recorded' }> | { result: 'NotStored' };

export type PunchDialog =
  | { kind: 'Confirmation'; punch: ConfirmedPunch; crewNames?: string[] }
  | { kind: 'Refusal'; refusal: PunchRefusal; request?: SitePunchRequest }
  | { kind: 'Method'; params: PunchParams }
  | { kind: 'LongShift'; onConfirm: () => void; confirmLabel?: string }
  | { kind: 'SignOut' };

export function createPunchFlow(
  actions: ClockActions,
  store: FieldStore,
  showDialog: (dialog: PunchDialog) => void,
): PunchFlow {
  /** Paints the dialog before the screens behind it re-render, which takes longer with more data. */
  function runPunch(
    action: () => Promise<PunchOutcome>,
    request?: SitePunchRequest,
  ): Promise<boolean> {
    return store.runWithListenersPaused(async () => {
      const outcome = await action().catch((error: unknown): PunchRefusal => {
        console.warn('Failed to store a punch', error);
        return { result: 'NotStored' };
      });
      if (outcome.result === 'Recorded')
        showDialog({ kind: 'Confirmation', punch: outcome.punch, crewNames: outcome.crew?.names });
      else showDialog({ kind: 'Refusal', refusal: outcome, request });
      // A native modal mounts in one frame and shows its content in the next.
      await waitForPaint();
      await waitForPaint();
      return outcome.result === 'Recorded';
    });
  }

  function confirmShiftEnd(onConfirm: () => void, confirmLabel?: string): void {
    if (actions.isLongShift()) showDialog({ kind: 'LongShift', onConfirm, confirmLabel });
    else onConfirm();
  }

  function openMethodSheet(params: PunchParams): void {
    confirmShiftEnd(() => showDialog({ kind: 'Method', params }));
  }

  return {
    runPunch,
    confirmShiftEnd,
    punchAtSite: (request) => runPunch(() => actions.punchAtSite(request), request),
    openClockInChoice(options) {
      const isClockedIn = actions.getClockState().status === 'ClockedIn';
      openMethodSheet({ ...options, direction: isClockedIn ? 'Switch' : 'In' });
    },
    openClockOutChoice: () => openMethodSheet({ direction: 'Out' }),
    confirmSignOut: () => showDialog({ kind: 'SignOut' }),
  };
}

/** Returns the flow and the one dialog that it currently shows, since iOS presents only one modal. */
export function usePunchDialog(): {
  flow: PunchFlow;
  dialog: PunchDialog | null;
  closeDialog: () => void;
} {
  const actions = useClockActions();
  const { store } = useFieldServices();
  const [dialog, setDialog] = useState<PunchDialog | null>(null);
  const flow = useMemo(() => createPunchFlow(actions, store, setDialog), [actions, store]);
  return { flow, dialog, closeDialog: () => setDialog(null) };
}

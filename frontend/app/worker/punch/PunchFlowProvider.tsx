import { useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useFieldServices } from '../../../contexts/FieldServicesContext';
import { PunchFlowContext, type PunchFlow } from '../../../contexts/PunchFlowContext';
import { waitForPaint } from '../../../hooks/waitForPaint';
import { useClockActions, type ClockActions } from '../../../hooks/worker/time/clock';
import type { FieldStore } from '../../../services/store/fieldState';
import type { SitePunchRequest } from '../../../services/time/punchActions';
import type { ConfirmedPunch, PunchOutcome } from '../../../services/time/recordPunches';
import type { PunchParams } from '../routes';
import { ConfirmationDialog } from './ConfirmationDialog';
import { LongShiftDialog } from './LongShiftDialog';
import { MethodSheet } from './MethodSheet';
import { RefusalDialog, type PunchRefusal } from './RefusalDialog';
import { SignOutDialog } from './SignOutDialog';

type DialogState =
  | { kind: 'Confirmation'; punch: ConfirmedPunch; crewNames?: string[] }
  | { kind: 'Refusal'; refusal: PunchRefusal; request?: SitePunchRequest }
  | { kind: 'Method'; params: PunchParams }
  | { kind: 'LongShift'; onConfirm: () => void; confirmLabel?: string }
  | { kind: 'SignOut' };

function createPunchFlow(
  actions: ClockActions,
  store: FieldStore,
  showDialog: (dialog: DialogState) => void,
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
      // A modal mounts in one frame and shows its content in the next.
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

function FlowDialog(props: DialogState & { onDismiss: () => void }): ReactElement {
  switch (props.kind) {
    case 'Confirmation':
      return <ConfirmationDialog {...props} />;
    case 'Refusal':
      return <RefusalDialog {...props} />;
    case 'Method':
      return <MethodSheet {...props} />;
    case 'LongShift':
      return <LongShiftDialog {...props} />;
    case 'SignOut':
      return <SignOutDialog {...props} />;
  }
}

/** Must be mounted inside the navigation container. It shows one dialog at a time, as iOS requires. */
export function PunchFlowProvider({ children }: PropsWithChildren): ReactElement {
  const actions = useClockActions();
  const { store } = useFieldServices();
  const [dialog, setDialog] = useState<DialogState | null>(null);
  const flow = useMemo(() => createPunchFlow(actions, store, setDialog), [actions, store]);
  return (
    <PunchFlowContext value={flow}>
      {children}
      {dialog && <FlowDialog {...dialog} onDismiss={() => setDialog(null)} />}
    </PunchFlowContext>
  );
}

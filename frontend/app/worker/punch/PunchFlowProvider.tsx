import type { PropsWithChildren, ReactElement } from 'react';
import { PunchFlowContext } from '../../../contexts/PunchFlowContext';
import { usePunchDialog, type PunchDialog } from '../../../hooks/worker/time/usePunchDialog';
import { ConfirmationDialog } from './ConfirmationDialog';
import { LongShiftDialog } from './LongShiftDialog';
import { MethodSheet } from './MethodSheet';
import { RefusalDialog } from './RefusalDialog';
import { SignOutDialog } from './SignOutDialog';

function FlowDialog(props: PunchDialog & { onDismiss: () => void }): ReactElement {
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

/** Must be mounted inside the navigation container. */
export function PunchFlowProvider({ children }: PropsWithChildren): ReactElement {
  const { flow, dialog, closeDialog } = usePunchDialog();
  return (
    <PunchFlowContext value={flow}>
      {children}
      {dialog && <FlowDialog {...dialog} onDismiss={closeDialog} />}
    </PunchFlowContext>
  );
}

import { createContext } from 'react';
import type { SitePunchRequest } from '../services/time/punchActions';
import type { PunchOutcome } from '../services/time/recordPunches';
import { useRequiredContext } from './useRequiredContext';

/** The dialogs around clocking in and out. They outlive the screen that opened them. */
export interface PunchFlow {
  /** Runs `action` and shows its outcome. Resolves to whether it was recorded, and never rejects. */
  runPunch(action: () => Promise<PunchOutcome>): Promise<boolean>;
  /** Like `runPunch`, and offers "Clock out here" and "Switch" when clocked in elsewhere. */
  punchAtSite(request: SitePunchRequest): Promise<boolean>;
  /** Offers Scan QR, Tap NFC and Select site. While clocked in, the punch is a switch. */
  openClockInChoice(options?: { workOrderId?: string }): void;
  openClockOutChoice(): void;
  /** Calls `onConfirm` at once, or, after a shift of over 10 h, when the worker is still at work. */
  confirmShiftEnd(onConfirm: () => void, confirmLabel?: string): void;
  confirmSignOut(): void;
}

export const PunchFlowContext = createContext<PunchFlow | null>(null);

export function usePunchFlow(): PunchFlow {
  return useRequiredContext(PunchFlowContext, 'PunchFlowProvider');
}

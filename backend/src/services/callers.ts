export interface PhoneCaller {
  type: 'Phone';
  companyId: string;
  userId: string;
  deviceId: string;
  sessionId: string;
  /** True when the request carries the write-only hand-over token. */
  isHandover: boolean;
  token: string;
  tokenIssuedAtMs: number;
  lastSyncAt: string | null;
}

interface Actor {
  companyId: string;
  name: string;
}

export interface AdministratorCaller extends Actor {
  type: 'Administrator';
  /** The administrator's user id. */
  id: string;
  sessionId: string;
}

export interface ApiKeyCaller extends Actor {
  type: 'ApiKey';
  id: string;
  isReadOnly: boolean;
}

/** The caller of an `admin` command. */
export interface OperatorCaller extends Actor {
  type: 'Operator';
  id: null;
}

export type OfficeCaller = AdministratorCaller | ApiKeyCaller | OperatorCaller;

export function createOperatorCaller(companyId: string): OperatorCaller {
  return { type: 'Operator', id: null, name: 'Operator', companyId };
}

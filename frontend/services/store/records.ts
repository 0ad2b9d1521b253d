import type {
  Client,
  CorrectionRequestInput,
  DeviceStatus,
  ExpenseContent,
  FieldErrors,
  Language,
  PhotoStage,
  Punch,
  SignOffSubmission,
  Site,
  SyncState,
  WorkerState,
  WorkOrder,
  WorkOrderProgress,
} from '@crewstamp/core';
import type { Versioned } from '../api/client';
import type { GeofenceRegion } from '../platform/types';

// These types are the stored format. An incompatible change needs a migration in formatVersion.ts.

export interface Rejection {
  /** A punch's reject reason, an API error code, or `PhotoUnreadable`. Null when a proxy refused. */
  code: string | null;
  fields?: FieldErrors;
}

/** Each record carries its own sync state. The queue is derived from them and never stored. */
export interface Queued {
  id: string;
  createdAt: string;
  syncState: SyncState;
  rejection: Rejection | null;
}

export interface QueuedPunch extends Queued {
  punch: Punch;
}

export type Change =
  | { type: 'Note'; entryId: string; note: string }
  | ({ type: 'Progress'; workOrderId: string } & WorkOrderProgress)
  | { type: 'CorrectionRequest'; request: CorrectionRequestInput }
  | { type: 'DeletionRequest' };

export interface QueuedChange extends Queued {
  change: Change;
  /** Orders the changes. `createdAt` cannot, because the phone's clock can go back. */
  sequence: number;
}

export interface TripFields {
  method: 'Distance' | 'Odometer';
  distanceText: string;
  odometerStartText: string;
  odometerEndText: string;
}

/** The editor's values, which need not be valid. */
export interface ExpenseFields extends Pick<
  ExpenseContent,
  'currency' | 'date' | 'workOrderId' | 'supplier' | 'category' | 'kind' | 'paidBy'
> {
  amountText: string;
  clientId: string | null;
  note: string;
  /** Only on a mileage claim, whose amount and supplier follow from it. */
  trip?: TripFields;
}

export interface LocalPhoto {
  id: string;
  /** Null for a photo that only the server has. */
  localPath: string | null;
}

/** A request whose `body` is followed by photos. */
export interface QueuedUpload extends Queued {
  /** The photos that are still to be uploaded. Null until the server has accepted `body`. */
  missingPhotoIds: string[] | null;
  /** The number of runs in which one of its photos timed out or got a server error. */
  failedUploadCount?: number;
}

export interface QueuedSubmission extends QueuedUpload {
  body: ExpenseContent;
  /** True when the server has an earlier revision, one of whose photos could not be uploaded. */
  followsPhotoRefusal: boolean;
}

export interface LocalExpense {
  id: string;
  fields: ExpenseFields;
  photos: LocalPhoto[];
  /** The latest submission from this phone. */
  submission: QueuedSubmission | null;
}

/** A change to an order that a sync brought, until its notification has been shown. */
export interface OrderNotice {
  kind: 'NewToday' | 'NewTomorrow' | 'Moved' | 'Cancelled' | 'Removed';
  orderTitle: string;
}

export interface QueuedSignOff extends QueuedUpload {
  body: SignOffSubmission;
}

export interface LocalSignOff {
  id: string;
  workOrderId: string;
  /** A copy, because an order that is given to someone else leaves the phone. */
  orderTitle: string;
  fields: Pick<SignOffSubmission, 'checklist' | 'notes' | 'customerName' | 'signature'>;
  photos: (LocalPhoto & { stage: PhotoStage })[];
  /** Null for a draft. */
  submission: QueuedSignOff | null;
}

/** Part of a long list. Android cannot read a row of more than about 2 MB. */
export interface ListChunk<Item> extends Versioned<Item[]> {
  chunkCount: number;
}

/** The record type of each of a user's collections. */
export interface Collections {
  punches: QueuedPunch;
  changes: QueuedChange;
  expenses: LocalExpense;
  signOffs: LocalSignOff;
  workOrders: WorkOrder;
  /** Keyed by the order's id. */
  orderNotices: OrderNotice;
  sites: ListChunk<Site>;
  clients: ListChunk<Client>;

  // These hold one record each, under the id `current`.
  serverState: Versioned<Omit<WorkerState, 'token'>>;
  workOrdersSince: string;
  endedBreakPunchId: string;
  accountLanguage: { language: Language; isSent: boolean };
}

export type CollectionName = keyof Collections;
export type RecordsById<Name extends CollectionName> = Record<string, Collections[Name]>;
export type UserCollections = { [Name in CollectionName]: RecordsById<Name> };
export type UserRecords = UserCollections & { userId: string };

export function createEmptyRecords(userId: string): UserRecords {
  return {
    userId,
    punches: {},
    changes: {},
    expenses: {},
    signOffs: {},
    workOrders: {},
    orderNotices: {},
    sites: {},
    clients: {},
    serverState: {},
    workOrdersSince: {},
    endedBreakPunchId: {},
    accountLanguage: {},
  };
}

/** A stay inside a site's geofence. */
export interface SiteVisit {
  siteId: string;
  enteredAtMs: number;
  /** Null while the phone is inside. */
  exitedAtMs: number | null;
  isPromptDue: boolean;
  isNotified: boolean;
}

/** Auto-detect's memory. It holds no position of the worker, and is emptied at sign-out. */
export interface ArrivalRecord {
  /** The sites that are registered with the system. */
  siteRegions: GeofenceRegion[];
  isInRefreshRegion: boolean;
  visits: SiteVisit[];
  /** The open entry whose site the worker has left. */
  departedEntryId: string | null;
}

/** The records that belong to no user. */
export interface DeviceRecords {
  registration?: { deviceCode: string; status: DeviceStatus };
  clockObservation?: { latestTimeMs: number; hasJumpedBack: boolean };
  isAutoDetectDisabled?: boolean;
  isNotificationOfferAnswered?: boolean;
  arrival?: ArrivalRecord;
  /** The language of each notification that is shown or scheduled, by its id. */
  notificationLanguages?: Record<string, string>;
}

import type { AdministratorCaller, PhoneCaller } from '@crewstamp/backend/services/callers';
import type { ServerContext } from '@crewstamp/backend/services/context';
import type { OfficeSite } from '@crewstamp/core/office';
import type { Job } from '../jobs';
import type { CrewKey } from '../people';

/** A job on a given day. `startMs` and `endMs` are its scheduled times. */
export interface Visit {
  job: Job;
  site: OfficeSite;
  workOrderId: string;
  startMs: number;
  endMs: number;
}

/** One person's day, from which each subject plans its events. */
export interface Workday {
  /** Unique to the person and date. Seeds the day's ids and random values. */
  key: string;
  crewKey: CrewKey;
  /** Days after the day of seeding. Negative in the seeded history. */
  dayOffset: number;
  caller: PhoneCaller;
  /** Undefined for a person who works alone. */
  leadId?: string;
  administrator: AdministratorCaller;
  visits: Visit[];
}

export interface DemoEvent {
  atMs: number;
  /** The clock of `context` is fixed at `atMs`. */
  run(context: ServerContext): Promise<unknown>;
}

export function freezeClock(context: ServerContext, epochMs: number): ServerContext {
  return { ...context, getTime: () => epochMs };
}

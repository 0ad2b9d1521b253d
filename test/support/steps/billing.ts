import { addToInstant, MINUTE_MS, type ExpenseSubmission } from '@crewstamp/core';
import type { NewStatement, OfficeSite, Statement, StatementPreview } from '@crewstamp/core/office';
import type { TestCompany, TestWorker } from '../company';
import { voidEntry } from './corrections';
import { buildExpense, createApprovedExpense } from './expenses';
import { readBody } from '../httpClient';
import { interruptWrite } from '../interruptWrite';
import type { FakeServer } from '../servers/fakeServer';

export const WORK_DATE = '2025-03-03';

interface TimeOptions {
  startAt?: string;
  siteId?: string;
  userId?: string;
  workOrderId?: string;
}

/** Steps for the client of one site. */
export interface BillingSteps {
  setRate(hourlyRateMinor: number | null): Promise<unknown>;
  /** Adds approved time, by default at 08:00 UTC on `WORK_DATE`. Resolves to the entry's id. */
  addTime(minutes: number, options?: TimeOptions): Promise<string>;
  amendTime(entryId: string, minutes: number, options?: TimeOptions): Promise<unknown>;
  voidTime(entryId: string): Promise<unknown>;
  /** Adds an approved invoiceable expense of 12.50 EUR. Resolves to its id. */
  addExpense(overrides?: Partial<ExpenseSubmission>): Promise<string>;
  getPreview(): Promise<StatementPreview>;
  issueStatement(overrides?: Partial<NewStatement>): Promise<Statement>;
}

export function createBillingSteps(
  { http }: TestCompany,
  site: OfficeSite,
  worker: TestWorker,
): BillingSteps {
  const { clientId } = site;
  function buildTime(
    minutes: number,
    { startAt = `${WORK_DATE}T08:00:00Z`, ...options }: TimeOptions = {},
  ): object {
    const endAt = addToInstant(startAt, minutes * MINUTE_MS);
    return {
      userId: worker.id,
      siteId: site.id,
      startAt,
      endAt,
      reason: 'From the job sheet',
      ...options,
    };
  }

  return {
    setRate: (hourlyRateMinor) =>
      readBody(http.patch(`/api/v1/clients/${clientId}`, { hourlyRateMinor })),
    async addTime(minutes, options) {
      const { id } = await readBody<{ id: string }>(
        http.post('/api/v1/time-entries', buildTime(minutes, options)),
      );
      return id;
    },
    amendTime: (entryId, minutes, options) =>
      readBody(http.post(`/api/v1/time-entries/${entryId}/amend`, buildTime(minutes, options))),
    voidTime: (entryId) => voidEntry({ http }, entryId, 'Entered twice'),
    addExpense(overrides) {
      const expense = buildExpense(clientId, `${WORK_DATE}T12:00:00Z`, {
        kind: 'Invoiceable',
        paidBy: 'Company',
        ...overrides,
      });
      return createApprovedExpense({ http }, worker, expense);
    },
    getPreview: () => readBody(http.get(`/api/v1/billing/preview?clientId=${clientId}`)),
    issueStatement: (overrides) =>
      readBody(http.post('/api/v1/statements', { clientId, ...overrides })),
  };
}

/** Issues a statement, and stops before its entries are unpacked. */
export function issueInterruptedStatement(
  server: FakeServer,
  { http }: TestCompany,
  clientId: string,
): Promise<void> {
  return interruptWrite(server, 'INSERT ON statement_entries', () =>
    http.post('/api/v1/statements', { clientId }),
  );
}

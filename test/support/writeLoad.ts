import { randomBytes } from 'node:crypto';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { openSnapshot } from '@crewstamp/backend/data/database';
import { findExpense } from '@crewstamp/backend/data/expenses/expenses';
import { findPhotoContent } from '@crewstamp/backend/data/photos';
import { findPunchSummary } from '@crewstamp/backend/data/time/punches';
import { DATABASE_FILE_NAME } from '@crewstamp/backend/services/dataDirectory';
import { hashSha256 } from '@crewstamp/backend/services/identifiers';
import { verifyDataDirectory } from '@crewstamp/backend/services/verification/verifyData';
import { addToInstant, DAY_MS, HOUR_MS, type PunchInput, type PunchResult } from '@crewstamp/core';
import type { OfficeSite } from '@crewstamp/core/office';
import sharp from 'sharp';
import { systemClock } from './clock';
import type { TestWorker } from './company';
import { buildExpense } from './steps/expenses';
import { readBody, type HttpReply } from './httpClient';
import { buildInPunch, buildOutPunch } from './steps/punches';
import { waitUntil } from './waitUntil';

const RETRY_DELAY_MS = 100;
/** Keeps each phone below its rate limit of 50 requests a second. */
const WRITE_INTERVAL_MS = 22;
const PHOTO_SIDE_PX = 96;

type AcknowledgedWrite =
  | { kind: 'punch' | 'expense'; id: string }
  | { kind: 'photo'; id: string; expenseId: string; sha256: string };

export interface WriteLoad {
  /** In the order of acknowledgement. */
  writes: AcknowledgedWrite[];
  /** Each failed attempt: a 503 with Retry-After, or a connection that ended without a reply. */
  retries: ('Unavailable' | 'Disconnected')[];
  /** Resolves after `count` further writes. Rejects once any reply was not a success or retryable. */
  waitForWrites(count: number): Promise<void>;
  /** Rejects like `waitForWrites`. */
  stop(): Promise<void>;
}

export function createRandomJpeg(): Promise<Buffer> {
  const raw = { width: PHOTO_SIDE_PX, height: PHOTO_SIDE_PX, channels: 1 } as const;
  return sharp(randomBytes(PHOTO_SIDE_PX ** 2), { raw })
    .jpeg()
    .toBuffer();
}

export function isRetryable({ status, headers }: HttpReply): boolean {
  return status === 503 && Number(headers['retry-after']) > 0;
}

/** Has each worker send punches, expenses and photos, and retry as a phone does. */
export function startWriteLoad(site: OfficeSite, workers: readonly TestWorker[]): WriteLoad {
  const writes: WriteLoad['writes'] = [];
  const retries: WriteLoad['retries'] = [];
  const startAt = systemClock.getInstant();
  let isStopped = false;
  let failure: unknown;

  /** Resolves to undefined when the load is stopped first. */
  async function deliverWrite<Body>(
    write: AcknowledgedWrite,
    send: () => Promise<HttpReply<Body>>,
  ): Promise<Body | undefined> {
    while (!isStopped) {
      const request = send();
      const reply = await request.catch(() => null);
      if (reply && !isRetryable(reply)) {
        const body = await readBody(request);
        writes.push(write);
        await sleep(WRITE_INTERVAL_MS);
        return body;
      }
      retries.push(reply ? 'Unavailable' : 'Disconnected');
      await sleep(RETRY_DELAY_MS);
    }
    return undefined;
  }

  async function deliverPunch({ http }: TestWorker, punch: PunchInput): Promise<void> {
    const body = await deliverWrite({ kind: 'punch', id: punch.id }, () =>
      http.post<{ results: PunchResult[] }>('/punches', {
        sentAt: systemClock.getInstant(),
        punches: [punch],
      }),
    );
    const rejectReason = body?.results[0]?.rejectReason;
    if (rejectReason) throw new Error(`Punch ${punch.id} was rejected as ${rejectReason}`);
  }

  async function deliverExpense({ http }: TestWorker): Promise<void> {
    const expense = buildExpense(site.clientId, startAt);
    const photoId = expense.photoIds[0]!;
    const jpeg = await createRandomJpeg();
    await deliverWrite({ kind: 'expense', id: expense.id }, () => http.post('/expenses', expense));
    await deliverWrite(
      { kind: 'photo', id: photoId, expenseId: expense.id, sha256: hashSha256(jpeg) },
      () => http.put(`/expenses/${expense.id}/photos/${photoId}`, jpeg),
    );
  }

  async function runWorker(worker: TestWorker): Promise<void> {
    for (let daysAgo = 1; !isStopped; daysAgo += 1) {
      const inPunch = buildInPunch(site, addToInstant(startAt, -daysAgo * DAY_MS));
      await deliverPunch(worker, inPunch);
      await deliverPunch(worker, buildOutPunch(inPunch, addToInstant(inPunch.at, HOUR_MS)));
      await deliverExpense(worker);
    }
  }

  const runs = workers.map((worker) =>
    runWorker(worker).catch((error: unknown) => {
      failure ??= error;
    }),
  );
  return {
    writes,
    retries,
    async waitForWrites(count) {
      const expectedCount = writes.length + count;
      await waitUntil(() => failure || writes.length >= expectedCount);
      if (failure) throw failure;
    },
    async stop() {
      isStopped = true;
      await Promise.all(runs);
      if (failure) throw failure;
    },
  };
}

/** Describes each of `writes` that `dataDirectory` lacks, and each finding of `admin verify`. */
export async function listLosses(
  dataDirectory: string,
  writes: readonly AcknowledgedWrite[],
): Promise<string[]> {
  const database = openSnapshot(path.join(dataDirectory, DATABASE_FILE_NAME));
  const lostWrites = writes.filter((write) => {
    if (write.kind === 'photo') {
      const key = { ownerType: 'Expense', ownerId: write.expenseId, photoId: write.id } as const;
      return findPhotoContent(database, key)?.sha256 !== write.sha256;
    }
    return write.kind === 'punch'
      ? !findPunchSummary(database, write.id)
      : !findExpense(database, write.id);
  });
  database.close();
  const { findings } = await verifyDataDirectory(dataDirectory);
  return [
    ...lostWrites.map(({ kind, id }) => `The acknowledged ${kind} ${id} is lost.`),
    ...findings.map((finding) => JSON.stringify(finding)),
  ];
}

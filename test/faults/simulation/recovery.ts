import { setImmediate as flushMicrotasks } from 'node:timers/promises';
import { registerDevice, signInUser } from './actions/access';
import { resendRejectedItems } from './actions/sync';
import { deliverRequest } from './faults/requests';
import type { Operation } from './operation';
import { OPERATIONS } from './operations';
import { killApp } from './phone';
import type { World } from './world';

const MAX_REQUESTS_PER_SYNC = 2000;
/** A run that was in progress can fail, and a phone must pull what the others have pushed. */
const SYNC_ROUND_COUNT = 2;

async function runOnEveryPhone(world: World, operation: Operation): Promise<void> {
  for (const phone of world.phones) {
    if (operation.isEnabled?.(phone, world) ?? true) await operation.run(phone, world);
    await flushMicrotasks();
  }
}

async function syncEveryPhone(world: World): Promise<void> {
  for (let round = 0; round < SYNC_ROUND_COUNT; round += 1) {
    for (const phone of world.phones) {
      void phone.app.sync.runNow();
      await flushMicrotasks();
      for (let requestCount = 0; phone.requests.length > 0; requestCount += 1) {
        if (requestCount === MAX_REQUESTS_PER_SYNC)
          throw new Error(`A sync did not end within ${MAX_REQUESTS_PER_SYNC} requests`);
        await deliverRequest.run(phone, world);
        await flushMicrotasks();
      }
    }
  }
}

/** Ends every fault and lets the phones sync. No user signs in, so the queues of signed-out users need a hand-over. */
export async function recoverFromFaults(world: World): Promise<void> {
  // Only what is in storage may count.
  for (const { app } of world.phones) killApp(app);
  for (const operation of OPERATIONS.filter(({ isRecovery }) => isRecovery))
    await runOnEveryPhone(world, operation);
  await runOnEveryPhone(world, resendRejectedItems);
  await syncEveryPhone(world);
}

export async function signInOnEveryPhone(world: World): Promise<void> {
  for (const operation of [registerDevice, signInUser]) {
    await runOnEveryPhone(world, operation);
    await syncEveryPhone(world);
  }
}

import { createHash } from 'node:crypto';
import { setImmediate as flushMicrotasks } from 'node:timers/promises';
import { inspect } from 'node:util';
import { SECOND_MS } from '@crewstamp/core';
import { checkCorrectionRequests } from './checks/correctionRequests';
import { checkExpenses } from './checks/expenses';
import { checkMileage } from './checks/mileage';
import { checkMinutes } from './checks/minutes';
import { checkPunches } from './checks/punches';
import { checkSignOffs } from './checks/signOffs';
import { countConfirmedItems } from './ledger';
import { OPERATIONS } from './operations';
import type { PhoneEnvironment } from './phone';
import { recoverFromFaults, signInOnEveryPhone } from './recovery';
import { createWorld, type World } from './world';

const MAX_STEP_DURATION_MS = 10 * SECOND_MS;
const DELIVERY_CHECKS = [
  checkPunches,
  checkCorrectionRequests,
  checkExpenses,
  checkMileage,
  checkSignOffs,
];

export interface SimulationOptions extends Pick<PhoneEnvironment, 'modifyPlatform'> {
  seed: number;
  operationCount: number;
}

export interface SimulationResult {
  seed: number;
  violations: string[];
  operationCounts: Record<string, number>;
  confirmedCounts: Record<string, number>;
  /** A hash of every step and its time. Equal for two runs of one seed. */
  traceHash: string;
}

/** Runs one operation on one phone, and returns its name. */
async function runStep(world: World): Promise<string> {
  world.advanceTime(world.random.getInteger(1, MAX_STEP_DURATION_MS));
  // A phone does no real I/O, so this runs it until it waits for a request, a timer or its storage.
  await flushMicrotasks();
  const phone = world.random.pickItem(world.phones);
  const operation = world.random.pickWeighted(
    OPERATIONS.filter(({ isEnabled }) => isEnabled?.(phone, world) ?? true),
  );
  await operation.run(phone, world);
  await flushMicrotasks();
  return operation.name;
}

export async function runSimulation({
  seed,
  operationCount,
  modifyPlatform,
}: SimulationOptions): Promise<SimulationResult> {
  const world = await createWorld(seed, modifyPlatform);
  const { violations } = world;
  const operationCounts: Record<string, number> = {};
  const trace = createHash('sha256');
  try {
    for (let index = 0; index < operationCount; index += 1) {
      const name = await runStep(world);
      operationCounts[name] = (operationCounts[name] ?? 0) + 1;
      trace.update(`${name} ${world.serverClock.getTime()}`);
    }
    await recoverFromFaults(world);
    violations.push(...DELIVERY_CHECKS.flatMap((check) => check(world)));
    await signInOnEveryPhone(world);
    violations.push(...checkMinutes(world));
  } catch (error) {
    violations.push(inspect(error));
  } finally {
    await world.close();
  }
  return {
    seed,
    violations,
    operationCounts,
    confirmedCounts: countConfirmedItems(world.ledger),
    traceHash: trace.digest('hex'),
  };
}

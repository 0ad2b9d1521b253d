import { fork } from 'node:child_process';
import { once } from 'node:events';
import { printCount, type FaultSuite } from '../suite';
import type { SimulationOptions, SimulationResult } from './simulate';

/** Fixed, so that a seed always stands for the same run. */
const OPERATIONS_PER_SEED = 5000;

const OPERATION_DEFINITION = `An operation is one step of the simulation: a worker's or the office's action, a fault or its
end, or the outcome of one HTTP request. Set-up, the final sync and the checks are not counted.`;

/** Runs `runs` one after the other in a child process, because a simulation replaces the timers. */
async function runInWorker(runs: SimulationOptions[]): Promise<SimulationResult[]> {
  const results: SimulationResult[] = [];
  const worker = fork(new URL('worker.ts', import.meta.url), {
    env: { ...process.env, NODE_ENV: 'production' },
    // Replies are short-lived garbage, which a larger young generation collects faster.
    execArgv: [...process.execArgv, '--max-semi-space-size=64'],
  });
  worker.on('message', (result: SimulationResult) => {
    results.push(result);
    process.stdout.write(result.violations.length === 0 ? '.' : 'F');
  });
  worker.send(runs);
  const [exitCode] = await once(worker, 'close');
  const unfinishedRun = runs[results.length];
  if (unfinishedRun)
    throw new Error(`A worker exited with code ${exitCode} during seed ${unfinishedRun.seed}`);
  return results;
}

function printCounts(title: string, countsPerRun: Record<string, number>[]): void {
  const totals = new Map<string, number>();
  for (const [name, count] of countsPerRun.flatMap((counts) => Object.entries(counts)))
    totals.set(name, (totals.get(name) ?? 0) + count);
  const sum = [...totals.values()].reduce((left, right) => left + right, 0);
  console.log(`\n${sum.toLocaleString('en')} ${title}`);
  for (const [name, count] of [...totals].sort()) printCount(count, name);
}

function describeFailure({ seed, violations }: SimulationResult): string {
  const command = `npm run faults -- --suite simulation --seed ${seed} --operations ${OPERATIONS_PER_SEED}`;
  return [`Seed ${seed} failed. To reproduce: ${command}`, ...violations].join('\n  ');
}

export const simulationSuite: FaultSuite = {
  name: 'simulation',
  async run({ seed, operationCount, workerCount }) {
    const runs = Array.from(
      { length: Math.ceil(operationCount / OPERATIONS_PER_SEED) },
      (_value, index) => ({ seed: seed + index, operationCount: OPERATIONS_PER_SEED }),
    );
    const runsPerWorker = Array.from(
      { length: Math.min(workerCount, runs.length) },
      (_value, workerIndex) => runs.filter((_run, index) => index % workerCount === workerIndex),
    );

    console.log(`${OPERATION_DEFINITION}\nSeeds ${seed} to ${seed + runs.length - 1}`);
    const results = (await Promise.all(runsPerWorker.map(runInWorker))).flat();
    printCounts(
      'operations',
      results.map((result) => result.operationCounts),
    );
    printCounts(
      'confirmed items checked',
      results.map((result) => result.confirmedCounts),
    );
    return results.filter(({ violations }) => violations.length > 0).map(describeFailure);
  },
};

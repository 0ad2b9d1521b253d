import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { killsSuite } from './server/kills';
import { outageSuites } from './server/outages';
import { storageSuites } from './server/storage';
import { simulationSuite } from './simulation/suite';
import type { FaultSuite, SuiteOptions } from './suite';

const SUITES: FaultSuite[] = [simulationSuite, killsSuite, ...storageSuites, ...outageSuites];

const { values } = parseArgs({
  options: {
    suite: { type: 'string' },
    seed: { type: 'string', default: '1' },
    operations: { type: 'string', default: '1000000' },
    kills: { type: 'string', default: '200' },
    workers: { type: 'string', default: String(availableParallelism()) },
  },
});

function readInteger(name: 'seed' | 'operations' | 'kills' | 'workers'): number {
  if (/^[1-9]\d*$/.test(values[name])) return Number(values[name]);
  throw new RangeError(`--${name} must be a positive integer; got "${values[name]}"`);
}

const options: SuiteOptions = {
  seed: readInteger('seed'),
  operationCount: readInteger('operations'),
  killCount: readInteger('kills'),
  workerCount: readInteger('workers'),
};
const suites = SUITES.filter(({ name }) => values.suite === undefined || name === values.suite);
if (suites.length === 0)
  throw new RangeError(`--suite must be one of: ${SUITES.map(({ name }) => name).join(', ')}`);

for (const suite of suites) {
  const failures = await suite.run(options);
  for (const failure of failures) console.error(`\n${failure}`);
  console.log(`\n${suite.name}: ${failures.length === 0 ? 'passed' : `${failures.length} failed`}`);
  if (failures.length > 0) process.exitCode = 1;
}

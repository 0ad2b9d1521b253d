import { deriveInteger } from '../../../dev/seeding/random';
import type { FaultSuite } from '../suite';
import { runScenario, WRITES_PER_PHASE } from './scenario';

export const killsSuite: FaultSuite = {
  name: 'kills',
  run: ({ seed, killCount }) =>
    runScenario(async ({ server, load }) => {
      for (let index = 0; index < killCount; index += 1) {
        await load.waitForWrites(deriveInteger(`${seed}:${index}`, 1, WRITES_PER_PHASE));
        await server.stop('SIGKILL');
        await server.start();
        process.stdout.write('.');
      }
      console.log(`\n${killCount} kills with SIGKILL`);
    }),
};

import { once } from 'node:events';
import { runSimulation, type SimulationOptions } from './simulate';

const [runs] = (await once(process, 'message')) as [SimulationOptions[]];
for (const options of runs) process.send!(await runSimulation(options));

import type { Operation } from '../operation';
import { killApp, startApp } from '../phone';

export const killFaults: Operation[] = [
  {
    name: 'phone: kill the app',
    weight: 1,
    isEnabled: ({ app }) => !app.isKilled,
    run: ({ app }) => killApp(app),
  },
  {
    name: 'phone: kill the app between two writes',
    weight: 4,
    isEnabled: ({ app, writesUntilKill }) => !app.isKilled && writesUntilKill === Infinity,
    run(phone, { random }) {
      phone.writesUntilKill = random.getInteger(0, 8);
    },
  },
  {
    name: 'phone: restart the app',
    weight: 150,
    isRecovery: true,
    isEnabled: ({ app }) => app.isKilled,
    run(phone, world) {
      phone.app = startApp(phone, world);
    },
  },
];

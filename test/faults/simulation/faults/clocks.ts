import { DAY_MS, HOUR_MS, MINUTE_MS } from '@crewstamp/core';
import type { Operation } from '../operation';

export const clockFaults: Operation[] = [
  {
    name: 'phone: move the clock',
    weight: 0.7,
    run({ clock }, { random, serverClock }) {
      const maxOffsetMs = random.pickItem([3 * MINUTE_MS, 3 * HOUR_MS, 40 * DAY_MS]);
      clock.setTime(serverClock.getInstant(random.getInteger(-maxOffsetMs, maxOffsetMs)));
    },
  },
  {
    name: 'phone: correct the clock',
    weight: 4,
    isRecovery: true,
    isEnabled: ({ clock }, { serverClock }) => clock.getTime() !== serverClock.getTime(),
    run: ({ clock }, { serverClock }) => clock.setTime(serverClock.getInstant()),
  },
  {
    name: 'time: advance by hours',
    weight: 1,
    run: (_phone, world) => world.advanceTime(world.random.getInteger(HOUR_MS, 18 * HOUR_MS)),
  },
  {
    name: 'time: expire every token',
    weight: 0.03,
    run: (_phone, world) => world.advanceTime(31 * DAY_MS),
  },
];

import type { Operation } from '../operation';

export const storageFaults: Operation[] = [
  {
    name: 'phone: fill the storage',
    weight: 1,
    isEnabled: ({ storage }) => !storage.isFull,
    run({ storage }) {
      storage.isFull = true;
    },
  },
  {
    name: 'phone: free the storage',
    weight: 10,
    isRecovery: true,
    isEnabled: ({ storage }) => storage.isFull,
    run({ storage }) {
      storage.isFull = false;
    },
  },
  {
    name: 'phone: stall storage writes',
    weight: 2,
    isEnabled: ({ stalledWrites }) => stalledWrites === null,
    run(phone) {
      phone.stalledWrites = [];
    },
  },
  {
    name: 'phone: resume storage writes',
    weight: 25,
    isRecovery: true,
    isEnabled: ({ stalledWrites }) => stalledWrites !== null,
    run(phone) {
      for (const resumeWrite of phone.stalledWrites!) resumeWrite();
      phone.stalledWrites = null;
    },
  },
];

import type { Operation } from '../operation';

export const connectivityFaults: Operation[] = [
  {
    name: 'phone: go offline',
    weight: 1.5,
    isEnabled: ({ isOnline }) => isOnline,
    run(phone) {
      phone.isOnline = false;
      phone.app.platform.network.goOffline();
    },
  },
  {
    name: 'phone: go online',
    weight: 3,
    isRecovery: true,
    isEnabled: ({ isOnline }) => !isOnline,
    run(phone) {
      phone.isOnline = true;
      phone.app.platform.network.goOnline();
    },
  },
];

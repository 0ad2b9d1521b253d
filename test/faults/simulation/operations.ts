import { accessActions } from './actions/access';
import { correctionRequestActions } from './actions/correctionRequests';
import { crewActions } from './actions/crews';
import { expenseActions } from './actions/expenses';
import { mileageActions } from './actions/mileage';
import { noteActions } from './actions/notes';
import { punchActions } from './actions/punches';
import { signOffActions } from './actions/signOffs';
import { syncActions } from './actions/sync';
import { clockFaults } from './faults/clocks';
import { connectivityFaults } from './faults/connectivity';
import { killFaults } from './faults/kills';
import { requestFaults } from './faults/requests';
import { revocationFaults } from './faults/revocations';
import { storageFaults } from './faults/storage';
import type { Operation } from './operation';

export const OPERATIONS: Operation[] = [
  ...accessActions,
  ...punchActions,
  ...crewActions,
  ...noteActions,
  ...correctionRequestActions,
  ...expenseActions,
  ...mileageActions,
  ...signOffActions,
  ...syncActions,
  ...requestFaults,
  ...connectivityFaults,
  ...killFaults,
  ...storageFaults,
  ...clockFaults,
  ...revocationFaults,
];

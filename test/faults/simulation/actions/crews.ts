import { isLedByAssignee, type WorkOrder } from '@crewstamp/core';
import { CREW_ACTIONS, punchCrew } from '../../../../frontend/services/time/crewActions';
import { getPunchKey } from '../ledger';
import { defineUserAction, type Operation } from '../operation';
import { getRecords, type Phone } from '../phone';
import { createPositionProof, hasSites } from './punches';

function findLedOrder(phone: Phone): WorkOrder | undefined {
  return Object.values(getRecords(phone).workOrders).find(isLedByAssignee);
}

export const crewActions: Operation[] = CREW_ACTIONS.map((action) =>
  defineUserAction({
    name: `crew ${action}`,
    weight: 8,
    isEnabled: (phone) => hasSites(phone) && findLedOrder(phone) !== undefined,
    async run(phone, world) {
      const { app } = phone;
      const { userId } = getRecords(phone);
      const absentPerson = world.random.pickItem(world.people);
      const outcome = await punchCrew(app, {
        action,
        workOrderId: findLedOrder(phone)!.id,
        memberIds: world.people.filter((person) => person !== absentPerson).map(({ id }) => id),
        proof: action === 'In' || action === 'Out' ? createPositionProof(phone, world) : undefined,
      });
      if (outcome.result !== 'Recorded' || app.isKilled) return;
      for (const punch of outcome.crew!.punches)
        world.ledger.punchKeysById.set(punch.id, getPunchKey(punch.memberId ?? userId, punch));
    },
  }),
);

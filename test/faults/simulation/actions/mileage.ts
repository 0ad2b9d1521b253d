import { createMileageDraft } from '../../../../frontend/services/expenses/expenseOptions';
import { EMPTY_TRIP } from '../../../../frontend/services/expenses/mileage';
import { submitExpense } from '../../../../frontend/services/expenses/submission';
import { defineUserAction, type Operation } from '../operation';
import { getRecords } from '../phone';

export const mileageActions: Operation[] = [
  defineUserAction({
    name: 'claim mileage',
    weight: 3,
    async run(phone, { ledger, random, sites }) {
      const { app } = phone;
      const { userId } = getRecords(phone);
      const distanceKm = random.getInteger(1, 500);
      const note = random.getBytes(8).toString('hex');
      const { id, fields } = createMileageDraft(app);
      const trip = { ...EMPTY_TRIP, distanceText: String(distanceKm) };
      const errors = await submitExpense(app, {
        id,
        fields: { ...fields, clientId: sites[0]!.clientId, note, trip },
      });
      // The world's rate is 72.5 cents per kilometre.
      if (Object.keys(errors).length === 0 && !app.isKilled)
        ledger.mileageClaims.push({ userId, note, amountMinor: Math.round(distanceKm * 72.5) });
    },
  }),
];

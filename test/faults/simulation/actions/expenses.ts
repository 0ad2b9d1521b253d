import { formatDecimalAmount, isExpenseEditable, MAX_PHOTOS_PER_EXPENSE } from '@crewstamp/core';
import { deleteExpenseDraft } from '../../../../frontend/services/expenses/drafts';
import { createExpenseDraft } from '../../../../frontend/services/expenses/expenseOptions';
import {
  selectExpenses,
  type ExpenseView,
} from '../../../../frontend/services/expenses/expenseViews';
import {
  addReceiptPhoto,
  removeReceiptPhoto,
} from '../../../../frontend/services/expenses/receiptPhotos';
import { submitExpense } from '../../../../frontend/services/expenses/submission';
import { defineUserAction, type Operation } from '../operation';
import { getRecords, type Phone } from '../phone';
import { createPhotoUri, hashLocalPhotos } from '../photos';
import type { World } from '../world';

interface ExpenseAction extends Pick<Operation, 'name' | 'weight'> {
  appliesTo(expense: ExpenseView): boolean;
  run(expense: ExpenseView, phone: Phone, world: World): Promise<unknown>;
}

/** Defines an action on one of the user's expenses. */
function defineExpenseAction({ appliesTo, run, ...operation }: ExpenseAction): Operation {
  const listCandidates = (phone: Phone): ExpenseView[] =>
    selectExpenses(getRecords(phone)).filter(
      (expense) => !expense.fields.trip && appliesTo(expense),
    );
  return defineUserAction({
    ...operation,
    isEnabled: (phone) => listCandidates(phone).length > 0,
    async run(phone, world) {
      await run(world.random.pickItem(listCandidates(phone)), phone, world);
    },
  });
}

export const expenseActions: Operation[] = [
  defineUserAction({
    name: 'photograph a new receipt',
    weight: 5,
    async run({ app }, world) {
      const { random, sites } = world;
      const draft = createExpenseDraft(app);
      const fields = {
        ...draft.fields,
        amountText: formatDecimalAmount(random.getInteger(1, 9_999_999), 'EUR'),
        currency: 'EUR',
        clientId: sites[0]!.clientId,
        supplier: random.getBytes(8).toString('hex'),
      };
      await addReceiptPhoto(app, { ...draft, fields }, createPhotoUri(world));
    },
  }),
  defineExpenseAction({
    name: 'add a photo',
    weight: 3,
    appliesTo: ({ status, photos }) => status === 'Draft' && photos.length < MAX_PHOTOS_PER_EXPENSE,
    run: (expense, { app }, world) => addReceiptPhoto(app, expense, createPhotoUri(world)),
  }),
  defineExpenseAction({
    name: 'remove a photo',
    weight: 2,
    appliesTo: ({ status, photos }) => status === 'Draft' && photos.length > 1,
    run: (expense, { app }) => removeReceiptPhoto(app, expense, expense.photos[0]!),
  }),
  defineExpenseAction({
    name: 'delete a draft',
    weight: 1,
    appliesTo: ({ status }) => status === 'Draft',
    run: ({ id }, { app }) => deleteExpenseDraft(app, id),
  }),
  defineExpenseAction({
    name: 'submit an expense',
    weight: 12,
    appliesTo: ({ status }) => isExpenseEditable(status),
    async run(expense, phone, { ledger }) {
      const { app } = phone;
      const { userId } = getRecords(phone);
      const { supplier, amountText } = expense.fields;
      const photoHashes = hashLocalPhotos(phone, expense.photos);
      const errors = await submitExpense(app, expense);
      if (Object.keys(errors).length === 0 && !app.isKilled)
        ledger.expensesById.set(expense.id, { userId, supplier, amountText, photoHashes });
    },
  }),
];

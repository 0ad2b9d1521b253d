import { isCurrencyCode, parseAmount } from '@crewstamp/core';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { useMileageFormat } from '../../../hooks/useMileageFormat';
import { useRejectionText } from '../../../hooks/worker/sync/useRejectionText';
import type { ExpenseView } from '../../../services/expenses/expenseViews';
import type { ExpenseFields } from '../../../services/store/records';

export function useExpenseName({ fields, submitted }: ExpenseView): string {
  const { t } = useTranslation('expenses');
  const { formatExpenseName } = useMileageFormat();
  return (
    formatExpenseName({ supplier: fields.supplier.trim(), mileage: submitted?.mileage }) ||
    t(`categories.${fields.category}`)
  );
}

/** Returns an empty string while a draft has no valid amount. */
export function useAmountText({ amountText, currency }: ExpenseFields): string {
  const { formatMoney } = useFormat();
  if (!isCurrencyCode(currency)) return '';
  const amount = parseAmount(amountText, currency);
  return 'error' in amount ? '' : formatMoney(amount.amountMinor, currency);
}

/** Returns why the office or the server rejected the expense, or null when neither did. */
export function useRejectReason({ rejection, rejectReason }: ExpenseView): string | null {
  const describeRejection = useRejectionText();
  return rejection ? describeRejection(rejection) : rejectReason;
}

import type { OfficeExpense } from '@crewstamp/core/office';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DetailRow, DetailRows } from '../../../components/layouts/DetailRow';
import { Row } from '../../../components/layouts/Row';
import { PhotoButton } from '../../../components/photos/PhotoButton';
import { SPACING } from '../../../constants/theme';
import { useOfficeReceiptPhoto } from '../../../hooks/office/expenses';
import { useOfficeSession } from '../../../hooks/office/session';
import { useBreakpoint } from '../../../hooks/useBreakpoint';
import { useFormat } from '../../../hooks/useFormat';
import { useMileageFormat } from '../../../hooks/useMileageFormat';
import { ExpenseWarningNotices } from './ExpenseWarningNotices';

const RECEIPT_WIDTH = 208;

interface ReceiptProps {
  expenseId: string;
  photoId: string;
  index: number;
}

function Receipt({ expenseId, photoId, index }: ReceiptProps): ReactElement {
  const { t } = useTranslation('expenses');
  return (
    <PhotoButton
      title={t('photos.title', { number: index + 1 })}
      image={useOfficeReceiptPhoto(expenseId, photoId)}
      resizeMode="contain"
      failureMessage={t('photos.unavailable')}
      style={index === 0 ? styles.firstReceipt : styles.otherReceipt}
    />
  );
}

function useMileageDetails({
  mileage,
  currency,
}: OfficeExpense): { label: string; value: string }[] {
  const { t } = useTranslation(['officeExpenses', 'expenses']);
  const { formatRate, formatOdometer } = useMileageFormat();
  if (!mileage) return [];
  return [
    {
      label: t('rates.rate'),
      value: formatRate({ rate: mileage.rate, unit: mileage.rateUnit, currency }),
    },
    {
      label: t('expenses:mileage.methods.Odometer'),
      value: formatOdometer(mileage),
    },
  ];
}

/** The receipt photos beside the fields and warnings of `expense`. */
export function ExpenseEvidence({ expense }: { expense: OfficeExpense }): ReactElement {
  const { t } = useTranslation(['expenses', 'officeExpenses']);
  const { formatCalendarDate, formatDateTime } = useFormat();
  const { timeZone } = useOfficeSession().company;
  const isWide = useBreakpoint('wide');
  const photoIds = expense.photoIds.filter((id) => !expense.missingPhotoIds.includes(id));
  const mileageDetails = useMileageDetails(expense);
  const details = [
    { label: t('fields.date'), value: formatCalendarDate(expense.date) },
    { label: t('fields.category'), value: t(`categories.${expense.category}`) },
    ...mileageDetails,
    { label: t('fields.kind'), value: t(`kinds.${expense.kind}`) },
    {
      label: t('officeExpenses:paidBy'),
      value: expense.paidBy === 'Company' ? t('payers.Company') : expense.userName,
    },
    { label: t('officeExpenses:received'), value: formatDateTime(expense.receivedAt, timeZone) },
  ];
  const longDetails = [
    { label: t('fields.client'), value: expense.clientName },
    { label: t('officeExpenses:workOrder'), value: expense.workOrderTitle },
    { label: t('officeExpenses:note'), value: expense.note },
  ];

  return (
    <Row style={[styles.layout, !isWide && styles.centered]}>
      {photoIds.length > 0 && (
        <Row style={styles.receipts}>
          {photoIds.map((photoId, index) => (
            <Receipt key={photoId} expenseId={expense.id} photoId={photoId} index={index} />
          ))}
        </Row>
      )}
      <View style={styles.fields}>
        <Row style={styles.layout}>
          {details.map(({ label, value }) =>
            value ? (
              <View key={label} style={isWide ? styles.wideDetail : styles.narrowDetail}>
                <DetailRow label={label} value={value} />
              </View>
            ) : null,
          )}
        </Row>
        <DetailRows details={longDetails} />
        <ExpenseWarningNotices expense={expense} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  layout: { alignItems: 'flex-start', gap: SPACING.lg },
  centered: { justifyContent: 'center' },
  receipts: { width: RECEIPT_WIDTH, gap: SPACING.sm },
  firstReceipt: { width: RECEIPT_WIDTH, aspectRatio: 3 / 4 },
  otherReceipt: { width: (RECEIPT_WIDTH - SPACING.sm) / 2, aspectRatio: 1 },
  fields: { flexGrow: 1, flexShrink: 1, flexBasis: 220, gap: SPACING.md },
  wideDetail: { width: 176 },
  // A long value takes a line of its own instead of wrapping.
  narrowDetail: { minWidth: '46%', maxWidth: '100%' },
});

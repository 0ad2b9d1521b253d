import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { ExpenseStatusChip } from '../../../components/expenses/ExpenseStatusChip';
import { IconDisc } from '../../../components/icons/IconDisc';
import { Card } from '../../../components/layouts/Card';
import { MutedText } from '../../../components/layouts/MutedText';
import { Row } from '../../../components/layouts/Row';
import { Photo } from '../../../components/photos/Photo';
import { SPACING } from '../../../constants/theme';
import { useFormat } from '../../../hooks/useFormat';
import { usePhotoImage } from '../../../hooks/worker/photos';
import type { ExpenseView } from '../../../services/expenses/expenseViews';
import type { LocalPhoto } from '../../../services/store/records';
import type { WorkerNavigation } from '../routes';
import { SyncStateChip } from '../sync/SyncStateChip';
import { CATEGORY_ICONS } from './categoryIcons';
import { useAmountText, useExpenseName, useRejectReason } from './expenseText';

function Thumbnail({ expenseId, photo }: { expenseId: string; photo: LocalPhoto }): ReactElement {
  return <Photo image={usePhotoImage(`/expenses/${expenseId}`, photo)} style={styles.thumbnail} />;
}

export function ExpenseRow({ expense }: { expense: ExpenseView }): ReactElement {
  const { formatCalendarDate } = useFormat();
  const navigation = useNavigation<WorkerNavigation>();
  const { id, fields, photos } = expense;
  const name = useExpenseName(expense);
  const amountText = useAmountText(fields);
  const rejectReason = useRejectReason(expense);

  return (
    <Card
      style={styles.card}
      onPress={() => navigation.navigate(fields.trip ? 'Mileage' : 'Expense', { expenseId: id })}
    >
      {photos[0] ? (
        <Thumbnail expenseId={id} photo={photos[0]} />
      ) : (
        <View style={styles.thumbnail}>
          <IconDisc icon={CATEGORY_ICONS[fields.category]} tone="neutral" />
        </View>
      )}
      <View style={styles.body}>
        <Row style={styles.line}>
          <Text variant="titleMedium" numberOfLines={2} style={styles.supplier}>
            {name}
          </Text>
          <Text variant="titleMedium">{amountText}</Text>
        </Row>
        <Row style={styles.line}>
          <MutedText style={styles.date}>
            {fields.date && formatCalendarDate(fields.date)}
          </MutedText>
          <ExpenseStatusChip status={expense.status} />
          {expense.isPending && <SyncStateChip syncState="Pending" />}
        </Row>
        {rejectReason ? <MutedText numberOfLines={2}>{rejectReason}</MutedText> : null}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: SPACING.md },
  thumbnail: { width: 52, height: 64, alignItems: 'center', justifyContent: 'center' },
  body: { flex: 1, gap: SPACING.xs },
  // The amount and the status stay at the right when a line wraps.
  line: { justifyContent: 'flex-end', gap: SPACING.xs },
  supplier: { flexGrow: 1, flexShrink: 1, flexBasis: 96, marginRight: SPACING.xs },
  date: { flexGrow: 1 },
});

import { useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { ButtonRow } from '../../../components/buttons/ButtonRow';
import { Screen } from '../../../components/layouts/Screen';
import { SPACING } from '../../../constants/theme';
import { useBreakpoint } from '../../../hooks/useBreakpoint';
import { useExpenses, usePickedPhotoRecovery } from '../../../hooks/worker/expenses';
import type { WorkerNavigation } from '../routes';
import { SyncedListEmptyState } from '../sync/SyncedListEmptyState';
import { ExpenseRow } from './ExpenseRow';

export function ExpensesScreen(): ReactElement {
  const { t } = useTranslation('expenses');
  const navigation = useNavigation<WorkerNavigation>();
  const expenses = useExpenses();
  const hasRoomForIcon = useBreakpoint('regular');
  const openEditor = useCallback(
    (expenseId?: string) => navigation.navigate('Expense', { expenseId }),
    [navigation],
  );
  usePickedPhotoRecovery(openEditor);

  return (
    <Screen
      isScrollable={false}
      footer={
        <ButtonRow isAlwaysFilled>
          <Button
            mode="outlined"
            label={t('mileage.claim')}
            onPress={() => navigation.navigate('Mileage', {})}
          />
          <Button
            icon={hasRoomForIcon ? 'plus' : undefined}
            label={t('new')}
            onPress={openEditor}
          />
        </ButtonRow>
      }
    >
      <FlatList
        data={expenses}
        // Each mounted row holds a decoded photo.
        windowSize={5}
        renderItem={({ item }) => <ExpenseRow expense={item} />}
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <SyncedListEmptyState
            icon="receipt-text-outline"
            title={t('empty')}
            message={t('emptyHint')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: SPACING.sm, padding: SPACING.lg },
});

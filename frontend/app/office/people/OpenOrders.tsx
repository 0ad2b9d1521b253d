import type { Assignee, Person } from '@crewstamp/core/office';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { ButtonRow } from '../../../components/buttons/ButtonRow';
import { Checkbox } from '../../../components/forms/Checkbox';
import { MutedText } from '../../../components/layouts/MutedText';
import { Notice } from '../../../components/feedback/Notice';
import { RecordField } from '../../../components/office/form/RecordField';
import { QueryView } from '../../../components/office/QueryView';
import {
  ASSIGNEE_OPTIONS,
  useReassignOrders,
  useWorkOrders,
} from '../../../hooks/office/workOrders/schedule';
import { useOfficeSession } from '../../../hooks/office/session';
import { useDescribeError } from '../../../hooks/office/api/useDescribeError';
import { useFormat } from '../../../hooks/useFormat';

/** Lists a person's open work orders, and gives the selected ones to someone else. */
export function OpenOrders({ person }: { person: Person }): ReactElement {
  const { t } = useTranslation('people');
  const { formatDateTime } = useFormat();
  const { company } = useOfficeSession();
  const describeError = useDescribeError({ InvalidInput: t('orders.refused') });
  const openOrders = useWorkOrders({ assigneeId: person.id, open: true, order: 'asc' });
  const reassignment = useReassignOrders();
  const [assigneeId, setAssigneeId] = useState<string | null>(null);
  const [selection, setSelection] = useState<Record<string, boolean>>({});
  const isSelected = (id: string): boolean => selection[id] ?? true;
  const assigneeSource = {
    ...ASSIGNEE_OPTIONS,
    isOffered: ({ id }: Assignee) => id !== person.id,
  };

  function reassignOrders(ids: string[]): void {
    if (assigneeId) reassignment.mutate({ ids, assigneeId }, { onSuccess: () => setSelection({}) });
  }

  return (
    <QueryView query={openOrders}>
      {({ items, nextCursor }) => {
        if (items.length === 0)
          return <Notice tone="working" message={t('orders.none', { name: person.displayName })} />;
        const selectedIds = items.map(({ id }) => id).filter(isSelected);
        return (
          <>
            <Notice tone="attention" message={t('orders.message')} />
            <View>
              {items.map(({ id, title, startAt }) => (
                <Checkbox
                  key={id}
                  label={title}
                  hint={formatDateTime(startAt, company.timeZone)}
                  value={isSelected(id)}
                  onChange={(value) => setSelection({ ...selection, [id]: value })}
                />
              ))}
            </View>
            {nextCursor ? <MutedText>{t('orders.more')}</MutedText> : null}
            <RecordField
              label={t('orders.assignee')}
              source={assigneeSource}
              value={assigneeId}
              onChange={setAssigneeId}
            />
            <ButtonRow>
              <Button
                mode="tonal"
                label={t('orders.reassign', { count: selectedIds.length })}
                isDisabled={!assigneeId || selectedIds.length === 0}
                isLoading={reassignment.isPending}
                onPress={() => reassignOrders(selectedIds)}
              />
            </ButtonRow>
            {reassignment.error && (
              <Notice tone="error" message={describeError(reassignment.error)} />
            )}
          </>
        );
      }}
    </QueryView>
  );
}

import { EXPENSE_KINDS, EXPENSE_PAYERS } from '@crewstamp/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '../../../components/forms/ChoiceChips';
import { PickerField } from '../../../components/forms/PickerField';
import { RadioCards } from '../../../components/forms/RadioCards';
import { TextField } from '../../../components/forms/TextField';
import { FieldColumns } from '../../../components/layouts/FieldColumns';
import { Fieldset } from '../../../components/layouts/Fieldset';
import { useFormat } from '../../../hooks/useFormat';
import { useWorkOrderTitle } from '../../../hooks/worker/time/clock';
import { useOfferedJobs } from '../../../hooks/worker/expenses';
import type { ExpenseEditor } from '../../../hooks/worker/useExpenseEditor';
import { useClientName } from '../../../hooks/worker/workOrders';

/** The error keys that `JobFields` displays. */
export const JOB_FIELD_NAMES = ['clientId', 'paidBy', 'note'];

export function JobFields({ editor }: { editor: ExpenseEditor }): ReactElement {
  const { t } = useTranslation(['expenses', 'workOrders']);
  const { formatDateTime } = useFormat();
  const { clients, workOrders } = useOfferedJobs();
  const { fields, errors, changeFields } = editor;
  const clientName = useClientName(fields.clientId);
  const workOrderTitle = useWorkOrderTitle(fields.workOrderId);

  function selectClient(clientId: string): void {
    if (clientId !== fields.clientId) changeFields({ clientId, workOrderId: null });
  }

  function selectWorkOrder(workOrderId: string): void {
    const order = workOrders.find(({ id }) => id === workOrderId);
    changeFields({ workOrderId, clientId: order?.clientId ?? fields.clientId });
  }

  return (
    <Fieldset legend={t('sections.job')}>
      <FieldColumns>
        <PickerField
          label={t('fields.client')}
          options={clients.map(({ id, name }) => ({ value: id, label: name }))}
          emptyMessage={t('noClients')}
          value={fields.clientId}
          valueLabel={clientName}
          error={errors.clientId}
          onChange={selectClient}
        />
        <PickerField
          label={t('fields.workOrder')}
          options={workOrders
            .filter(({ clientId }) => fields.clientId === null || clientId === fields.clientId)
            .map(({ id, title, startAt }) => ({
              value: id,
              label: title,
              description: formatDateTime(startAt),
            }))}
          emptyMessage={t('workOrders:list.emptyHint')}
          value={fields.workOrderId}
          valueLabel={workOrderTitle}
          onChange={selectWorkOrder}
          onClear={() => changeFields({ workOrderId: null })}
        />
      </FieldColumns>
      <RadioCards
        label={t('fields.kind')}
        options={EXPENSE_KINDS.map((value) => ({
          value,
          label: t(`kinds.${value}`),
          description: t(fields.trip ? `mileage.kindHints.${value}` : `kindHints.${value}`),
        }))}
        value={fields.kind}
        onChange={(kind) => changeFields({ kind })}
      />
      {fields.kind === 'Invoiceable' && !fields.trip && (
        <ChoiceChips
          isAlwaysFilled
          label={t('fields.paidBy')}
          options={EXPENSE_PAYERS.map((value) => ({ value, label: t(`payers.${value}`) }))}
          hint={t('paidByHint')}
          value={fields.paidBy}
          error={errors.paidBy}
          onChange={(paidBy) => changeFields({ paidBy })}
        />
      )}
      <TextField
        multiline
        label={t('fields.note')}
        value={fields.note}
        error={errors.note}
        onChange={(note) => changeFields({ note })}
      />
    </Fieldset>
  );
}

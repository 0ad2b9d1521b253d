import { getPaidMinutes } from '@crewstamp/core/office';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/layouts/Screen';
import { ResourceList } from '../../../components/office/list/ResourceList';
import { useListState } from '../../../hooks/office/listState';
import { usePayrollBatches } from '../../../hooks/office/pay/payroll';
import { useFormat } from '../../../hooks/useFormat';
import type { OfficeScreenProps } from '../shell/section';
import { usePeriodText } from '../timesheets/usePeriodText';

export function BatchesScreen({ navigation }: OfficeScreenProps<'PayrollBatches'>): ReactElement {
  const { t } = useTranslation('payroll');
  const { formatDuration, formatNumber } = useFormat();
  const { formatDates } = usePeriodText();
  const list = useListState();
  return (
    <Screen width="wide">
      <ResourceList
        list={list}
        query={usePayrollBatches(list.queryParams)}
        nameColumn={{
          title: t('rules.payPeriod'),
          flex: 2,
          defaultOrder: 'desc',
          getName: formatDates,
          getDescription: ({ number }) => t('batches.number', { number }),
        }}
        columns={[
          { title: t('format'), renderCell: ({ format }) => t(`files.${format}.name`) },
          {
            title: t('batches.employees'),
            isNumeric: true,
            renderCell: ({ totals }) => formatNumber(totals.personCount),
          },
          {
            title: t('batches.hours'),
            isNumeric: true,
            renderCell: ({ totals }) => formatDuration(getPaidMinutes(totals)),
          },
          {
            title: t('batches.adjustments'),
            isNumeric: true,
            renderCell: ({ adjustmentCount }) => formatNumber(adjustmentCount),
          },
        ]}
        onOpen={({ id }) => navigation.navigate('PayrollBatch', { id })}
        emptyState={{
          icon: 'cash-multiple',
          title: t('batches.empty'),
          message: t('batches.emptyHint'),
        }}
      />
    </Screen>
  );
}

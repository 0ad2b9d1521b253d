import { addCalendarDays } from '@crewstamp/core';
import { PAYROLL_FORMATS } from '@crewstamp/core/office';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { PageHeading } from '../../../components/layouts/PageHeading';
import { Screen } from '../../../components/layouts/Screen';
import { QueryView } from '../../../components/office/QueryView';
import { useCompanyToday } from '../../../hooks/office/dates';
import { parseDate } from '../../../hooks/office/forms/formValues';
import { selectPayPeriod, usePayrollBatches } from '../../../hooks/office/pay/payroll';
import { useOfficeSession } from '../../../hooks/office/session';
import { useFormat } from '../../../hooks/useFormat';
import type { OfficeScreenProps } from '../shell/section';
import { ClosingSteps } from './ClosingSteps';

export function PayrollScreen({ navigation, route }: OfficeScreenProps<'Payroll'>): ReactElement {
  const { t } = useTranslation('payroll');
  const { formatCalendarDate } = useFormat();
  const { payRules } = useOfficeSession().company;
  const today = useCompanyToday();
  const batches = usePayrollBatches({ limit: 1 });
  const openRules = (): void => navigation.navigate('PayRules');

  if (!payRules) {
    return (
      <Screen>
        <EmptyState icon="scale-balance" title={t('noRules.title')} message={t('noRules.message')}>
          <Button label={t('rules.choose')} onPress={openRules} />
        </EmptyState>
      </Screen>
    );
  }

  const heading = (
    <PageHeading
      title={t('heading')}
      subtitle={t('subtitle')}
      actions={
        <>
          <Button mode="tonal" icon="cog-outline" label={t('rules.title')} onPress={openRules} />
          <Button
            mode="tonal"
            icon="history"
            label={t('batches.title')}
            onPress={() => navigation.navigate('PayrollBatches')}
          />
        </>
      }
    />
  );

  return (
    <QueryView query={batches}>
      {({ items: [lastBatch] }) => {
        const firstOpenDate = lastBatch && addCalendarDays(lastBatch.to, 1);
        const period = selectPayPeriod(payRules, {
          date: parseDate(route.params?.date),
          firstOpenDate,
          today,
        });
        const format =
          PAYROLL_FORMATS.find((name) => name === route.params?.format) ??
          lastBatch?.format ??
          'Excel';
        if (period.from <= today)
          return (
            <ClosingSteps
              heading={heading}
              request={{ ...period, format }}
              firstOpenDate={firstOpenDate}
            />
          );
        return (
          <Screen>
            {heading}
            <EmptyState
              icon="check-all"
              tone="working"
              title={t('upToDate.title')}
              message={t('upToDate.message', { date: formatCalendarDate(period.from) })}
            />
          </Screen>
        );
      }}
    </QueryView>
  );
}

import {
  REPORT_GROUPINGS,
  REPORT_KINDS,
  workReportQuerySchema,
  type ReportGrouping,
  type ReportKind,
  type WorkReportQuery,
} from '@crewstamp/core/office';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { ButtonRow } from '../../../components/buttons/ButtonRow';
import { ErrorNotice } from '../../../components/feedback/ErrorNotice';
import { ChoiceChips } from '../../../components/forms/ChoiceChips';
import { DateField } from '../../../components/forms/DateTimeFields';
import { RadioCards } from '../../../components/forms/RadioCards';
import { FieldColumns } from '../../../components/layouts/FieldColumns';
import { Fieldset } from '../../../components/layouts/Fieldset';
import { PageHeading } from '../../../components/layouts/PageHeading';
import { Screen } from '../../../components/layouts/Screen';
import { TaskProgress } from '../../../components/office/TaskProgress';
import { useCompanyToday } from '../../../hooks/office/dates';
import { useCreateProgressId } from '../../../hooks/office/api/progress';
import { useOfficeForm } from '../../../hooks/office/forms/useOfficeForm';
import { useWorkReportRequests } from '../../../hooks/office/billing/workReports';
import { listReportPeriods } from './periods';
import { ReportResult, type ReportResultProps } from './ReportResult';

const KIND_ICONS = { costs: 'cash-multiple', plan: 'calendar-check-outline' } as const;
const FORMATS = [
  { value: 'screen', icon: 'chart-bar' },
  { value: 'xlsx', icon: 'file-excel-outline' },
  { value: 'csv', icon: 'file-delimited-outline' },
] as const;

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation('reports');
  const today = useCompanyToday();
  const periods = listReportPeriods(today);
  const createProgressId = useCreateProgressId();
  const { fetchReport, downloadReport } = useWorkReportRequests();
  const [kind, setKind] = useState<ReportKind>('costs');
  const [format, setFormat] = useState<(typeof FORMATS)[number]['value']>('screen');
  const [periodName, setPeriodName] = useState('thisMonth');
  const [progressId, setProgressId] = useState<string>();
  const [result, setResult] = useState<ReportResultProps>();
  const { getFieldProps, ...form } = useOfficeForm({
    schema: workReportQuerySchema,
    defaultValues: {
      groupBy: 'client' as ReportGrouping,
      from: periods[0]?.from ?? today,
      to: today,
    },
    onSubmit: runReport,
  });
  const fromField = getFieldProps('from');
  const toField = getFieldProps('to');
  const isPeriodUnedited = periods.some(
    ({ name, from, to }) => name === periodName && from === fromField.value && to === toField.value,
  );

  async function runReport(scope: WorkReportQuery): Promise<void> {
    const query = { ...scope, progressId: createProgressId() };
    const title = t(`titles.${kind}.${query.groupBy}`);
    setProgressId(query.progressId);
    if (format === 'screen') setResult({ title, kind, query, report: await fetchReport(query) });
    else await downloadReport({ ...query, kind, format }, title);
  }

  function selectPeriod(name: string): void {
    const period = periods.find((candidate) => candidate.name === name);
    if (!period) return;
    setPeriodName(name);
    fromField.onChange(period.from);
    toField.onChange(period.to);
  }

  return (
    <Screen width="wide">
      <PageHeading title={t('heading')} subtitle={t('subtitle')} />
      <Fieldset legend={t('steps.report')}>
        <RadioCards
          label={t('kind')}
          value={kind}
          onChange={setKind}
          options={REPORT_KINDS.map((value) => ({
            value,
            icon: KIND_ICONS[value],
            label: t(`kinds.${value}.label`),
            description: t(`kinds.${value}.description`),
          }))}
        />
        <ChoiceChips
          {...getFieldProps('groupBy')}
          label={t('groupBy')}
          options={REPORT_GROUPINGS.map((value) => ({ value, label: t(`groups.${value}`) }))}
        />
      </Fieldset>
      <Fieldset legend={t('steps.period')}>
        <ChoiceChips
          label={t('quickChoices')}
          value={isPeriodUnedited ? periodName : null}
          onChange={selectPeriod}
          options={periods.map(({ name }) => ({ value: name, label: t(`periods.${name}`) }))}
        />
        <FieldColumns>
          <DateField {...fromField} label={t('from')} />
          <DateField {...toField} label={t('to')} />
        </FieldColumns>
      </Fieldset>
      <Fieldset legend={t('steps.format')}>
        <RadioCards
          label={t('format')}
          value={format}
          onChange={setFormat}
          options={FORMATS.map(({ value, icon }) => ({
            value,
            icon,
            label: t(`formats.${value}.label`),
            description: t(`formats.${value}.description`),
          }))}
        />
      </Fieldset>
      <ErrorNotice message={form.errorSummary} />
      <ButtonRow>
        <Button
          icon={format === 'screen' ? 'chart-bar' : 'download'}
          label={t(format === 'screen' ? 'show' : 'download')}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      </ButtonRow>
      {form.isSubmitting && progressId ? (
        <TaskProgress label={t('running')} progressId={progressId} />
      ) : null}
      {result && <ReportResult {...result} />}
    </Screen>
  );
}

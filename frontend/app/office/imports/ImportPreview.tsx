import { DATE_ORDERS, type ImportReport } from '@crewstamp/core/office';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RadioCards } from '../../../components/forms/RadioCards';
import { Notice } from '../../../components/feedback/Notice';
import type { ImportOptions } from '../../../hooks/office/integrations/imports';
import { ErrorTable, RowTable } from './previewTables';

interface ImportPreviewProps {
  report: ImportReport;
  options: ImportOptions;
  isDisabled: boolean;
  onChange: (options: ImportOptions) => void;
}

export function findAmbiguousDate(report: ImportReport): string | undefined {
  return report.errors.find(({ code }) => code === 'AmbiguousDate')?.value;
}

export function ImportPreview({
  report,
  options,
  isDisabled,
  onChange,
}: ImportPreviewProps): ReactElement {
  const { t } = useTranslation('imports');
  const ambiguousDate = findAmbiguousDate(report);
  const Table = report.errorCount > 0 ? ErrorTable : RowTable;
  return (
    <>
      {ambiguousDate ? (
        <Notice tone="attention" message={t('dateOrder.reason', { value: ambiguousDate })} />
      ) : null}
      {ambiguousDate || options.dateOrder ? (
        <RadioCards
          label={t('dateOrder.question')}
          value={options.dateOrder ?? null}
          options={DATE_ORDERS.map((value) => ({
            value,
            label: t(`dateOrder.${value}.label`),
            description: t(`dateOrder.${value}.example`),
          }))}
          isDisabled={isDisabled}
          onChange={(dateOrder) => onChange({ ...options, dateOrder })}
        />
      ) : null}
      {!ambiguousDate && <Table report={report} />}
    </>
  );
}

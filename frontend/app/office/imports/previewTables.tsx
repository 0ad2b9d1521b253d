import type { ImportPreviewRow, ImportReport } from '@crewstamp/core/office';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MutedText } from '../../../components/layouts/MutedText';
import { Notice } from '../../../components/feedback/Notice';
import { StatusChip } from '../../../components/feedback/StatusChip';
import { ItemList } from '../../../components/office/list/ItemList';
import { useFormat } from '../../../hooks/useFormat';
import { useFormatTimeWindow } from '../schedule/orderDisplay';
import { ACTION_CHIPS } from './ImportCounts';
import { useDescribeImportError } from './useDescribeImportError';

function TruncationNote({
  shownCount,
  totalCount,
}: {
  shownCount: number;
  totalCount: number;
}): ReactElement | null {
  const { t } = useTranslation('imports');
  const { formatNumber } = useFormat();
  if (shownCount === totalCount) return null;
  return (
    <MutedText>{t('truncated', { shown: shownCount, total: formatNumber(totalCount) })}</MutedText>
  );
}

export function ErrorTable({ report }: { report: ImportReport }): ReactElement {
  const { t } = useTranslation('imports');
  const describeImportError = useDescribeImportError();
  if (report.errors.every(({ row }) => row === undefined)) {
    return <Notice tone="error" message={report.errors.map(describeImportError).join('\n')} />;
  }
  return (
    <>
      <Notice tone="error" message={t('problems.hint')} />
      <ItemList
        items={report.errors.map((error, index) => ({ ...error, id: String(index) }))}
        nameColumn={{
          title: t('problems.location'),
          getName: ({ row }) => t('problems.row', { row }),
          getDescription: ({ column, field }) =>
            field ? t('problems.column', { name: column || t(`fields.${field}`) }) : null,
        }}
        columns={[
          { title: t('problems.value'), flex: 1.5, renderCell: ({ value }) => value ?? null },
          {
            title: t('problems.problem'),
            flex: 3,
            isFullWidth: true,
            renderCell: describeImportError,
          },
        ]}
      />
      <TruncationNote shownCount={report.errors.length} totalCount={report.errorCount} />
    </>
  );
}

export function RowTable({ report }: { report: ImportReport }): ReactElement {
  const { t } = useTranslation('imports');
  const formatTimeWindow = useFormatTimeWindow('medium');
  const rowCount = report.created + report.updated;

  function describeRow({ details, startAt, endAt }: ImportPreviewRow): string {
    const timeWindow = startAt && endAt ? formatTimeWindow({ startAt, endAt }) : '';
    return `${details.join(' · ')}\n${timeWindow}`.trim();
  }

  return (
    <>
      <Notice
        tone="working"
        message={t(report.unchanged === rowCount ? 'preview.noChanges' : 'preview.ready')}
      />
      <ItemList
        items={report.preview.map((row) => ({ ...row, id: String(row.row) }))}
        nameColumn={{
          title: t('preview.record'),
          flex: 3,
          getName: ({ name }) => name,
          getDescription: describeRow,
        }}
        columns={[
          {
            title: t('preview.action'),
            isNumeric: true,
            renderCell: ({ action }) => (
              <StatusChip {...ACTION_CHIPS[action]} label={t(`actions.${action}`)} />
            ),
          },
        ]}
      />
      <TruncationNote shownCount={report.preview.length} totalCount={rowCount} />
    </>
  );
}

import type { ReportKind, WorkFigures, WorkReport, WorkReportQuery } from '@crewstamp/core/office';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Notice } from '../../../components/feedback/Notice';
import { PageHeading } from '../../../components/layouts/PageHeading';
import { KeyFigures } from '../../../components/office/KeyFigures';
import { LoadedList } from '../../../components/office/list/LoadedList';
import { SPACING } from '../../../constants/theme';
import { useFormatTotals } from '../../../hooks/office/billing/useFormatTotals';
import { useFormatDateRange } from '../../../hooks/office/dates';
import { useFormat } from '../../../hooks/useFormat';
import { ReportCharts } from './ReportCharts';

export interface ReportResultProps {
  title: string;
  kind: ReportKind;
  query: WorkReportQuery;
  report: WorkReport;
}

function useFigureColumns(
  kind: ReportKind,
): { title: string; renderCell: (figures: WorkFigures) => string }[] {
  const { t } = useTranslation('reports', { keyPrefix: 'figures' });
  const { formatDuration } = useFormat();
  const formatTotals = useFormatTotals();
  if (kind === 'costs') {
    return [
      { title: t('worked'), renderCell: (figures) => formatDuration(figures.workedMinutes) },
      { title: t('approved'), renderCell: (figures) => formatDuration(figures.approvedMinutes) },
      { title: t('billableValue'), renderCell: (figures) => formatTotals(figures.billableValue) },
      { title: t('expenses'), renderCell: (figures) => formatTotals(figures.expenses) },
    ];
  }
  return [
    { title: t('planned'), renderCell: (figures) => formatDuration(figures.plannedMinutes) },
    { title: t('worked'), renderCell: (figures) => formatDuration(figures.workedMinutes) },
    {
      title: t('difference'),
      renderCell: ({ workedMinutes, plannedMinutes }) =>
        (workedMinutes > plannedMinutes ? '+' : '') +
        formatDuration(workedMinutes - plannedMinutes),
    },
  ];
}

export function ReportResult({ title, kind, query, report }: ReportResultProps): ReactElement {
  const { t } = useTranslation('reports');
  const { formatDuration } = useFormat();
  const formatDateRange = useFormatDateRange();
  const columns = useFigureColumns(kind);
  const containerRef = useRef<View & HTMLElement>(null);
  const { total } = report;
  const rows = report.items.map((row) => ({
    ...row,
    id: row.id ?? '',
    name: row.name ?? t('noSite'),
  }));

  // The result appears below the form, where it can be out of view.
  useEffect(() => {
    containerRef.current?.focus();
    containerRef.current?.scrollIntoView();
  }, [report]);

  return (
    <View
      ref={containerRef}
      role="region"
      aria-label={title}
      tabIndex={-1}
      style={styles.container}
    >
      <PageHeading title={title} subtitle={formatDateRange(query)} />
      {rows.length === 0 ? (
        <EmptyState icon="chart-bar" title={t('empty')} message={t('emptyHint')} />
      ) : (
        <>
          <KeyFigures
            figures={columns.map((column) => ({
              label: column.title,
              value: column.renderCell(total),
            }))}
          />
          {kind === 'costs' && total.unratedMinutes > 0 && (
            <Notice
              tone="attention"
              message={t('unrated', { duration: formatDuration(total.unratedMinutes) })}
            />
          )}
          <ReportCharts kind={kind} rows={rows} />
          <LoadedList
            items={rows}
            nameColumn={{
              title: t(`groups.${query.groupBy}`),
              flex: 2,
              getName: (row) => row.name,
            }}
            columns={columns.map((column) => ({ ...column, isNumeric: true }))}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.lg, paddingTop: SPACING.lg, outlineStyle: 'solid', outlineWidth: 0 },
});

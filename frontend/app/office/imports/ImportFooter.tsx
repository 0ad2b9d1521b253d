import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { ButtonRow } from '../../../components/buttons/ButtonRow';
import { ErrorNotice } from '../../../components/feedback/ErrorNotice';
import { TaskProgress } from '../../../components/office/TaskProgress';
import type { ImportFlow } from '../../../hooks/office/integrations/useImportFlow';
import { useFormat } from '../../../hooks/useFormat';
import { ImportCounts } from './ImportCounts';
import { findAmbiguousDate } from './ImportPreview';

interface ImportFooterProps {
  flow: ImportFlow;
  progressId: string;
  onShowPreview: () => void;
}

/** Keeps the state of the file in view, however long the steps above it are. */
export function ImportFooter({ flow, progressId, onShowPreview }: ImportFooterProps): ReactElement {
  const { t } = useTranslation('imports');
  const { formatNumber } = useFormat();
  if (flow.isImporting || flow.preview.isFetching) {
    return (
      <TaskProgress
        label={t(flow.isImporting ? 'importing' : 'checking')}
        progressId={progressId}
      />
    );
  }

  const report = flow.preview.data;
  const changeCount =
    report?.errorCount === 0 ? report.created + report.updated - report.unchanged : 0;
  return (
    <>
      <ErrorNotice message={flow.importErrorMessage} />
      <ButtonRow aria-live="polite">
        {report?.errorCount === 0 && <ImportCounts report={report} />}
        {report && report.errorCount > 0 && report.columns.length > 0 ? (
          <Button
            mode="tonal"
            tone={findAmbiguousDate(report) ? 'attention' : 'error'}
            icon="arrow-down"
            label={
              findAmbiguousDate(report)
                ? t('dateOrder.show')
                : t('problems.show', {
                    count: report.errorCount,
                    total: formatNumber(report.errorCount),
                  })
            }
            onPress={onShowPreview}
            style={styles.button}
          />
        ) : (
          <Button
            label={
              changeCount
                ? t('submitRows', { count: changeCount, total: formatNumber(changeCount) })
                : t('submit')
            }
            isDisabled={changeCount === 0}
            onPress={flow.runImport}
            style={styles.button}
          />
        )}
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({ button: { marginLeft: 'auto' } });

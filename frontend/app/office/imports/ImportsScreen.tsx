import { IMPORT_RESOURCES, type ImportResource } from '@crewstamp/core/office';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState } from '../../../components/feedback/ErrorState';
import { Fieldset } from '../../../components/layouts/Fieldset';
import { PageHeading } from '../../../components/layouts/PageHeading';
import { Screen } from '../../../components/layouts/Screen';
import { SPACING } from '../../../constants/theme';
import { useDescribeError } from '../../../hooks/office/api/useDescribeError';
import { useImportFlow } from '../../../hooks/office/integrations/useImportFlow';
import type { OfficeScreenProps } from '../shell/section';
import { ColumnMapping } from './ColumnMapping';
import { FileChoice } from './FileChoice';
import { ImportFooter } from './ImportFooter';
import { ImportPreview } from './ImportPreview';
import { ImportResult } from './ImportResult';
import { ResourceChoice } from './ResourceChoice';

export function ImportsScreen({ navigation, route }: OfficeScreenProps<'Imports'>): ReactElement {
  const { t } = useTranslation('imports');
  const describeError = useDescribeError();
  const resource = IMPORT_RESOURCES.find((name) => name === route.params?.resource) ?? 'people';
  const flow = useImportFlow(resource);
  const { upload, preview } = flow;
  const report = preview.error ? undefined : preview.data;
  const previewRef = useRef<HTMLDivElement>(null);

  function changeResource(nextResource: ImportResource): void {
    flow.restartPreview();
    navigation.setParams({ resource: nextResource });
  }

  function startNextImport(nextResource: ImportResource): void {
    flow.clearFile();
    navigation.setParams({ resource: nextResource });
  }

  if (flow.result)
    return <ImportResult resource={resource} report={flow.result} onContinue={startNextImport} />;

  return (
    <Screen
      footer={
        upload && (
          <ImportFooter
            flow={flow}
            progressId={upload.id}
            onShowPreview={() => previewRef.current?.scrollIntoView()}
          />
        )
      }
    >
      <PageHeading title={t('heading')} subtitle={t('subtitle')} />
      <Fieldset legend={t('steps.resource')}>
        <ResourceChoice value={resource} isDisabled={flow.isImporting} onChange={changeResource} />
      </Fieldset>
      <Fieldset legend={t('steps.file')}>
        <FileChoice flow={flow} />
        {preview.error && (
          <ErrorState
            title={t('checkFailed')}
            message={describeError(preview.error)}
            onRetry={() => void preview.refetch()}
          />
        )}
      </Fieldset>
      {upload && report && report.columns.length > 0 && (
        <>
          <Fieldset legend={t('steps.columns')}>
            <ColumnMapping
              resource={resource}
              columns={report.columns}
              options={upload.options}
              isDisabled={flow.isImporting}
              onChange={flow.setOptions}
            />
          </Fieldset>
          <div ref={previewRef} style={{ scrollMarginTop: SPACING.xl }}>
            <Fieldset legend={t('steps.preview')}>
              <ImportPreview
                report={report}
                options={upload.options}
                isDisabled={flow.isImporting}
                onChange={flow.setOptions}
              />
            </Fieldset>
          </div>
        </>
      )}
    </Screen>
  );
}

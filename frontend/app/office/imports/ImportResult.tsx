import { IMPORT_RESOURCES, type ImportReport, type ImportResource } from '@crewstamp/core/office';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { ButtonRow } from '../../../components/buttons/ButtonRow';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Screen } from '../../../components/layouts/Screen';
import { useOpenPath, type OfficePath } from '../../../hooks/office/useOpenPath';
import { ImportCounts } from './ImportCounts';

const LIST_PATHS: Record<ImportResource, OfficePath> = {
  people: '/office/people',
  clients: '/office/clients',
  sites: '/office/sites',
  'work-orders': '/office/schedule',
};

interface ImportResultProps {
  resource: ImportResource;
  report: ImportReport;
  onContinue: (resource: ImportResource) => void;
}

export function ImportResult({ resource, report, onContinue }: ImportResultProps): ReactElement {
  const { t } = useTranslation('imports');
  const openPath = useOpenPath();
  const nextResource = IMPORT_RESOURCES[IMPORT_RESOURCES.indexOf(resource) + 1] ?? resource;
  return (
    <Screen>
      <EmptyState
        icon="check"
        tone="working"
        title={t(`resources.${resource}.done`)}
        message={t(`resources.${resource}.doneHint`)}
      >
        <ImportCounts report={report} style={styles.centered} />
        <ButtonRow style={styles.centered}>
          <Button
            mode="outlined"
            label={t(`resources.${resource}.view`)}
            onPress={() => openPath(LIST_PATHS[resource])}
          />
          <Button
            label={t(`resources.${resource}.continue`)}
            onPress={() => onContinue(nextResource)}
          />
        </ButtonRow>
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({ centered: { justifyContent: 'center' } });

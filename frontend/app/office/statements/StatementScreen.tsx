import { formatStatementNumber } from '@crewstamp/core/office';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { ButtonRow } from '../../../components/buttons/ButtonRow';
import { PageHeading } from '../../../components/layouts/PageHeading';
import { Screen } from '../../../components/layouts/Screen';
import { QueryView } from '../../../components/office/QueryView';
import { useDownloadStatement, useStatement } from '../../../hooks/office/billing/statements';
import { useFormat } from '../../../hooks/useFormat';
import type { OfficeScreenProps } from '../shell/section';
import { Charges } from './Charges';

export function StatementScreen({ route }: OfficeScreenProps<'Statement'>): ReactElement {
  const { t } = useTranslation('statements');
  const { formatCalendarDate } = useFormat();
  const downloadPdf = useDownloadStatement('pdf');
  const downloadWithReports = useDownloadStatement('pdf', { jobReports: true });
  const downloadXero = useDownloadStatement('xero');

  return (
    <QueryView query={useStatement(route.params.id)}>
      {(statement) => (
        <Screen>
          <PageHeading
            title={`${formatStatementNumber(statement.number)} · ${statement.clientName}`}
            subtitle={t('issued.dates', {
              issueDate: formatCalendarDate(statement.issueDate),
              dueDate: formatCalendarDate(statement.dueDate),
            })}
          />
          <ButtonRow>
            <Button
              icon="download"
              label={t('issued.downloadPdf')}
              isLoading={downloadPdf.isPending}
              onPress={() => downloadPdf.mutate(statement)}
            />
            <Button
              mode="outlined"
              icon="draw-pen"
              label={t('issued.downloadWithReports')}
              isLoading={downloadWithReports.isPending}
              onPress={() => downloadWithReports.mutate(statement)}
            />
            <Button
              mode="outlined"
              icon="file-delimited-outline"
              label={t('issued.downloadXero')}
              isLoading={downloadXero.isPending}
              onPress={() => downloadXero.mutate(statement)}
            />
          </ButtonRow>
          <Charges charges={statement} />
        </Screen>
      )}
    </QueryView>
  );
}

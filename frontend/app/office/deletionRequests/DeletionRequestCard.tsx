import type { OfficeDeletionRequest } from '@crewstamp/core/office';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ButtonRow } from '../../../components/buttons/ButtonRow';
import { Card } from '../../../components/layouts/Card';
import { DetailRow } from '../../../components/layouts/DetailRow';
import { FieldColumns } from '../../../components/layouts/FieldColumns';
import { MutedText } from '../../../components/layouts/MutedText';
import { Notice } from '../../../components/feedback/Notice';
import { Row } from '../../../components/layouts/Row';
import { StatusChip } from '../../../components/feedback/StatusChip';
import { ConfirmButton } from '../../../components/office/ConfirmButton';
import { ExportPersonButton } from '../../../components/office/ExportPersonButton';
import { useSnackbar } from '../../../contexts/SnackbarContext';
import { useCompleteDeletionRequest } from '../../../hooks/office/company/privacy';
import { useOfficeSession } from '../../../hooks/office/session';
import { useFormat } from '../../../hooks/useFormat';

interface DeletionRequestCardProps {
  request: OfficeDeletionRequest;
  nowMs: number;
}

export function DeletionRequestCard({ request, nowMs }: DeletionRequestCardProps): ReactElement {
  const { t } = useTranslation('deletionRequests');
  const { formatDate } = useFormat();
  const { company, canSendEmail } = useOfficeSession();
  const showSnackbar = useSnackbar();
  const completion = useCompleteDeletionRequest();
  const { id, userId, userName: name } = request;
  const isOverdue = Date.parse(request.dueAt) < nowMs;
  const dueDate = formatDate(request.dueAt, 'medium', company.timeZone);
  const requestDate = formatDate(request.requestedAt, 'medium', company.timeZone);

  async function completeRequest(): Promise<void> {
    await completion.mutateAsync({ id, data: { status: 'Done' } });
    showSnackbar(t('erase.done', { name }));
  }

  return (
    <View role="group" aria-label={name}>
      <Card title={name}>
        <Row>
          <StatusChip
            icon="calendar-clock"
            tone={isOverdue ? 'error' : 'attention'}
            label={t(isOverdue ? 'overdue' : 'due', { date: dueDate })}
          />
          <MutedText>{t('requestedOn', { date: requestDate })}</MutedText>
        </Row>
        <FieldColumns>
          <DetailRow icon="eraser" label={t('erased.label')} value={t('erased.items')} />
          <DetailRow
            icon="archive-outline"
            label={t('kept.label', { count: company.retentionYears })}
            value={t('kept.items')}
          />
        </FieldColumns>
        <ButtonRow style={styles.actions}>
          <ExportPersonButton person={{ id: userId, displayName: name }} />
          <ConfirmButton
            tone="error"
            label={t('erase.label')}
            question={t('erase.question', { name })}
            message={t('erase.message')}
            onConfirm={completeRequest}
          >
            <Notice
              icon="email-outline"
              tone={canSendEmail ? 'primary' : 'attention'}
              message={t(canSendEmail ? 'erase.email' : 'erase.noEmail', { name })}
            />
          </ConfirmButton>
        </ButtonRow>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({ actions: { justifyContent: 'flex-end' } });

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ButtonRow } from '../../../components/buttons/ButtonRow';
import { DateField } from '../../../components/forms/DateTimeFields';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { MutedText } from '../../../components/layouts/MutedText';
import { PageHeading } from '../../../components/layouts/PageHeading';
import { Screen } from '../../../components/layouts/Screen';
import { ConfirmButton } from '../../../components/office/ConfirmButton';
import { QueryView } from '../../../components/office/QueryView';
import { useCompanyToday } from '../../../hooks/office/dates';
import {
  useBillingSettings,
  useIssueStatement,
  useStatementPreview,
} from '../../../hooks/office/billing/statements';
import { useFormatTotals } from '../../../hooks/office/billing/useFormatTotals';
import { parseDate } from '../../../hooks/office/forms/formValues';
import type { OfficeScreenProps } from '../shell/section';
import { Charges } from './Charges';
import { MissingItems } from './MissingItems';

export function NewStatementScreen({
  navigation,
  route,
}: OfficeScreenProps<'NewStatement'>): ReactElement {
  const { t } = useTranslation('statements');
  const formatTotals = useFormatTotals();
  const { clientId } = route.params;
  const today = useCompanyToday();
  const [to, setTo] = useState(today);
  const isDateValid = parseDate(to) !== undefined;
  const query = useStatementPreview({ clientId, to: isDateValid ? to : today });
  const { data: settings } = useBillingSettings();
  const issueMutation = useIssueStatement();

  async function issueStatement(previewHash: string): Promise<void> {
    const { id } = await issueMutation.mutateAsync({ data: { clientId, to, previewHash } });
    navigation.replace('Statement', { id });
  }

  return (
    <QueryView query={query}>
      {(preview) => {
        const hasCharges = preview.totals.length > 0;
        const isRateMissing = preview.unratedTime.length > 0;
        return (
          <Screen
            footer={
              <ButtonRow style={styles.actions}>
                <ConfirmButton
                  label={t('preview.issue')}
                  question={t('preview.question', {
                    name: preview.clientName,
                    amount: formatTotals(preview.totals),
                  })}
                  message={t('preview.consequence')}
                  isDisabled={
                    !hasCharges || isRateMissing || !isDateValid || query.isPlaceholderData
                  }
                  onConfirm={() => issueStatement(preview.previewHash)}
                >
                  {settings && (
                    <MutedText>
                      {t('preview.settings', { ...settings, count: settings.dueDays })}
                    </MutedText>
                  )}
                </ConfirmButton>
              </ButtonRow>
            }
          >
            <PageHeading title={preview.clientName} subtitle={t('preview.subtitle')} />
            <DateField
              label={t('preview.to')}
              value={to}
              onChange={setTo}
              max={today}
              error={isDateValid ? null : { code: 'InvalidDate' }}
            />
            <MissingItems clientId={clientId} preview={preview} />
            {hasCharges && <Charges charges={preview} />}
            {!hasCharges && !isRateMissing && (
              <EmptyState
                icon="check-all"
                title={t('unbilled.empty')}
                message={t('preview.emptyHint')}
              />
            )}
          </Screen>
        );
      }}
    </QueryView>
  );
}

const styles = StyleSheet.create({ actions: { justifyContent: 'flex-end' } });

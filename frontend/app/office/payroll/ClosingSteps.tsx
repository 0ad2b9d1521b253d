import {
  areCodesMissing,
  isCodedFormat,
  PAYROLL_FORMATS,
  type NewPayrollBatch,
} from '@crewstamp/core/office';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { ButtonRow } from '../../../components/buttons/ButtonRow';
import { RadioCards } from '../../../components/forms/RadioCards';
import { Fieldset } from '../../../components/layouts/Fieldset';
import { MutedText } from '../../../components/layouts/MutedText';
import { Notice } from '../../../components/feedback/Notice';
import { Row } from '../../../components/layouts/Row';
import { Screen } from '../../../components/layouts/Screen';
import { ConfirmButton } from '../../../components/office/ConfirmButton';
import { QueryView } from '../../../components/office/QueryView';
import { TaskProgress } from '../../../components/office/TaskProgress';
import { useCompanyToday } from '../../../hooks/office/dates';
import { useClosePayPeriod, usePayrollPreview } from '../../../hooks/office/pay/payroll';
import { useCreateProgressId } from '../../../hooks/office/api/progress';
import { useOfficeSession } from '../../../hooks/office/session';
import type { OfficeScreenProps } from '../shell/section';
import { PeriodStepper } from '../timesheets/PeriodStepper';
import { usePeriodText } from '../timesheets/usePeriodText';
import { PreviewSummary } from './PreviewSummary';
import { UnresolvedList } from './UnresolvedList';

interface ClosingStepsProps {
  heading: ReactElement;
  request: NewPayrollBatch;
  firstOpenDate?: string;
}

export function ClosingSteps({ heading, request, firstOpenDate }: ClosingStepsProps): ReactElement {
  const { t } = useTranslation('payroll');
  const navigation = useNavigation<OfficeScreenProps<'Payroll'>['navigation']>();
  const { formatDates } = usePeriodText();
  const today = useCompanyToday();
  const createProgressId = useCreateProgressId();
  const [previewId] = useState(createProgressId);
  const [closingId] = useState(createProgressId);
  const closing = useClosePayPeriod(closingId);
  // Closing refetches every enabled query, and the server refuses the preview of a closed period.
  const isPeriodOpen = !closing.isPending && closing.data?.to !== request.to;
  const preview = usePayrollPreview(request, previewId, isPeriodOpen);

  const { format } = request;
  const lacksCodes = areCodesMissing(format, useOfficeSession().company.payrollCodes);
  const lacksNumbers = Boolean(preview.data?.peopleWithoutPayrollNumber.length);
  const openCodes = (): void => navigation.navigate('PayrollCodes', { format });
  const runningNotice = request.to >= today && (
    <Notice tone="attention" message={t('stillRunning')} />
  );

  async function closePeriod(): Promise<void> {
    const { id } = await closing.mutateAsync(request);
    navigation.navigate('PayrollBatch', { id });
  }

  return (
    <Screen
      footer={
        <>
          {(preview.isLoading || preview.isPlaceholderData) && (
            <TaskProgress label={t('calculating')} progressId={previewId} />
          )}
          <ButtonRow style={styles.actions}>
            {(lacksCodes || lacksNumbers) && (
              <MutedText style={styles.hint}>
                {t(lacksCodes ? 'close.needsCodes' : 'close.needsNumbers')}
              </MutedText>
            )}
            <ConfirmButton
              // When a colleague closes this period, an open dialog must not move on to the next one.
              key={request.to}
              icon="lock-outline"
              label={t('close.label')}
              isDisabled={!preview.data || preview.isPlaceholderData || lacksCodes || lacksNumbers}
              question={t('close.question', { period: formatDates(request) })}
              message={t('close.message')}
              onConfirm={closePeriod}
            >
              {runningNotice}
              {Boolean(preview.data?.unresolved.length) && (
                <Notice tone="attention" message={t('close.unresolved')} />
              )}
              {closing.isPending && (
                <TaskProgress label={t('close.progress')} progressId={closingId} />
              )}
            </ConfirmButton>
          </ButtonRow>
        </>
      }
    >
      {heading}
      <Fieldset legend={t('steps.period')}>
        <PeriodStepper
          period={request}
          minDate={firstOpenDate}
          onChange={(date) => navigation.setParams({ date })}
        />
        {runningNotice}
      </Fieldset>
      <Fieldset legend={t('steps.unresolved')}>
        <QueryView query={preview}>
          {({ unresolved }) => <UnresolvedList groups={unresolved} lastDate={request.to} />}
        </QueryView>
      </Fieldset>
      <Fieldset legend={t('steps.format')}>
        <RadioCards
          isLabelHidden
          label={t('format')}
          value={format}
          options={PAYROLL_FORMATS.map((value) => ({
            value,
            label: t(`files.${value}.name`),
            description: t(`files.${value}.description`),
          }))}
          onChange={(value) => navigation.setParams({ format: value })}
        />
        {lacksCodes && (
          <Notice
            tone="attention"
            message={t('codes.missing', { format: t(`files.${format}.name`) })}
          >
            <Button tone="attention" label={t('codes.enter')} onPress={openCodes} />
          </Notice>
        )}
        {isCodedFormat(format) && !lacksCodes && (
          <Row>
            <Button mode="text" icon="pencil-outline" label={t('codes.edit')} onPress={openCodes} />
          </Row>
        )}
      </Fieldset>
      {preview.data && (
        <Fieldset legend={t('steps.summary')}>
          <PreviewSummary preview={preview.data} />
        </Fieldset>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { justifyContent: 'flex-end' },
  hint: { flexGrow: 1 },
});

import {
  DISTANCE_UNITS,
  findMileageRate,
  newMileageRateSchema,
  type MileageRate,
} from '@crewstamp/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { ChoiceChips } from '../../../components/forms/ChoiceChips';
import { DateField } from '../../../components/forms/DateTimeFields';
import { TextField } from '../../../components/forms/TextField';
import { Card } from '../../../components/layouts/Card';
import { FieldColumns } from '../../../components/layouts/FieldColumns';
import { Fieldset } from '../../../components/layouts/Fieldset';
import { MutedText } from '../../../components/layouts/MutedText';
import { Notice } from '../../../components/feedback/Notice';
import { PageHeading } from '../../../components/layouts/PageHeading';
import { Row } from '../../../components/layouts/Row';
import { StatusChip } from '../../../components/feedback/StatusChip';
import { ConfirmButton } from '../../../components/office/ConfirmButton';
import { FormFrame } from '../../../components/office/form/FormFrame';
import { QueryView } from '../../../components/office/QueryView';
import { useCompanyToday } from '../../../hooks/office/dates';
import {
  useDeleteMileageRate,
  useOfficeMileageRates,
  useSaveMileageRate,
} from '../../../hooks/office/expenses';
import { useOfficeSession } from '../../../hooks/office/session';
import { useOfficeForm } from '../../../hooks/office/forms/useOfficeForm';
import { useFormat } from '../../../hooks/useFormat';
import { useMileageFormat } from '../../../hooks/useMileageFormat';

function RateRow({ rate, isCurrent }: { rate: MileageRate; isCurrent: boolean }): ReactElement {
  const { t } = useTranslation('officeExpenses');
  const { formatCalendarDate } = useFormat();
  const rateText = useMileageFormat().formatRate(rate);
  const deleteRate = useDeleteMileageRate();
  return (
    <Row>
      <View style={styles.rate}>
        {isCurrent && <StatusChip tone="working" label={t('rates.current')} />}
        <Text variant="titleMedium">{rateText}</Text>
        <MutedText>{t('rates.since', { date: formatCalendarDate(rate.validFrom) })}</MutedText>
      </View>
      <ConfirmButton
        mode="text"
        tone="error"
        label={t('rates.delete')}
        question={t('rates.deleteQuestion', { rate: rateText })}
        message={t('rates.deleteMessage')}
        onConfirm={() => deleteRate.mutateAsync(rate.id)}
      />
    </Row>
  );
}

function RatesForm({ rates }: { rates: MileageRate[] }): ReactElement {
  const { t } = useTranslation('officeExpenses');
  const { currency } = useOfficeSession().company;
  const today = useCompanyToday();
  const saveRate = useSaveMileageRate();
  const currentRate = findMileageRate(rates, today);
  const { getFieldProps, ...form } = useOfficeForm({
    schema: newMileageRateSchema,
    defaultValues: { rate: '', unit: rates[0]?.unit ?? null, validFrom: today },
    onSubmit: async (data) => {
      await saveRate.mutateAsync({ data });
    },
    successMessage: t('rates.saved'),
  });

  return (
    <FormFrame form={form}>
      <PageHeading title={t('rates.heading')} subtitle={t('rates.subtitle')} />
      {!currentRate && <Notice tone="attention" message={t('rates.none')} />}
      <Fieldset legend={t('rates.new')}>
        <FieldColumns>
          <TextField
            {...getFieldProps('rate')}
            label={t('rates.rateIn', { currency })}
            hint={t('rates.rateHint')}
            inputMode="decimal"
            autoComplete="off"
          />
          <DateField
            {...getFieldProps('validFrom')}
            label={t('rates.validFrom')}
            hint={t('rates.validFromHint')}
          />
        </FieldColumns>
        <ChoiceChips
          {...getFieldProps('unit')}
          label={t('rates.unit')}
          options={DISTANCE_UNITS.map((value) => ({ value, label: t(`rates.units.${value}`) }))}
        />
      </Fieldset>
      {rates.length > 0 && (
        <Card title={t('rates.list')}>
          {rates.map((rate) => (
            <RateRow key={rate.id} rate={rate} isCurrent={rate === currentRate} />
          ))}
        </Card>
      )}
    </FormFrame>
  );
}

export function MileageRatesScreen(): ReactElement {
  return (
    <QueryView query={useOfficeMileageRates({})}>
      {({ items }) => <RatesForm rates={items} />}
    </QueryView>
  );
}

const styles = StyleSheet.create({ rate: { flex: 1, gap: 2 } });

import { findMileageRate, priceDistance, type MileageRate } from '@crewstamp/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '../../../components/forms/ChoiceChips';
import { DateField } from '../../../components/forms/DateTimeFields';
import { TextField } from '../../../components/forms/TextField';
import { FieldColumns } from '../../../components/layouts/FieldColumns';
import { Fieldset } from '../../../components/layouts/Fieldset';
import { Notice } from '../../../components/feedback/Notice';
import { useFormat } from '../../../hooks/useFormat';
import { useMileageFormat } from '../../../hooks/useMileageFormat';
import { useMileageRates } from '../../../hooks/worker/expenses';
import type { ExpenseEditor } from '../../../hooks/worker/useExpenseEditor';
import type { TripFields } from '../../../services/store/records';

function PricePreview({
  distanceTenths,
  rate,
}: {
  distanceTenths: number | null;
  rate: MileageRate;
}): ReactElement {
  const { t } = useTranslation('expenses');
  const { formatMoney } = useFormat();
  const { formatTenths, formatRate } = useMileageFormat();
  if (distanceTenths === null)
    return (
      <Notice icon="car-outline" message={t('mileage.rateHint', { rate: formatRate(rate) })} />
    );

  return (
    <Notice
      icon="car-outline"
      title={formatMoney(priceDistance(distanceTenths, rate.unit, rate), rate.currency)}
      message={t('mileage.calculation', {
        distance: formatTenths(distanceTenths, rate.unit),
        rate: formatRate(rate),
      })}
    />
  );
}

export function MileageFields({
  editor,
  trip,
}: {
  editor: ExpenseEditor;
  trip: TripFields;
}): ReactElement {
  const { t } = useTranslation('expenses');
  const { usesMiles } = useFormat();
  const { fields, errors, changeFields } = editor;
  const rate = findMileageRate(useMileageRates(), fields.date);
  const unit = t(`mileage.units.${rate?.unit ?? (usesMiles ? 'mi' : 'km')}`);
  const numberProps = { inputMode: 'decimal', returnKeyType: 'done' } as const;

  function changeTrip(change: Partial<TripFields>): void {
    changeFields({ trip: { ...trip, ...change } });
  }

  return (
    <Fieldset legend={t('mileage.trip')}>
      <ChoiceChips
        isAlwaysFilled
        isLabelHidden
        label={t('mileage.method')}
        options={[
          { value: 'Distance', label: t('mileage.methods.Distance'), icon: 'map-marker-distance' },
          { value: 'Odometer', label: t('mileage.methods.Odometer'), icon: 'counter' },
        ]}
        value={trip.method}
        onChange={(method) => changeTrip({ method })}
      />
      {trip.method === 'Distance' ? (
        <TextField
          {...numberProps}
          label={t('mileage.distance', { unit })}
          value={trip.distanceText}
          error={errors.distanceTenths ?? errors.amountMinor}
          onChange={(distanceText) => changeTrip({ distanceText })}
        />
      ) : (
        <FieldColumns>
          <TextField
            {...numberProps}
            label={t('mileage.odometerStart', { unit })}
            value={trip.odometerStartText}
            error={errors.odometerStartTenths}
            onChange={(odometerStartText) => changeTrip({ odometerStartText })}
          />
          <TextField
            {...numberProps}
            label={t('mileage.odometerEnd', { unit })}
            value={trip.odometerEndText}
            error={errors.odometerEndTenths ?? errors.amountMinor}
            onChange={(odometerEndText) => changeTrip({ odometerEndText })}
          />
        </FieldColumns>
      )}
      <DateField
        {...editor.dateRange}
        label={t('fields.date')}
        value={fields.date}
        error={errors.date}
        onChange={(date) => changeFields({ date })}
      />
      {rate && <PricePreview distanceTenths={editor.distanceTenths} rate={rate} />}
      {!rate && <Notice tone="attention" message={t('mileage.noRate')} />}
    </Fieldset>
  );
}

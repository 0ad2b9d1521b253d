import {
  formatWeekdayName,
  PAY_PERIOD_TYPES,
  PAY_PRESETS,
  payRulesSchema,
  PRESET_LIMITS,
  type PayPreset,
} from '@crewstamp/core/office';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '../../../components/forms/ChoiceChips';
import { DateField, TimeField } from '../../../components/forms/DateTimeFields';
import { PickerField } from '../../../components/forms/PickerField';
import { RadioCards } from '../../../components/forms/RadioCards';
import { TextField, type TextFieldProps } from '../../../components/forms/TextField';
import type { Option } from '../../../components/forms/types';
import { FieldColumns } from '../../../components/layouts/FieldColumns';
import { Fieldset } from '../../../components/layouts/Fieldset';
import { MutedText } from '../../../components/layouts/MutedText';
import { PageHeading } from '../../../components/layouts/PageHeading';
import { FormFrame } from '../../../components/office/form/FormFrame';
import { useSaveCompany } from '../../../hooks/office/company/company';
import { useCompanyToday } from '../../../hooks/office/dates';
import { parseDecimal } from '../../../hooks/office/forms/formValues';
import { useOfficeSession } from '../../../hooks/office/session';
import { useOfficeForm } from '../../../hooks/office/forms/useOfficeForm';
import { useFormat } from '../../../hooks/useFormat';
import type { OfficeScreenProps } from '../shell/section';
import {
  LIMIT_NAMES,
  LIMIT_UNITS,
  MINUTES_PER_HOUR,
  parseLimitValues,
  REQUIRED_BREAK_INDEXES,
  toLimitValues,
  type LimitName,
} from './ruleValues';

function useWeekdayOptions(): Option[] {
  const { capitalizeText, locale } = useFormat();
  return [1, 2, 3, 4, 5, 6, 0].map((weekday) => ({
    value: String(weekday),
    label: capitalizeText(formatWeekdayName(weekday, locale)),
  }));
}

/** The schema's errors give their limits in minutes, so a field of hours has its own message. */
function DurationField({
  minutesPerUnit,
  error,
  ...props
}: TextFieldProps & { minutesPerUnit: number }): ReactElement {
  const { t } = useTranslation('payroll');
  return minutesPerUnit === MINUTES_PER_HOUR ? (
    <TextField {...props} inputMode="decimal" error={error && t('rules.invalidHours')} />
  ) : (
    <TextField {...props} inputMode="numeric" error={error} />
  );
}

export function PayRulesScreen({ navigation }: OfficeScreenProps<'PayRules'>): ReactElement {
  const { t } = useTranslation('payroll');
  const { locale } = useFormat();
  const { payRules } = useOfficeSession().company;
  const today = useCompanyToday();
  const weekdayOptions = useWeekdayOptions();
  const saveCompany = useSaveCompany();
  const { getFieldProps, ...form } = useOfficeForm({
    schema: payRulesSchema,
    defaultValues: {
      ...toLimitValues(payRules ?? PRESET_LIMITS.Plain, locale),
      preset: payRules?.preset ?? null,
      payPeriod: payRules?.payPeriod ?? null,
      weekStartsOn: payRules && String(payRules.weekStartsOn),
      workdayStartsAt: payRules?.workdayStartsAt ?? '00:00',
      fortnightStartDate: payRules?.fortnightStartDate ?? today,
    },
    toInput: (values) => ({
      ...values,
      ...parseLimitValues(values),
      weekStartsOn: parseDecimal(values.weekStartsOn ?? ''),
    }),
    onSubmit: async (rules) => {
      await saveCompany.mutateAsync({ payRules: rules });
      navigation.goBack();
    },
    successMessage: t('rules.saved'),
  });
  const presetField = getFieldProps('preset');

  function applyPreset(preset: PayPreset): void {
    const values = toLimitValues(PRESET_LIMITS[preset], locale);
    presetField.onChange(preset);
    getFieldProps('requiredBreaks').onChange(values.requiredBreaks);
    for (const name of LIMIT_NAMES) getFieldProps(name).onChange(values[name]);
  }

  function renderLimits(...names: LimitName[]): ReactElement {
    return (
      <FieldColumns>
        {names.map((name) => (
          <DurationField
            key={name}
            {...getFieldProps(name)}
            minutesPerUnit={LIMIT_UNITS[name]}
            label={t(`rules.limits.${name}`)}
          />
        ))}
      </FieldColumns>
    );
  }

  return (
    <FormFrame form={form}>
      <PageHeading title={t('rules.heading')} subtitle={t('rules.subtitle')} />
      <Fieldset legend={t('rules.preset')}>
        <RadioCards
          {...presetField}
          isLabelHidden
          label={t('rules.preset')}
          hint={t('rules.presetHint')}
          options={PAY_PRESETS.map((value) => ({
            value,
            label: t(`rules.presets.${value}.name`),
            description: t(`rules.presets.${value}.description`),
          }))}
          onChange={applyPreset}
        />
      </Fieldset>
      <Fieldset legend={t('rules.calendar')}>
        <ChoiceChips
          {...getFieldProps('payPeriod')}
          label={t('rules.payPeriod')}
          options={PAY_PERIOD_TYPES.map((value) => ({
            value,
            label: t(`rules.payPeriods.${value}`),
          }))}
        />
        <FieldColumns>
          <PickerField
            {...getFieldProps('weekStartsOn')}
            label={t('rules.weekStartsOn')}
            options={weekdayOptions}
          />
          <TimeField
            {...getFieldProps('workdayStartsAt')}
            label={t('rules.workdayStartsAt')}
            hint={t('rules.workdayHint')}
          />
        </FieldColumns>
        {getFieldProps('payPeriod').value === 'Fortnightly' && (
          <DateField
            {...getFieldProps('fortnightStartDate')}
            label={t('rules.fortnightStartDate')}
            hint={t('rules.fortnightHint')}
          />
        )}
      </Fieldset>
      {presetField.value && (
        <>
          <Fieldset legend={t('rules.overtime')}>
            <MutedText>{t('rules.overtimeHint')}</MutedText>
            {renderLimits('weeklyOvertimeAfterMinutes', 'dailyOvertimeAfterMinutes')}
            {renderLimits('dailyDoubleAfterMinutes', 'seventhDayDoubleAfterMinutes')}
          </Fieldset>
          <Fieldset legend={t('rules.gaps')}>
            <MutedText>{t('rules.gapsHint')}</MutedText>
            {renderLimits('maxPaidBreakMinutes', 'maxPaidTravelMinutes')}
          </Fieldset>
          <Fieldset legend={t('rules.warnings')}>
            <MutedText>{t('rules.warningsHint')}</MutedText>
            {renderLimits('minRestMinutes', 'maxMinutesWithoutBreak')}
            {REQUIRED_BREAK_INDEXES.map((index) => (
              <FieldColumns key={index}>
                <DurationField
                  {...getFieldProps(`requiredBreaks.${index}.afterMinutes`)}
                  minutesPerUnit={MINUTES_PER_HOUR}
                  label={t(`rules.requiredBreaks.${index}.after`)}
                />
                <DurationField
                  {...getFieldProps(`requiredBreaks.${index}.breakMinutes`)}
                  minutesPerUnit={1}
                  label={t(`rules.requiredBreaks.${index}.minutes`)}
                />
              </FieldColumns>
            ))}
            {renderLimits('minBreakPartMinutes')}
          </Fieldset>
        </>
      )}
    </FormFrame>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOfficeSession } from '../../../hooks/office/session';
import { TextField } from '../../forms/TextField';
import type { FieldProps } from '../../forms/types';

interface HourlyRateFieldProps extends Pick<FieldProps<string>, 'value' | 'onChange' | 'error'> {
  owner: 'client' | 'order';
}

export function HourlyRateField({ owner, ...fieldProps }: HourlyRateFieldProps): ReactElement {
  const { t } = useTranslation('statements');
  const { currency } = useOfficeSession().company;
  return (
    <TextField
      {...fieldProps}
      label={t('rate.label', { currency })}
      hint={t(`rate.hints.${owner}`)}
      inputMode="decimal"
      autoComplete="off"
    />
  );
}

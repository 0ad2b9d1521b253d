import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../../components/forms/TextField';
import { MutedText } from '../../../components/layouts/MutedText';
import { RecordField } from '../../../components/office/form/RecordField';
import { formatTimeZone } from '../../../components/office/form/TimeZoneField';
import { TimeSpanFields } from '../../../components/time/TimeSpanFields';
import { SITE_OPTIONS } from '../../../hooks/office/sites';
import type { OfficeForm } from '../../../hooks/office/useOfficeForm';
import type { TimeFormValues } from '../../../services/time/wallClock';

interface CorrectionFieldsProps extends Pick<OfficeForm<TimeFormValues>, 'getFieldProps'> {
  timeZone: string;
}

export function CorrectionFields({ getFieldProps, timeZone }: CorrectionFieldsProps): ReactElement {
  const { t } = useTranslation(['timeEntries', 'common']);
  const start = getFieldProps('startAt');
  const end = getFieldProps('endAt');
  return (
    <>
      <RecordField {...getFieldProps('siteId')} label={t('site')} source={SITE_OPTIONS} />
      <TimeSpanFields
        value={{ startAt: start.value, endAt: end.value }}
        errors={{ startAt: start.error, endAt: end.error }}
        onChange={({ startAt, endAt }) => {
          start.onChange(startAt);
          end.onChange(endAt);
        }}
      />
      <MutedText variant="bodySmall">{t('zoneHint', { zone: formatTimeZone(timeZone) })}</MutedText>
      <TextField
        {...getFieldProps('reason')}
        multiline
        label={t('common:reason')}
        hint={t('reasonHint')}
      />
    </>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerField } from '../../../../components/forms/PickerField';
import type { FieldProps } from '../../../../components/forms/types';
import { useRecordLabel, useRecordOptions } from '../../../../hooks/office/api/recordOptions';
import { PERSON_OPTIONS } from '../../../../hooks/office/company/people';
import { ASSIGNEE_OPTIONS } from '../../../../hooks/office/workOrders/schedule';

/** Offers only people who can take an order, but also names a deactivated assignee. */
export function AssigneeField(props: Omit<FieldProps<string>, 'label'>): ReactElement {
  const { t } = useTranslation('schedule');
  const optionProps = useRecordOptions(ASSIGNEE_OPTIONS);
  const valueLabel = useRecordLabel(PERSON_OPTIONS, props.value);
  return (
    <PickerField {...props} {...optionProps} label={t('form.assignee')} valueLabel={valueLabel} />
  );
}

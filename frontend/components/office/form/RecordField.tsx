import type { ReactElement } from 'react';
import {
  useRecordLabel,
  useRecordOptions,
  type OptionSource,
} from '../../../hooks/office/api/recordOptions';
import { PickerField, type PickerFieldProps } from '../../forms/PickerField';

interface RecordFieldProps<Item> extends Omit<
  PickerFieldProps<string>,
  'options' | 'serverSearch' | 'valueLabel'
> {
  source: OptionSource<Item>;
}

/** A picker that searches a collection on the server. Its value is a record's id. */
export function RecordField<Item>({ source, ...fieldProps }: RecordFieldProps<Item>): ReactElement {
  const optionProps = useRecordOptions(source);
  const valueLabel = useRecordLabel(source, fieldProps.value);
  return <PickerField {...fieldProps} {...optionProps} valueLabel={valueLabel} />;
}

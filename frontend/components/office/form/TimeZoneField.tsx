import type { ReactElement } from 'react';
import { PickerField, type PickerFieldProps } from '../../forms/PickerField';

export function formatTimeZone(timeZone: string): string {
  return timeZone.replaceAll('_', ' ');
}

const TIME_ZONE_OPTIONS = Intl.supportedValuesOf('timeZone').map((timeZone) => ({
  value: timeZone,
  label: formatTimeZone(timeZone),
}));

export function TimeZoneField(props: Omit<PickerFieldProps<string>, 'options'>): ReactElement {
  // The stored zone can be an alias that the browser does not list.
  const valueLabel = props.value ? formatTimeZone(props.value) : undefined;
  return <PickerField {...props} options={TIME_ZONE_OPTIONS} valueLabel={valueLabel} />;
}

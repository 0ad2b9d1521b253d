import type { ReactElement } from 'react';
import { PickerField, type PickerFieldProps } from '../../forms/PickerField';

/** Chromium lists these zones under their cities' former names. */
const CURRENT_ZONE_NAMES: Record<string, string> = {
  'Africa/Asmera': 'Africa/Asmara',
  'America/Godthab': 'America/Nuuk',
  'Asia/Calcutta': 'Asia/Kolkata',
  'Asia/Katmandu': 'Asia/Kathmandu',
  'Asia/Rangoon': 'Asia/Yangon',
  'Asia/Saigon': 'Asia/Ho_Chi_Minh',
  'Atlantic/Faeroe': 'Atlantic/Faroe',
  'Europe/Kiev': 'Europe/Kyiv',
};

function getCurrentZoneName(timeZone: string): string {
  return CURRENT_ZONE_NAMES[timeZone] ?? timeZone;
}

export function formatTimeZone(timeZone: string): string {
  return getCurrentZoneName(timeZone).replaceAll('_', ' ');
}

const TIME_ZONE_OPTIONS = Intl.supportedValuesOf('timeZone').map((timeZone) => ({
  value: getCurrentZoneName(timeZone),
  label: formatTimeZone(timeZone),
}));

export function TimeZoneField(props: Omit<PickerFieldProps<string>, 'options'>): ReactElement {
  const value = props.value && getCurrentZoneName(props.value);
  // The stored zone can be an alias that the browser does not list.
  const valueLabel = value ? formatTimeZone(value) : undefined;
  return (
    <PickerField {...props} options={TIME_ZONE_OPTIONS} value={value} valueLabel={valueLabel} />
  );
}

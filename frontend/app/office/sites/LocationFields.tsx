import { validateInput, type Coordinates } from '@crewstamp/core';
import {
  DEFAULT_SITE_RADIUS_M,
  MAX_SITE_RADIUS_M,
  MIN_SITE_RADIUS_M,
  parseCoordinates,
  sitePinSchema,
  siteRadiusSchema,
} from '@crewstamp/core/office';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../../components/forms/TextField';
import type { FieldProps } from '../../../components/forms/types';
import { FieldColumns } from '../../../components/layouts/FieldColumns';
import { MutedText } from '../../../components/layouts/MutedText';
import { TOUCH_TARGET_SIZE } from '../../../constants/theme';
import { parseDecimal } from '../../../hooks/office/forms/formValues';
import { useSites } from '../../../hooks/office/company/sites';
import { useAppTheme } from '../../../hooks/useAppTheme';
import { GeofenceMap } from './GeofenceMap';

/** Six decimal places of a degree are about 0.1 m. */
const DEGREE_DECIMAL_PLACES = 6;
const RADIUS_STEP_M = 10;

type LocationFieldsProps = Record<'lat' | 'lng' | 'radiusM', Omit<FieldProps<string>, 'label'>>;

function formatDegrees(degrees: number): string {
  return String(Number(degrees.toFixed(DEGREE_DECIMAL_PLACES)));
}

export function LocationFields({ lat, lng, radiusM }: LocationFieldsProps): ReactElement {
  const { t } = useTranslation('sites');
  const { colors } = useAppTheme();
  const otherSites = useSites({ active: true }).data?.items ?? [];
  const [pastedText, setPastedText] = useState('');
  // Typed or pasted coordinates move the view. A press on the map must not.
  const [focusRevision, setFocusRevision] = useState(0);
  const focusPin = (): void => setFocusRevision((revision) => revision + 1);

  const pin = validateInput(sitePinSchema, {
    lat: parseDecimal(lat.value),
    lng: parseDecimal(lng.value),
  });
  const radius = validateInput(siteRadiusSchema, parseDecimal(radiusM.value));
  const shownRadiusM = radius.isValid ? radius.value : DEFAULT_SITE_RADIUS_M;
  const isPasteInvalid = pastedText.trim() !== '' && parseCoordinates(pastedText) === null;

  function setPinPosition(coordinates: Coordinates): void {
    lat.onChange(formatDegrees(coordinates.lat));
    lng.onChange(formatDegrees(coordinates.lng));
  }

  function applyPastedText(text: string): void {
    setPastedText(text);
    const coordinates = parseCoordinates(text);
    if (!coordinates) return;
    setPinPosition(coordinates);
    focusPin();
  }

  return (
    <>
      <MutedText>{t('hints.location')}</MutedText>
      <TextField
        label={t('paste.label')}
        hint={t('paste.hint')}
        error={isPasteInvalid ? t('paste.error') : undefined}
        value={pastedText}
        onChange={applyPastedText}
        autoCapitalize="none"
        autoComplete="off"
      />
      <GeofenceMap
        geofence={pin.isValid ? { ...pin.value, radiusM: shownRadiusM } : null}
        focus={{
          key: `${focusRevision}-${otherSites.length}`,
          areas: pin.isValid ? [{ ...pin.value, radiusM: shownRadiusM * 2 }] : otherSites,
        }}
        onMapPress={(coordinates) => {
          setPastedText('');
          setPinPosition(coordinates);
        }}
      />
      {/* These use the text keyboard, because the decimal keypad of iOS has no minus sign. */}
      <FieldColumns>
        <TextField {...lat} label={t('fields.lat')} hint={t('hints.lat')} onBlur={focusPin} />
        <TextField {...lng} label={t('fields.lng')} hint={t('hints.lng')} onBlur={focusPin} />
      </FieldColumns>
      <FieldColumns>
        <TextField
          {...radiusM}
          label={t('fields.radiusM')}
          hint={t('hints.radiusM', { min: MIN_SITE_RADIUS_M, max: MAX_SITE_RADIUS_M })}
          inputMode="numeric"
        />
        <input
          type="range"
          aria-label={t('fields.radiusM')}
          min={MIN_SITE_RADIUS_M}
          max={MAX_SITE_RADIUS_M}
          step={RADIUS_STEP_M}
          value={shownRadiusM}
          onChange={({ target }) => radiusM.onChange(target.value)}
          style={{ height: TOUCH_TARGET_SIZE, marginTop: 6, accentColor: colors.primary }}
        />
      </FieldColumns>
    </>
  );
}

import {
  appendStroke,
  SIGNATURE_WIDTH,
  toSignaturePoint,
  type Signature,
  type SignaturePoint,
} from '@crewstamp/core';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { Button } from '../buttons/Button';
import { Notice } from '../feedback/Notice';
import type { FieldProps } from '../forms/types';
import { MutedText } from '../layouts/MutedText';
import { SignatureImage } from './SignatureImage';
import { StrokeSurface } from './StrokeSurface';

/** Calls `onChange` at the end of each stroke. */
export function SignatureField({
  label,
  value,
  onChange,
}: Pick<FieldProps<Signature>, 'label' | 'value' | 'onChange'>): ReactElement {
  const { t } = useTranslation('workOrders');
  const [padWidth, setPadWidth] = useState(SIGNATURE_WIDTH);
  const [visibleStroke, setVisibleStroke] = useState<SignaturePoint[]>([]);
  // Several touch events can arrive between two renders, so the handlers cannot read the state.
  const strokeRef = useRef(visibleStroke);

  function setStroke(stroke: SignaturePoint[]): void {
    strokeRef.current = stroke;
    setVisibleStroke(stroke);
  }

  function addPoint(x: number, y: number): void {
    setStroke([...strokeRef.current, toSignaturePoint(x, y, padWidth)]);
  }

  function endStroke(): void {
    onChange(appendStroke(value, strokeRef.current));
    setStroke([]);
  }

  return (
    <View style={styles.field}>
      <MutedText aria-hidden variant="labelLarge">
        {label}
      </MutedText>
      <StrokeSurface onPoint={addPoint} onStrokeEnd={endStroke}>
        <SignatureImage
          label={label}
          signature={appendStroke(value, visibleStroke)}
          onLayout={({ nativeEvent }) => setPadWidth(nativeEvent.layout.width)}
        />
      </StrokeSurface>
      {value.length === 0 ? (
        <MutedText>{t('signOff.signatureHint')}</MutedText>
      ) : (
        <Notice icon="lock-outline" message={t('signOff.signedHint')}>
          <Button
            mode="outlined"
            tone="neutral"
            label={t('signOff.clear')}
            accessibilityLabel={t('signOff.clearSignature')}
            onPress={() => onChange([])}
          />
        </Notice>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
});

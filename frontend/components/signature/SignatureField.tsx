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
import type { FieldProps } from '../forms/types';
import { MutedText } from '../layouts/MutedText';
import { Row } from '../layouts/Row';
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
      <StrokeSurface onPoint={addPoint} onStrokeEnd={endStroke}>
        <SignatureImage
          label={label}
          signature={appendStroke(value, visibleStroke)}
          onLayout={({ nativeEvent }) => setPadWidth(nativeEvent.layout.width)}
        />
      </StrokeSurface>
      <Row>
        <MutedText style={styles.hint}>{t('signOff.signatureHint')}</MutedText>
        <Button
          mode="text"
          label={t('signOff.clear')}
          accessibilityLabel={t('signOff.clearSignature')}
          isDisabled={value.length === 0}
          onPress={() => onChange([])}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { maxWidth: 520, gap: SPACING.xs },
  hint: { flexGrow: 1, flexBasis: 120 },
});

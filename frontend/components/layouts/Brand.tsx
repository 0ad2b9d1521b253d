import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, Platform } from 'react-native';
import { Text } from 'react-native-paper';
import vectorMark from '../../assets/icon/mark.svg';
import bitmapMark from '../../assets/icon/splash.png';
import { useAppTheme } from '../../hooks/useAppTheme';
import { Row } from './Row';

const MARK_SIZE = 30;
// The SVG is far smaller, but only browsers can decode it.
const MARK_SOURCE = Platform.OS === 'web' ? vectorMark : bitmapMark;

/** The product's mark and name, for a blue background. */
export function Brand(): ReactElement {
  const { t } = useTranslation();
  const color = useAppTheme().colors.onShell;
  return (
    <Row>
      <Image aria-hidden source={MARK_SOURCE} style={{ width: MARK_SIZE, height: MARK_SIZE }} />
      <Text variant="titleLarge" maxFontSizeMultiplier={1.3} style={{ color }}>
        {t('appName')}
      </Text>
    </Row>
  );
}

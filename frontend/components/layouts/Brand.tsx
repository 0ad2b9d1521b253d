import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';
import { useAppTheme } from '../../hooks/useAppTheme';
import { Icon } from '../icons/Icon';
import { Row } from './Row';

/** The product's mark and name, for a blue background. */
export function Brand(): ReactElement {
  const { t } = useTranslation();
  const color = useAppTheme().colors.onShell;
  return (
    <Row>
      <Icon name="clock-check-outline" size={28} color={color} />
      <Text variant="titleLarge" maxFontSizeMultiplier={1.3} style={{ color }}>
        {t('appName')}
      </Text>
    </Row>
  );
}

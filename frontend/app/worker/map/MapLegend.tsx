import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../../components/icons/Icon';
import { Row } from '../../../components/layouts/Row';
import { SPACING } from '../../../constants/theme';
import { useAppTheme } from '../../../hooks/useAppTheme';
import { SITE_ASSIGNMENTS } from '../../../hooks/worker/sites/useMapSites';
import { ASSIGNMENT_APPEARANCES } from './assignmentAppearances';

export function MapLegend(): ReactElement {
  const { t } = useTranslation('map');
  const { tones } = useAppTheme();
  const insets = useSafeAreaInsets();
  return (
    <Row
      role="list"
      aria-label={t('legend.label')}
      style={[styles.legend, { marginBottom: insets.bottom }]}
    >
      {SITE_ASSIGNMENTS.map((assignment) => (
        <Row key={assignment} role="listitem" style={styles.item}>
          <Icon
            name="map-marker"
            size={18}
            color={tones[ASSIGNMENT_APPEARANCES[assignment].tone].color}
          />
          <Text variant="labelMedium">{t(`legend.${assignment}`)}</Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: {
    justifyContent: 'center',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  item: { gap: SPACING.xs },
});

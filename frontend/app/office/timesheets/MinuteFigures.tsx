import { MINUTE_FIELDS, type PayMinutes } from '@crewstamp/core/office';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { MutedText } from '../../../components/layouts/MutedText';
import { Row } from '../../../components/layouts/Row';
import { SPACING } from '../../../constants/theme';
import { useFormat } from '../../../hooks/useFormat';

interface MinuteFiguresProps {
  minutes: PayMinutes;
  otherFigures?: { label: string; value: string }[];
}

/** Shows regular time, and each other kind of time that is not zero. */
export function MinuteFigures({ minutes, otherFigures = [] }: MinuteFiguresProps): ReactElement {
  const { t } = useTranslation('timesheets');
  const { formatDuration } = useFormat();
  const timeFigures = MINUTE_FIELDS.filter(
    (field) => field === 'regularMinutes' || minutes[field] !== 0,
  ).map((field) => ({ label: t(`figures.${field}`), value: formatDuration(minutes[field]) }));
  return (
    <Row style={styles.figures}>
      {[...timeFigures, ...otherFigures].map(({ label, value }) => (
        <View key={label}>
          <MutedText variant="bodySmall">{label}</MutedText>
          <Text variant="titleMedium">{value}</Text>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  figures: { columnGap: SPACING.xl, rowGap: SPACING.sm },
});

import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { SPACING } from '../../../constants/theme';
import { ActionTile } from './ActionTile';
import { usePunchMethods, type PunchMethodOption } from './punchMethods';

interface MethodButtonsProps {
  onSelect: (screen: PunchMethodOption['screen']) => void;
  isDisabled?: boolean;
  /** Further ActionTiles. */
  children?: ReactNode;
}

/** The Scan QR button, above a row of tiles for the other ways to punch. */
export function MethodButtons({
  onSelect,
  isDisabled,
  children,
}: MethodButtonsProps): ReactElement {
  const { t } = useTranslation('clock');
  const otherMethods = usePunchMethods('ScanQr');
  return (
    <>
      <Button
        isLarge
        isDisabled={isDisabled}
        icon="qrcode-scan"
        label={t('screens.ScanQr')}
        onPress={() => onSelect('ScanQr')}
      />
      <View style={styles.tiles}>
        {otherMethods.map(({ screen, icon }) => (
          <ActionTile
            key={screen}
            isDisabled={isDisabled}
            icon={icon}
            label={t(`screens.${screen}`)}
            onPress={() => onSelect(screen)}
          />
        ))}
        {children}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});

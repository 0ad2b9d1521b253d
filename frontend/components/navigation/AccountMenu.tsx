import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Divider, Text } from 'react-native-paper';
import { SPACING } from '../../constants/theme';
import { IconButton } from '../buttons/IconButton';
import type { IconName } from '../icons/Icon';
import { MutedText } from '../layouts/MutedText';
import { ListRow } from '../lists/ListRow';
import { ModalFrame } from '../modals/ModalFrame';

interface AccountMenuProps {
  name: string;
  /** A second line, such as the company's name. */
  detail?: string;
  /** Pressing an item closes the menu. */
  items: readonly { label: string; icon: IconName; onPress: () => void }[];
  /** Controls shown above the items. */
  children?: ReactNode;
}

/** The app bar's account button and its menu. */
export function AccountMenu({ name, detail, items, children }: AccountMenuProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeMenu = (): void => setIsOpen(false);

  return (
    <>
      <IconButton
        icon="account-circle-outline"
        tone="onShell"
        label={t('account')}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ModalFrame
          label={t('account')}
          placement="topRight"
          onDismiss={closeMenu}
          style={styles.menu}
        >
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            <View style={styles.header}>
              <View style={styles.identity}>
                <Text variant="titleMedium">{name}</Text>
                {detail ? <MutedText>{detail}</MutedText> : null}
              </View>
              <IconButton icon="close" label={t('close')} onPress={closeMenu} />
            </View>
            {children}
            <Divider />
            <View>
              {items.map(({ label, icon, onPress }) => (
                <ListRow
                  key={label}
                  label={label}
                  icon={icon}
                  onPress={() => {
                    closeMenu();
                    onPress();
                  }}
                />
              ))}
            </View>
          </ScrollView>
        </ModalFrame>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  menu: { maxWidth: 320 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.sm },
  identity: { flex: 1 },
});

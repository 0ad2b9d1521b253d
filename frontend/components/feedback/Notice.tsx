import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { RADIUS, SPACING } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useVoiceOverAnnouncement } from '../../hooks/useVoiceOverAnnouncement';
import { ButtonRow } from '../buttons/ButtonRow';
import { Icon, type IconName } from '../icons/Icon';

const DEFAULT_ICONS = {
  primary: 'information-outline',
  neutral: 'information-outline',
  working: 'check-circle-outline',
  attention: 'alert-outline',
  error: 'alert-circle-outline',
} as const;

interface NoticeProps {
  message: string;
  title?: string;
  tone?: keyof typeof DEFAULT_ICONS;
  icon?: IconName;
  /** Buttons. Contained ones keep their contrast on every tone. */
  children?: ReactNode;
}

/** An inline banner. Screen readers announce an error when it appears. */
export function Notice({
  message,
  title,
  tone = 'primary',
  icon = DEFAULT_ICONS[tone],
  children,
}: NoticeProps): ReactElement {
  const { container, onContainer: color } = useAppTheme().tones[tone];
  useVoiceOverAnnouncement(tone === 'error' ? message : null);
  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: container }]}
    >
      <Icon name={icon} size={20} color={color} />
      <View style={styles.body}>
        {title ? (
          <Text variant="titleSmall" style={{ color }}>
            {title}
          </Text>
        ) : null}
        <Text variant="bodyMedium" style={{ color }}>
          {message}
        </Text>
        {children ? <ButtonRow style={styles.actions}>{children}</ButtonRow> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.md, borderRadius: RADIUS.md },
  body: { flex: 1 },
  actions: { marginTop: SPACING.sm },
});

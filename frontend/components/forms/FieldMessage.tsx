import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useAppTheme';
import { useVoiceOverAnnouncement } from '../../hooks/useVoiceOverAnnouncement';
import { MutedText } from '../layouts/MutedText';
import type { FieldProps } from './types';

interface FieldMessageProps extends Pick<FieldProps<unknown>, 'error' | 'hint'> {
  id?: string;
}

/** The error or hint below a field. */
export function FieldMessage({ id, error, hint }: FieldMessageProps): ReactElement | null {
  const { t } = useTranslation('errors');
  const styles = useStyles();
  const errorText =
    error && typeof error === 'object' ? t(`field.${error.code}`, { count: error.limit }) : error;
  useVoiceOverAnnouncement(errorText ?? null);

  if (!errorText)
    return hint ? (
      <MutedText id={id} style={styles.message}>
        {hint}
      </MutedText>
    ) : null;

  return (
    <View role="alert" aria-live="polite">
      <MutedText id={id} style={[styles.message, styles.error]}>
        {errorText}
      </MutedText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  message: { paddingTop: SPACING.xs, paddingHorizontal: SPACING.xs, fontSize: 13, lineHeight: 18 },
  error: { color: colors.error },
}));

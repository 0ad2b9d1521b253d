import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useAppTheme';
import { MutedText } from '../layouts/MutedText';
import type { FieldProps } from './types';

interface FieldMessageProps extends Pick<FieldProps<unknown>, 'error' | 'hint'> {
  id?: string;
}

/** The error or hint below a field. */
export function FieldMessage({ id, error, hint }: FieldMessageProps): ReactElement | null {
  const { t } = useTranslation('errors');
  const styles = useStyles();
  if (!error)
    return hint ? (
      <MutedText id={id} style={styles.message}>
        {hint}
      </MutedText>
    ) : null;

  return (
    <MutedText id={id} role="alert" aria-live="polite" style={[styles.message, styles.error]}>
      {typeof error === 'string' ? error : t(`field.${error.code}`, { count: error.limit })}
    </MutedText>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  message: { paddingTop: SPACING.xs, paddingHorizontal: SPACING.xs, fontSize: 13, lineHeight: 18 },
  error: { color: colors.error },
}));

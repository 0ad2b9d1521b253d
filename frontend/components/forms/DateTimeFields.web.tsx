import { useId, type ReactElement } from 'react';
import { View } from 'react-native';
import { DISABLED_OPACITY, FONT_FAMILIES, RADIUS, SPACING } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { FieldMessage } from './FieldMessage';
import { FIELD_HEIGHT, FIELD_TOP_MARGIN, InsetLabel } from './InsetLabel';
import type { DateFieldProps, TimeFieldProps } from './types';

/** The browser's own date or time input, which has a picker and accepts typing. */
function BrowserField({
  label,
  onChange,
  error,
  hint,
  isDisabled,
  ...inputProps
}: DateFieldProps & { type: 'date' | 'time' }): ReactElement {
  const { colors, fonts } = useAppTheme();
  const messageId = useId();
  return (
    <View style={{ marginTop: FIELD_TOP_MARGIN }}>
      <input
        {...inputProps}
        aria-label={label}
        aria-invalid={Boolean(error)}
        aria-describedby={error || hint ? messageId : undefined}
        disabled={isDisabled}
        onChange={(event) => onChange(event.target.value)}
        style={{
          boxSizing: 'border-box',
          width: '100%',
          minHeight: FIELD_HEIGHT,
          paddingBlock: SPACING.md - 1,
          paddingInline: SPACING.lg - 1,
          appearance: 'none',
          border: error ? `2px solid ${colors.error}` : `1px solid ${colors.outline}`,
          borderRadius: RADIUS.sm,
          outlineColor: colors.primary,
          background: 'transparent',
          color: colors.onSurface,
          font: `${fonts.bodyLarge.fontSize}px ${FONT_FAMILIES.regular}`,
          opacity: isDisabled ? DISABLED_OPACITY : 1,
        }}
      />
      <InsetLabel label={label} hasError={Boolean(error)} />
      <FieldMessage id={messageId} error={error} hint={hint} />
    </View>
  );
}

// Without `max`, browsers accept a six-digit year.
export function DateField({ max = '2999-12-31', ...props }: DateFieldProps): ReactElement {
  return <BrowserField {...props} type="date" max={max} />;
}

export function TimeField(props: TimeFieldProps): ReactElement {
  return <BrowserField {...props} type="time" />;
}

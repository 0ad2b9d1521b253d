import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../forms/TextField';
import type { FieldProps } from '../../forms/types';

export function ExternalRefField(props: Omit<FieldProps<string>, 'label'>): ReactElement {
  const { t } = useTranslation('office');
  return (
    <TextField
      {...props}
      label={t('externalRef.label')}
      hint={t('externalRef.hint')}
      autoCapitalize="none"
      autoComplete="off"
    />
  );
}

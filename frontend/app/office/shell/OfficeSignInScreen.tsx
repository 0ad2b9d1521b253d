import { officeSignInSchema } from '@crewstamp/core/office';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native-paper';
import { Button } from '../../../components/buttons/Button';
import { ErrorNotice } from '../../../components/feedback/ErrorNotice';
import { Notice } from '../../../components/feedback/Notice';
import { RadioCards } from '../../../components/forms/RadioCards';
import { SubmitContext, TextField } from '../../../components/forms/TextField';
import type { Option } from '../../../components/forms/types';
import { HeroLayout } from '../../../components/layouts/HeroLayout';
import { FONT_FAMILIES, TOUCH_TARGET_SIZE } from '../../../constants/theme';
import { useIsOfficeSessionExpired, useOfficeSignIn } from '../../../hooks/office/session';
import { useOfficeForm } from '../../../hooks/office/forms/useOfficeForm';
import { useAppTheme } from '../../../hooks/useAppTheme';

export function OfficeSignInScreen(): ReactElement {
  const { t } = useTranslation(['office', 'errors']);
  const { colors, fonts } = useAppTheme();
  const signIn = useOfficeSignIn();
  const isSessionExpired = useIsOfficeSessionExpired();
  const [companyOptions, setCompanyOptions] = useState<Option[] | null>(null);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const form = useOfficeForm({
    schema: officeSignInSchema,
    defaultValues: { email: '', password: '', companyId: '' },
    toInput: (values) => ({ ...values, companyId: companyOptions ? values.companyId : undefined }),
    onSubmit: async (credentials) => {
      const reply = await signIn(credentials);
      if ('companies' in reply) {
        setCompanyOptions(reply.companies.map(({ id, name }) => ({ value: id, label: name })));
      }
    },
  });
  const emailProps = form.getFieldProps('email');
  const companyProps = form.getFieldProps('companyId');

  function changeEmail(email: string): void {
    emailProps.onChange(email);
    if (!companyOptions) return;
    setCompanyOptions(null);
    companyProps.onChange('');
  }

  return (
    <HeroLayout
      headline={t('signIn.headline')}
      tagline={t('signIn.tagline')}
      icon="office-building-outline"
      title={t('signIn.title')}
    >
      {isSessionExpired && <Notice message={t('errors:api.Unauthenticated')} />}
      <SubmitContext value={form.submitForm}>
        <TextField
          {...emailProps}
          onChange={changeEmail}
          label={t('signIn.email')}
          inputMode="email"
          autoComplete="username"
          autoCapitalize="none"
        />
        <TextField
          {...form.getFieldProps('password')}
          label={t('signIn.password')}
          autoComplete="current-password"
          autoCapitalize="none"
          secureTextEntry={!isPasswordVisible}
          right={
            <TextInput.Icon
              icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
              accessibilityLabel={
                isPasswordVisible ? t('signIn.hidePassword') : t('signIn.showPassword')
              }
              onPress={() => setIsPasswordVisible(!isPasswordVisible)}
              style={{ width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE }}
            />
          }
        />
      </SubmitContext>
      {companyOptions && (
        <RadioCards {...companyProps} label={t('signIn.company')} options={companyOptions} />
      )}
      <ErrorNotice message={form.errorMessage} />
      <Button label={t('signIn.submit')} isLoading={form.isSubmitting} onPress={form.submitForm} />
      <a
        href="/auth/forgot-password"
        style={{
          color: colors.primary,
          font: `${fonts.labelLarge.fontSize}px/${TOUCH_TARGET_SIZE}px ${FONT_FAMILIES.bold}`,
          textAlign: 'center',
        }}
      >
        {t('signIn.forgotPassword')}
      </a>
    </HeroLayout>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { FormStatus } from '../../../hooks/office/forms/useOfficeForm';
import { Button } from '../../buttons/Button';
import { ButtonRow } from '../../buttons/ButtonRow';
import { SubmitContext } from '../../forms/TextField';
import { Notice } from '../../feedback/Notice';
import { Screen } from '../../layouts/Screen';
import { UnsavedChangesGuard } from '../../navigation/UnsavedChangesGuard';

interface FormFrameProps {
  form: FormStatus;
  /** Defaults to "Save". */
  submitLabel?: string;
  children: ReactNode;
}

/** A form screen with Cancel and Save. Enter submits it, and leaving with changes asks first. */
export function FormFrame({ form, submitLabel, children }: FormFrameProps): ReactElement {
  const { t } = useTranslation(['common', 'errors']);
  const navigation = useNavigation();
  const errorMessage = form.hasFieldErrors ? t('errors:api.InvalidInput') : form.errorMessage;

  const focusInvalidField = useEffectEvent(() => {
    if (form.hasFieldErrors) document.querySelector<HTMLElement>('[aria-invalid="true"]')?.focus();
  });
  useEffect(() => {
    if (!form.isSubmitting) focusInvalidField();
  }, [form.isSubmitting]);

  return (
    <Screen
      footer={
        <>
          {errorMessage ? <Notice tone="error" message={errorMessage} /> : null}
          <ButtonRow style={styles.actions}>
            {navigation.canGoBack() && (
              <Button mode="text" label={t('cancel')} onPress={navigation.goBack} />
            )}
            <Button
              label={submitLabel ?? t('save')}
              isLoading={form.isSubmitting}
              onPress={form.submitForm}
              style={styles.submitButton}
            />
          </ButtonRow>
        </>
      }
    >
      <SubmitContext value={form.submitForm}>{children}</SubmitContext>
      <UnsavedChangesGuard isDirty={form.isDirty && !form.isSubmitting} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { justifyContent: 'flex-end' },
  submitButton: { minWidth: 140 },
});

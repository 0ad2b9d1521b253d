import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ScrollView } from 'react-native';
import type { FormStatus } from '../../../hooks/office/forms/useOfficeForm';
import { useBreakpoint } from '../../../hooks/useBreakpoint';
import { Button } from '../../buttons/Button';
import { ButtonRow } from '../../buttons/ButtonRow';
import { ErrorNotice } from '../../feedback/ErrorNotice';
import { SubmitContext } from '../../forms/TextField';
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
  const { t } = useTranslation();
  const navigation = useNavigation();
  const scrollRef = useRef<ScrollView & HTMLElement>(null);
  // On a phone, two buttons with long labels stack. The app bar's Back does the same as Cancel.
  const hasCancelButton = useBreakpoint('wide') && navigation.canGoBack();

  const showFirstError = useEffectEvent(() => {
    if (!form.hasFieldErrors) return;
    const firstError = scrollRef.current?.querySelector('[role="alert"]');
    const field = firstError?.parentElement;
    // A picker is a button, which has no `aria-invalid`.
    const control =
      field?.querySelector<HTMLElement>('[aria-invalid="true"]') ?? field?.querySelector('button');
    control?.focus({ preventScroll: true });
    firstError?.scrollIntoView({ block: 'center' });
  });
  useEffect(() => {
    if (!form.isSubmitting) showFirstError();
  }, [form.isSubmitting]);

  return (
    <Screen
      scrollRef={scrollRef}
      footer={
        <>
          <ErrorNotice message={form.errorSummary} />
          <ButtonRow style={styles.actions}>
            {hasCancelButton && (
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

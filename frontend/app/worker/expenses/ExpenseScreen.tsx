import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View, type ScrollView } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { ButtonRow } from '../../../components/buttons/ButtonRow';
import { DeleteDraftButton } from '../../../components/buttons/DeleteDraftButton';
import { ErrorNotice } from '../../../components/feedback/ErrorNotice';
import { Notice } from '../../../components/feedback/Notice';
import { Screen } from '../../../components/layouts/Screen';
import { scrollToSection } from '../../../components/layouts/scrollToSection';
import { UnsavedChangesGuard } from '../../../components/navigation/UnsavedChangesGuard';
import { useOfferedJobs } from '../../../hooks/worker/expenses';
import { useExpenseEditor } from '../../../hooks/worker/useExpenseEditor';
import type { WorkerScreenProps } from '../routes';
import { ExpenseDetails } from './ExpenseDetails';
import { ExpenseSummary } from './ExpenseSummary';
import { JOB_FIELD_NAMES, JobFields } from './JobFields';
import { MileageFields } from './MileageFields';
import { PurchaseFields } from './PurchaseFields';
import { ReceiptFields } from './ReceiptFields';

/** Edits a receipt or a mileage claim. */
export function ExpenseScreen({
  route,
  navigation,
}: WorkerScreenProps<'Expense' | 'Mileage'>): ReactElement {
  const { t } = useTranslation(['expenses', 'common']);
  const editor = useExpenseEditor({ ...route.params, isMileage: route.name === 'Mileage' });
  const { stored, isLocked, saveErrorMessage } = editor;
  const hasNoClient = useOfferedJobs().clients.length === 0 && editor.fields.clientId === null;
  const scrollRef = useRef<ScrollView>(null);
  const costFieldsRef = useRef<View>(null);
  const jobFieldsRef = useRef<View>(null);
  const [isFinished, setIsFinished] = useState(false);

  // Puts the id in a browser's URL, so that a reload opens the same expense.
  const storedId = stored?.id;
  useEffect(() => {
    if (storedId) navigation.setParams({ expenseId: storedId });
  }, [navigation, storedId]);

  // Leaves after a render, so that the guard has seen the successful write.
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [navigation, isFinished]);

  /** Without errors, scrolls to the top, where the new status is. */
  function scrollToFirstError(invalidFields: string[]): void {
    if (invalidFields.length === 0 || invalidFields.includes('photoIds')) {
      scrollRef.current?.scrollTo({ y: 0 });
      return;
    }
    const hasOnlyJobErrors = invalidFields.every((name) => JOB_FIELD_NAMES.includes(name));
    const fieldsRef = hasOnlyJobErrors ? jobFieldsRef : costFieldsRef;
    scrollToSection(scrollRef.current, fieldsRef.current);
  }

  async function submitExpense(): Promise<void> {
    Keyboard.dismiss();
    scrollToFirstError(Object.keys(await editor.submit()));
  }

  if (stored && isLocked) {
    return (
      <Screen
        scrollRef={scrollRef}
        footer={<Button label={t('common:done')} onPress={() => setIsFinished(true)} />}
      >
        <ExpenseSummary expense={stored} />
        {!stored.fields.trip && <ReceiptFields editor={editor} />}
        <ExpenseDetails expense={stored} />
      </Screen>
    );
  }

  const editorActions = (
    <>
      <ErrorNotice message={saveErrorMessage} />
      <ButtonRow isAlwaysFilled>
        <Button
          mode="outlined"
          label={t('saveDraft')}
          onPress={() => editor.saveDraft().then(setIsFinished)}
        />
        <Button
          label={t('submit')}
          isDisabled={editor.photoStatus === 'Importing'}
          onPress={submitExpense}
        />
      </ButtonRow>
    </>
  );

  return (
    <Screen scrollRef={scrollRef} footer={editorActions}>
      {stored && <ExpenseSummary expense={stored} />}
      {hasNoClient && <Notice tone="attention" message={t('noClients')} />}
      {!editor.fields.trip && <ReceiptFields editor={editor} />}
      <View ref={costFieldsRef} collapsable={false}>
        {editor.fields.trip ? (
          <MileageFields editor={editor} trip={editor.fields.trip} />
        ) : (
          <PurchaseFields editor={editor} />
        )}
      </View>
      <View ref={jobFieldsRef} collapsable={false}>
        <JobFields editor={editor} />
      </View>
      {stored?.status === 'Draft' && (
        <DeleteDraftButton
          hasPhotos={editor.photos.length > 0}
          onDelete={() => editor.deleteDraft().then(setIsFinished)}
        />
      )}
      <UnsavedChangesGuard isDirty={saveErrorMessage !== null} />
    </Screen>
  );
}

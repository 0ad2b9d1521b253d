import { MAX_NOTE_LENGTH, MAX_PHOTOS_PER_STAGE, PHOTO_STAGES } from '@crewstamp/core';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View, type ScrollView } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { DeleteDraftButton } from '../../../components/buttons/DeleteDraftButton';
import { ErrorNotice } from '../../../components/feedback/ErrorNotice';
import { TextField } from '../../../components/forms/TextField';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Fieldset } from '../../../components/layouts/Fieldset';
import { Notice } from '../../../components/feedback/Notice';
import { PageHeading } from '../../../components/layouts/PageHeading';
import { Screen } from '../../../components/layouts/Screen';
import { scrollToSection } from '../../../components/layouts/scrollToSection';
import { UnsavedChangesGuard } from '../../../components/navigation/UnsavedChangesGuard';
import {
  useInitialSignOff,
  useSignOffEditor,
  useSignOffPhotos,
} from '../../../hooks/worker/signOffs';
import { useWorkOrder } from '../../../hooks/worker/workOrders';
import type { LocalSignOff } from '../../../services/store/records';
import { PhotoField } from '../photos/PhotoField';
import type { WorkerScreenProps } from '../routes';
import { CompleteDialog } from '../workOrders/CompleteDialog';
import { ChecklistFields, CustomerFields } from './signOffFields';

interface SignOffFormProps {
  initialDraft: LocalSignOff;
  /** True when the order was cancelled or given to someone else. */
  isOrderWithdrawn: boolean;
  onFinished: () => void;
}

function SignOffForm({
  initialDraft,
  isOrderWithdrawn,
  onFinished,
}: SignOffFormProps): ReactElement {
  const { t } = useTranslation('workOrders');
  const editor = useSignOffEditor(initialDraft);
  const { draft, errors, errorMessage, changeFields } = editor;
  const photoEditors = {
    Before: useSignOffPhotos(editor, 'Before'),
    After: useSignOffPhotos(editor, 'After'),
  };
  const isImporting = PHOTO_STAGES.some((stage) => photoEditors[stage].photoStatus === 'Importing');
  // Signed fields are disabled and not hidden, so that the pad does not move between two strokes.
  const isSigned = draft.fields.signature.length > 0;
  const scrollRef = useRef<ScrollView>(null);
  const customerFieldsRef = useRef<View>(null);
  const [isCompleting, setIsCompleting] = useState(false);
  const [isFinished, setIsFinished] = useState(false);

  // Leaves after a render, so that the guard has seen the successful write.
  useEffect(() => {
    if (isFinished && !isCompleting) onFinished();
  }, [isFinished, isCompleting, onFinished]);

  function requestCompletion(): void {
    Keyboard.dismiss();
    if (editor.validate()) setIsCompleting(true);
    else scrollToSection(scrollRef.current, customerFieldsRef.current);
  }

  const footer = (
    <>
      <ErrorNotice message={errorMessage} />
      <Button
        icon="check"
        label={t('signOff.complete')}
        isDisabled={isImporting}
        onPress={requestCompletion}
      />
    </>
  );

  return (
    <Screen scrollRef={scrollRef} footer={footer}>
      <PageHeading title={draft.orderTitle} subtitle={t('signOff.subtitle')} />
      {isOrderWithdrawn && <Notice tone="attention" message={t('signOff.withdrawnNotice')} />}
      <ChecklistFields editor={editor} isSigned={isSigned} />
      {PHOTO_STAGES.map((stage) => (
        <PhotoField
          key={stage}
          editor={photoEditors[stage]}
          ownerUrl={`/sign-offs/${draft.id}`}
          legend={t(`signOff.stages.${stage}`)}
          cameraText={{
            title: t(`signOff.stages.${stage}`),
            explanation: t('signOff.cameraExplanation'),
            hint: t(`signOff.cameraHints.${stage}`),
          }}
          getPhotoTitle={(number) => t(`signOff.photoTitles.${stage}`, { number })}
          maxPhotoCount={MAX_PHOTOS_PER_STAGE}
          isDisabled={isSigned}
        />
      ))}
      <Fieldset legend={t('signOff.notes')}>
        <TextField
          multiline
          label={t('signOff.notesLabel')}
          hint={t('signOff.notesHint')}
          maxLength={MAX_NOTE_LENGTH}
          value={draft.fields.notes}
          error={errors.notes}
          isDisabled={isSigned}
          onChange={(notes) => changeFields({ notes })}
        />
      </Fieldset>
      <View ref={customerFieldsRef} collapsable={false}>
        <CustomerFields editor={editor} isSigned={isSigned} />
      </View>
      {editor.isStored && (
        <DeleteDraftButton
          hasPhotos={draft.photos.length > 0}
          onDelete={() => editor.discard().then(setIsFinished)}
        />
      )}
      <CompleteDialog
        isVisible={isCompleting}
        onComplete={() => editor.submit().then(() => setIsFinished(true))}
        onDismiss={() => setIsCompleting(false)}
      />
      <UnsavedChangesGuard isDirty={errorMessage !== null && !isFinished} />
    </Screen>
  );
}

export function SignOffScreen({ route, navigation }: WorkerScreenProps<'SignOff'>): ReactElement {
  const { t } = useTranslation('workOrders');
  const { workOrderId } = route.params;
  const order = useWorkOrder(workOrderId);
  const initialDraft = useInitialSignOff(workOrderId, order);

  return initialDraft ? (
    <SignOffForm
      initialDraft={initialDraft}
      isOrderWithdrawn={!order || order.status === 'Cancelled'}
      onFinished={navigation.goBack}
    />
  ) : (
    <Screen>
      <EmptyState icon="clipboard-text-outline" title={t('missing')} message={t('missingHint')} />
    </Screen>
  );
}

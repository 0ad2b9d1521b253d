import {
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PHOTOS_PER_STAGE,
  PHOTO_STAGES,
} from '@crewstamp/core';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View, type ScrollView } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { DeleteDraftButton } from '../../../components/buttons/DeleteDraftButton';
import { Checkbox } from '../../../components/forms/Checkbox';
import { TextField } from '../../../components/forms/TextField';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Fieldset } from '../../../components/layouts/Fieldset';
import { Notice } from '../../../components/feedback/Notice';
import { PageHeading } from '../../../components/layouts/PageHeading';
import { Screen } from '../../../components/layouts/Screen';
import { UnsavedChangesGuard } from '../../../components/navigation/UnsavedChangesGuard';
import { SignatureField } from '../../../components/signature/SignatureField';
import {
  useInitialSignOff,
  useSignOffEditor,
  useSignOffPhotos,
  type SignOffEditor,
} from '../../../hooks/worker/signOffs';
import { useWorkOrders } from '../../../hooks/worker/workOrders';
import type { LocalSignOff } from '../../../services/store/records';
import { PhotoField } from '../photos/PhotoField';
import type { WorkerScreenProps } from '../routes';
import { CompleteDialog } from '../workOrders/CompleteDialog';

function ChecklistFields({ editor }: { editor: SignOffEditor }): ReactElement | null {
  const { t } = useTranslation('workOrders');
  const { checklist } = editor.draft.fields;
  if (checklist.length === 0) return null;

  function setItemDone(text: string, isDone: boolean): void {
    editor.changeFields({
      checklist: checklist.map((item) => (item.text === text ? { text, isDone } : item)),
    });
  }

  return (
    <Fieldset legend={t('signOff.checklist')}>
      <View>
        {checklist.map(({ text, isDone }) => (
          <Checkbox
            key={text}
            label={text}
            value={isDone}
            onChange={(value) => setItemDone(text, value)}
          />
        ))}
      </View>
    </Fieldset>
  );
}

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
  const scrollRef = useRef<ScrollView>(null);
  const [isCompleting, setIsCompleting] = useState(false);
  const [isFinished, setIsFinished] = useState(false);

  // Leaves after a render, so that the guard has seen the successful write.
  useEffect(() => {
    if (isFinished && !isCompleting) onFinished();
  }, [isFinished, isCompleting, onFinished]);

  function requestCompletion(): void {
    Keyboard.dismiss();
    if (editor.validate()) setIsCompleting(true);
    else scrollRef.current?.scrollToEnd();
  }

  const footer = (
    <>
      {errorMessage ? <Notice tone="error" message={errorMessage} /> : null}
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
      <ChecklistFields editor={editor} />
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
          onChange={(notes) => changeFields({ notes })}
        />
      </Fieldset>
      <Fieldset legend={t('signOff.customer')}>
        <TextField
          label={t('signOff.customerName')}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
          maxLength={MAX_NAME_LENGTH}
          value={draft.fields.customerName}
          error={errors.customerName}
          onChange={(customerName) => changeFields({ customerName })}
        />
        <SignatureField
          label={t('signOff.signature')}
          value={draft.fields.signature}
          onChange={(signature) => changeFields({ signature })}
        />
      </Fieldset>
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
  const order = useWorkOrders().find(({ id }) => id === workOrderId);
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

import {
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PHOTOS_PER_STAGE,
  PHOTO_STAGES,
  type Signature,
} from '@crewstamp/core';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View, type ScrollView } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { DeleteDraftButton } from '../../../components/buttons/DeleteDraftButton';
import { ErrorNotice } from '../../../components/feedback/ErrorNotice';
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
import { useWorkOrder } from '../../../hooks/worker/workOrders';
import type { LocalSignOff } from '../../../services/store/records';
import { PhotoField } from '../photos/PhotoField';
import type { WorkerScreenProps } from '../routes';
import { CompleteDialog } from '../workOrders/CompleteDialog';

interface SignOffFieldsProps {
  editor: SignOffEditor;
  isSigned: boolean;
}

function ChecklistFields({ editor, isSigned }: SignOffFieldsProps): ReactElement | null {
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
            isDisabled={isSigned}
            onChange={(value) => setItemDone(text, value)}
          />
        ))}
      </View>
    </Fieldset>
  );
}

function CustomerFields({ editor, isSigned }: SignOffFieldsProps): ReactElement {
  const { t } = useTranslation('workOrders');
  const { draft, errors, changeFields } = editor;
  const isNamed = draft.fields.customerName.trim() !== '';
  // A signature requires a name, so a missing one can still be entered.
  const [wasNamedAtSigning, setWasNamedAtSigning] = useState(isNamed);

  function changeSignature(signature: Signature): void {
    setWasNamedAtSigning(isNamed);
    changeFields({ signature });
  }

  return (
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
        isDisabled={isSigned && wasNamedAtSigning}
        onChange={(customerName) => changeFields({ customerName })}
      />
      <SignatureField
        label={t('signOff.signature')}
        value={draft.fields.signature}
        onChange={changeSignature}
      />
      {isSigned && <Notice icon="lock-outline" message={t('signOff.signedHint')} />}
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
  // Signed fields are disabled and not hidden, so that the pad does not move between two strokes.
  const isSigned = draft.fields.signature.length > 0;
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
      <CustomerFields editor={editor} isSigned={isSigned} />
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

import { MAX_NAME_LENGTH, type Signature } from '@crewstamp/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Checkbox } from '../../../components/forms/Checkbox';
import { TextField } from '../../../components/forms/TextField';
import { Fieldset } from '../../../components/layouts/Fieldset';
import { SignatureField } from '../../../components/signature/SignatureField';
import type { SignOffEditor } from '../../../hooks/worker/signOffs';

interface SignOffFieldsProps {
  editor: SignOffEditor;
  isSigned: boolean;
}

export function ChecklistFields({ editor, isSigned }: SignOffFieldsProps): ReactElement | null {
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

export function CustomerFields({ editor, isSigned }: SignOffFieldsProps): ReactElement {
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
    </Fieldset>
  );
}

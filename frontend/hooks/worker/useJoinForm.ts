import { nameSchema, shortCodeSchema, validateInput, type FieldError } from '@crewstamp/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFieldServices } from '../../contexts/FieldServicesContext';
import { joinCompany } from '../../services/access/deviceStatus';
import { RequestFailure } from '../../services/api/requestFailure';
import { useRejectionText } from './sync/useRejectionText';

interface JoinField {
  value: string;
  onChange(value: string): void;
  error?: string | FieldError;
}

interface JoinForm {
  codeField: JoinField;
  nameField: JoinField;
  failureMessage: string | null;
  isSubmitting: boolean;
  submit(): Promise<void>;
}

export function useJoinForm(): JoinForm {
  const { t } = useTranslation(['access', 'errors']);
  const services = useFieldServices();
  const describeRejection = useRejectionText();
  const [codeText, setCodeText] = useState('');
  const [nameText, setNameText] = useState(services.platform.system.deviceName);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const joinCode = validateInput(shortCodeSchema, codeText);
  const name = validateInput(nameSchema, nameText);

  async function submitJoinRequest(): Promise<void> {
    setWasSubmitted(true);
    setFailureMessage(null);
    if (!joinCode.isValid || !name.isValid) return;
    setIsSubmitting(true);
    try {
      await joinCompany(services, { joinCode: joinCode.value, name: name.value });
    } catch (error) {
      const code = error instanceof RequestFailure ? error.details.code : undefined;
      setFailureMessage(code ? describeRejection({ code }) : t('errors:offline'));
    }
    setIsSubmitting(false);
  }

  return {
    codeField: {
      value: codeText,
      onChange: setCodeText,
      error: wasSubmitted && !joinCode.isValid ? t('join.codeInvalid') : undefined,
    },
    nameField: {
      value: nameText,
      onChange: setNameText,
      error: wasSubmitted && !name.isValid ? name.fields.body : undefined,
    },
    failureMessage,
    isSubmitting,
    submit: submitJoinRequest,
  };
}

import { validateInput, type FieldError, type Schema } from '@crewstamp/core';
import {
  get,
  set,
  useForm,
  useWatch,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Path,
  type PathValue,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FieldProps } from '../../../components/forms/types';
import { useSnackbar } from '../../../contexts/SnackbarContext';
import { OfficeApiError } from '../../../services/office/officeApi';
import { useDescribeError } from '../api/useDescribeError';

interface OfficeFormOptions<Values, Input> {
  /** The schema from core/ that the server applies too. */
  schema: Schema<Input>;
  defaultValues: Values;
  /** Converts typed text to the input of `schema`. Field names must stay the same. */
  toInput?: (values: Values) => unknown;
  /** When this rejects, the server's field errors appear beside their fields. */
  onSubmit: (input: Input) => Promise<void>;
  /** Shown in a snackbar after `onSubmit` resolves. */
  successMessage?: string;
  /** Replaces a field's general text for the code `Invalid` with one that names the format. */
  invalidMessages?: Partial<Record<keyof Values, string>>;
}

export interface FormStatus {
  submitForm: () => Promise<void>;
  isDirty: boolean;
  isSubmitting: boolean;
  /** Why the last submission failed. */
  errorMessage: string | undefined;
  hasFieldErrors: boolean;
  /** `errorMessage`, or a request to check the invalid fields, which can be out of view. */
  errorSummary: string | undefined;
}

export interface OfficeForm<Values extends FieldValues> extends FormStatus {
  /** Shows the field errors as `submitForm` does, and submits nothing. */
  validateForm: () => Promise<void>;
  /** Returns `value`, `onChange` and `error`, to be spread on a field. */
  getFieldProps: <Name extends Path<Values>>(
    name: Name,
  ) => Pick<FieldProps<PathValue<Values, Name>>, 'value' | 'onChange' | 'error'>;
}

export function useOfficeForm<Values extends FieldValues, Input>({
  schema,
  defaultValues,
  toInput = (values) => values,
  onSubmit,
  successMessage,
  invalidMessages = {},
}: OfficeFormOptions<Values, Input>): OfficeForm<Values> {
  const { t } = useTranslation(['errors', 'office']);
  const showSnackbar = useSnackbar();
  const describeError = useDescribeError();

  function toFormError(
    path: string,
    { code, limit }: FieldError,
  ): { type: string; message: string } {
    const fieldMessage = code === 'Invalid' ? invalidMessages[path] : undefined;
    return { type: code, message: fieldMessage ?? t(`field.${code}`, { count: limit }) };
  }

  const form = useForm<Values, unknown, Input>({
    defaultValues: defaultValues as DefaultValues<Values>,
    resolver: (values) => {
      const result = validateInput(schema, toInput(values));
      if (result.isValid) return { values: result.value, errors: {} };
      const errors: FieldErrors<Values> = {};
      for (const [path, error] of Object.entries(result.fields))
        set(errors, path, toFormError(path, error));
      return { values: {}, errors };
    },
  });
  const values = useWatch({ control: form.control });
  const { errors, isDirty, isSubmitting, isSubmitted } = form.formState;
  const hasFieldErrors = Object.keys(errors).some((name) => name !== 'root');

  function showServerError(error: unknown): void {
    const fields = error instanceof OfficeApiError ? error.details?.fields : undefined;
    const formFields = Object.entries(fields ?? {}).filter(
      ([path]) => get(values, path) !== undefined,
    );
    for (const [path, fieldError] of formFields)
      form.setError(path as Path<Values>, toFormError(path, fieldError));
    if (formFields.length === 0) form.setError('root', { message: describeError(error) });
  }

  async function submitInput(input: Input): Promise<void> {
    try {
      await onSubmit(input);
      form.reset(form.getValues());
      if (successMessage) showSnackbar(successMessage);
    } catch (error) {
      showServerError(error);
    }
  }

  return {
    isDirty,
    isSubmitting,
    errorMessage: errors.root?.message,
    hasFieldErrors,
    errorSummary: hasFieldErrors ? t('office:checkFields') : errors.root?.message,
    submitForm: async () => {
      if (!isSubmitting) await form.handleSubmit(submitInput)();
    },
    validateForm: () => form.handleSubmit(() => undefined)(),
    getFieldProps: (name) => ({
      value: get(values, name),
      error: form.getFieldState(name, form.formState).error?.message,
      onChange: (value) =>
        form.setValue(name, value, { shouldDirty: true, shouldValidate: isSubmitted }),
    }),
  };
}

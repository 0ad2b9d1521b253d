import {
  isCodedFormat,
  PAYROLL_CODE_SCHEMAS,
  type CodedFormat,
  type PayrollCodes,
} from '@crewstamp/core/office';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../../components/forms/TextField';
import { Fieldset } from '../../../components/layouts/Fieldset';
import { MutedText } from '../../../components/layouts/MutedText';
import { FormFrame } from '../../../components/office/form/FormFrame';
import { useSaveCompany } from '../../../hooks/office/company/company';
import { useOfficeSession } from '../../../hooks/office/session';
import { useOfficeForm } from '../../../hooks/office/forms/useOfficeForm';
import { NotFoundScreen } from '../shell/NotFoundScreen';
import type { OfficeScreenProps } from '../shell/section';

type CodeName = { [Format in CodedFormat]: keyof Required<PayrollCodes>[Format] }[CodedFormat];

function CodesForm({
  format,
  onSaved,
}: {
  format: CodedFormat;
  onSaved: () => void;
}): ReactElement {
  const { t } = useTranslation('payroll');
  const codes: Record<string, string> = useOfficeSession().company.payrollCodes[format] ?? {};
  const saveCompany = useSaveCompany();
  const schema = PAYROLL_CODE_SCHEMAS[format];
  const names = Object.keys(schema.shape) as CodeName[];
  const { getFieldProps, ...form } = useOfficeForm<Record<string, string>, object>({
    schema,
    defaultValues: Object.fromEntries(names.map((name) => [name, codes[name] ?? ''])),
    onSubmit: async (input) => {
      await saveCompany.mutateAsync({ payrollCodes: { [format]: input } });
      onSaved();
    },
    successMessage: t('codes.saved'),
  });

  return (
    <FormFrame form={form}>
      <Fieldset legend={t(`files.${format}.name`)}>
        <MutedText>{t(`codes.hints.${format}`)}</MutedText>
        {names.map((name) => (
          <TextField
            key={name}
            {...getFieldProps(name)}
            label={t(`codes.fields.${name}`)}
            autoCapitalize="none"
            autoComplete="off"
          />
        ))}
      </Fieldset>
    </FormFrame>
  );
}

export function PayrollCodesScreen({
  navigation,
  route,
}: OfficeScreenProps<'PayrollCodes'>): ReactElement {
  const { format } = route.params;
  return isCodedFormat(format) ? (
    <CodesForm format={format} onSaved={navigation.goBack} />
  ) : (
    <NotFoundScreen />
  );
}

import { LANGUAGES, ROLES, type Language, type Role } from '@crewstamp/core';
import { personChangeSchema, type Person } from '@crewstamp/core/office';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerField } from '../../../components/forms/PickerField';
import { RadioCards } from '../../../components/forms/RadioCards';
import { TextField } from '../../../components/forms/TextField';
import { DateField } from '../../../components/forms/DateTimeFields';
import { FieldColumns } from '../../../components/layouts/FieldColumns';
import { Fieldset } from '../../../components/layouts/Fieldset';
import { ExternalRefField } from '../../../components/office/form/ExternalRefField';
import { FormFrame } from '../../../components/office/form/FormFrame';
import { formatTimeZone, TimeZoneField } from '../../../components/office/form/TimeZoneField';
import { QueryView } from '../../../components/office/QueryView';
import { getLanguageOption } from '../../../constants/preferences';
import { parseOptionalText } from '../../../hooks/office/forms/formValues';
import { usePerson, useSavePerson } from '../../../hooks/office/company/people';
import { useOfficeSession } from '../../../hooks/office/session';
import { useOfficeForm } from '../../../hooks/office/forms/useOfficeForm';
import { useCompanyToday } from '../../../hooks/office/dates';
import { useLanguage } from '../../../hooks/useLanguage';
import type { OfficeScreenProps } from '../shell/section';

interface PersonFormProps {
  person?: Person;
  onSaved: (person: Person) => void;
}

interface RoleValues {
  role: Role;
  firm: string;
}

function parseFirm({ role, firm }: RoleValues): string | null {
  return role === 'Subcontractor' ? parseOptionalText(firm) : null;
}

/** Another firm counts as another role, because payroll totals subcontractors by firm. */
function isRoleChanged(person: Person | undefined, values: RoleValues): boolean {
  return person !== undefined && (person.role !== values.role || person.firm !== parseFirm(values));
}

/** Returns the office's language, or the administrator's own when the office does not have it. */
function useDefaultLanguage(): Language {
  const { language, availableLanguages } = useLanguage();
  const ownLanguage = useOfficeSession().person.language;
  return availableLanguages.includes(ownLanguage) ? language : ownLanguage;
}

function PersonForm({ person, onSaved }: PersonFormProps): ReactElement {
  const { t } = useTranslation(['people', 'common']);
  const { company } = useOfficeSession();
  const today = useCompanyToday();
  const defaultLanguage = useDefaultLanguage();
  const savePerson = useSavePerson();
  const { getFieldProps, ...form } = useOfficeForm({
    schema: personChangeSchema,
    defaultValues: {
      displayName: person?.displayName ?? '',
      email: person?.email ?? '',
      phone: person?.phone ?? '',
      language: person?.language ?? defaultLanguage,
      role: person?.role ?? 'Worker',
      firm: person?.firm ?? '',
      roleSince: '',
      payrollNumber: person?.payrollNumber ?? '',
      timeZone: person?.timeZone ?? null,
      externalRef: person?.externalRef ?? '',
    },
    toInput: (values) => ({
      ...values,
      phone: parseOptionalText(values.phone),
      firm: parseFirm(values),
      roleSince: isRoleChanged(person, values) ? parseOptionalText(values.roleSince) : null,
      payrollNumber: parseOptionalText(values.payrollNumber),
      externalRef: parseOptionalText(values.externalRef),
    }),
    onSubmit: async (data) => onSaved(await savePerson.mutateAsync({ id: person?.id, data })),
    successMessage: t('saved'),
  });
  const roleProps = getFieldProps('role');
  const firmProps = getFieldProps('firm');
  const timeZoneProps = getFieldProps('timeZone');

  return (
    <FormFrame form={form}>
      <Fieldset legend={t('legends.contact')}>
        <FieldColumns>
          <TextField
            {...getFieldProps('displayName')}
            label={t('fields.displayName')}
            autoCapitalize="words"
            autoComplete="off"
            autoFocus={!person}
          />
          <TextField
            {...getFieldProps('email')}
            label={t('fields.email')}
            hint={t('hints.email')}
            inputMode="email"
            autoCapitalize="none"
            autoComplete="off"
          />
        </FieldColumns>
        <FieldColumns>
          <TextField
            {...getFieldProps('phone')}
            label={t('fields.phone')}
            hint={t('hints.phone')}
            inputMode="tel"
            autoComplete="off"
          />
          <PickerField
            {...getFieldProps('language')}
            label={t('common:language.label')}
            hint={t('hints.language')}
            options={LANGUAGES.map(getLanguageOption)}
          />
        </FieldColumns>
      </Fieldset>
      <Fieldset legend={t('fields.role')}>
        <RadioCards
          {...roleProps}
          isLabelHidden
          label={t('fields.role')}
          options={ROLES.map((role) => ({
            value: role,
            label: t(`common:roles.${role}`),
            description: t(`roleDescriptions.${role}`),
          }))}
        />
        {roleProps.value === 'Subcontractor' && (
          <TextField {...firmProps} label={t('fields.firm')} hint={t('hints.firm')} />
        )}
        {isRoleChanged(person, { role: roleProps.value, firm: firmProps.value }) && (
          <DateField
            {...getFieldProps('roleSince')}
            label={t('fields.roleSince')}
            hint={t('hints.roleSince')}
            max={today}
          />
        )}
      </Fieldset>
      <Fieldset legend={t('legends.payroll')}>
        <FieldColumns>
          <TextField
            {...getFieldProps('payrollNumber')}
            label={t('fields.payrollNumber')}
            hint={t('hints.payrollNumber')}
          />
          <ExternalRefField {...getFieldProps('externalRef')} />
        </FieldColumns>
        <TimeZoneField
          {...timeZoneProps}
          label={t('fields.timeZone')}
          hint={t('hints.timeZone', { timeZone: formatTimeZone(company.timeZone) })}
          onClear={() => timeZoneProps.onChange(null)}
        />
      </Fieldset>
    </FormFrame>
  );
}

export function NewPersonScreen({ navigation }: OfficeScreenProps<'NewPerson'>): ReactElement {
  return <PersonForm onSaved={({ id }) => navigation.replace('Person', { id })} />;
}

export function EditPersonScreen({
  navigation,
  route,
}: OfficeScreenProps<'EditPerson'>): ReactElement {
  return (
    <QueryView query={usePerson(route.params.id)}>
      {(person) => <PersonForm person={person} onSaved={() => navigation.goBack()} />}
    </QueryView>
  );
}

import { isWorkOrderOpen } from '@crewstamp/core';
import {
  listMemberIds,
  newJobSchema,
  type Job,
  type NewJob,
  type OfficeWorkOrder,
} from '@crewstamp/core/office';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../../../components/forms/TextField';
import { FieldColumns } from '../../../../components/layouts/FieldColumns';
import { Fieldset } from '../../../../components/layouts/Fieldset';
import { FormFrame } from '../../../../components/office/form/FormFrame';
import { HourlyRateField } from '../../../../components/office/form/HourlyRateField';
import { RecordField } from '../../../../components/office/form/RecordField';
import { QueryView } from '../../../../components/office/QueryView';
import { useCompanyToday } from '../../../../hooks/office/dates';
import { parseDate } from '../../../../hooks/office/forms/formValues';
import {
  useJob,
  useSaveJob,
  useScopedChange,
  useWorkOrder,
} from '../../../../hooks/office/workOrders/schedule';
import { useOfficeSession } from '../../../../hooks/office/session';
import { SITE_OPTIONS } from '../../../../hooks/office/company/sites';
import { useOfficeForm } from '../../../../hooks/office/forms/useOfficeForm';
import { useFormat } from '../../../../hooks/useFormat';
import type { OfficeScreenProps } from '../../shell/section';
import { ScopeField, type ScopeContext } from '../changeScope';
import { JobReportCard } from '../JobReportCard';
import { AssigneeField } from './AssigneeField';
import { CrewField } from './CrewField';
import { DoubleBookingNotice, useFormDoubleBookings } from './doubleBookings';
import {
  createJobValues,
  getJobChange,
  readOrderValues,
  toJobInput,
  type JobValues,
} from './jobValues';
import { OrderHeading } from './OrderHeading';
import { RepeatFields, TimeFields } from './TimeFields';

const ACTIVE_SITE_OPTIONS = { ...SITE_OPTIONS, params: { active: true } };

interface JobFormProps {
  initialValues: JobValues;
  /** Omitted for a new job. */
  existing?: { order: OfficeWorkOrder; job: Job; scopeContext: ScopeContext };
  onClose: () => void;
}

function JobForm({ initialValues, existing, onClose }: JobFormProps): ReactElement {
  const { t } = useTranslation(['schedule', 'office']);
  const { company } = useOfficeSession();
  const saveJob = useSaveJob();
  const scopedChange = useScopedChange();
  // Edits are measured against what the form first showed, even after the order is fetched again.
  const [defaultValues] = useState(initialValues);
  const { getFieldProps, ...form } = useOfficeForm({
    schema: newJobSchema,
    defaultValues,
    toInput: (values) => toJobInput(values, company),
    onSubmit: saveInput,
    successMessage: t(existing ? 'form.saved' : 'form.created'),
    invalidMessages: { hourlyRateMinor: t('office:invalidAmount') },
  });
  const scope = getFieldProps('scope').value;
  const doubleBookings = useFormDoubleBookings({ getFieldProps }, existing?.job);
  const isDoubleBooked = doubleBookings.length > 0;

  async function saveInput(input: NewJob): Promise<void> {
    if (existing) {
      const change = getJobChange(toJobInput({ ...defaultValues, scope }, company), input);
      await scopedChange.mutateAsync({ order: existing.order, scope, change });
    } else {
      await saveJob.mutateAsync({ data: input });
    }
    onClose();
  }

  return (
    <FormFrame form={form} submitLabel={isDoubleBooked ? t('form.saveAnyway') : undefined}>
      {existing && (
        <OrderHeading
          order={existing.order}
          scopeContext={existing.scopeContext}
          onStatusChanged={onClose}
        />
      )}
      {existing && <JobReportCard jobId={existing.job.id} />}
      {existing && isWorkOrderOpen(existing.order) && (
        <ScopeField {...getFieldProps('scope')} context={existing.scopeContext} />
      )}
      <Fieldset legend={t('form.job')}>
        <FieldColumns>
          <TextField
            {...getFieldProps('title')}
            label={t('form.title')}
            hint={t('form.titleHint')}
            autoComplete="off"
            autoFocus={!existing}
          />
          <RecordField
            {...getFieldProps('siteId')}
            label={t('form.site')}
            source={ACTIVE_SITE_OPTIONS}
            emptyMessage={t('form.noSites')}
          />
        </FieldColumns>
      </Fieldset>
      <Fieldset legend={t('form.when')}>
        <TimeFields getFieldProps={getFieldProps} />
        {!existing && <RepeatFields getFieldProps={getFieldProps} />}
      </Fieldset>
      <Fieldset legend={t('form.crew')}>
        {isDoubleBooked && <DoubleBookingNotice orders={doubleBookings} />}
        {scope === 'Order' ? (
          <AssigneeField {...getFieldProps('assigneeId')} />
        ) : (
          <CrewField {...getFieldProps('assigneeIds')} lead={getFieldProps('leadId')} />
        )}
      </Fieldset>
      <Fieldset legend={t('form.notes')}>
        <TextField {...getFieldProps('description')} label={t('form.description')} multiline />
        <TextField
          {...getFieldProps('checklist')}
          label={t('form.checklist')}
          hint={t('form.checklistHint')}
          multiline
        />
        <TextField
          {...getFieldProps('contactNotes')}
          label={t('form.contactNotes')}
          hint={t('form.contactNotesHint')}
          multiline
        />
        <TextField
          {...getFieldProps('contactPhone')}
          label={t('form.contactPhone')}
          hint={t('form.contactPhoneHint')}
          inputMode="tel"
          autoComplete="off"
        />
      </Fieldset>
      <Fieldset legend={t('form.billing')}>
        <HourlyRateField {...getFieldProps('hourlyRateMinor')} owner="order" />
      </Fieldset>
    </FormFrame>
  );
}

export function NewJobScreen({ navigation, route }: OfficeScreenProps<'NewJob'>): ReactElement {
  const today = useCompanyToday();
  const { date, assigneeId } = route.params ?? {};
  const values = createJobValues(parseDate(date) ?? today, assigneeId ? [assigneeId] : []);
  return <JobForm initialValues={values} onClose={navigation.goBack} />;
}

function OrderEditor({
  order,
  onClose,
}: {
  order: OfficeWorkOrder;
  onClose: () => void;
}): ReactElement {
  const { company } = useOfficeSession();
  const { locale } = useFormat();
  return (
    <QueryView query={useJob(order.jobId)}>
      {(job) => {
        const memberIds = listMemberIds(job.orders);
        const scopeContext = {
          assigneeName: order.assigneeName,
          hasCrew: memberIds.length > 1,
          hasFollowingWeeks: job.followingWeekCount > 0,
        };
        return (
          <JobForm
            initialValues={readOrderValues(order, memberIds, company, locale)}
            existing={{ order, job, scopeContext }}
            onClose={onClose}
          />
        );
      }}
    </QueryView>
  );
}

export function WorkOrderScreen({
  navigation,
  route,
}: OfficeScreenProps<'WorkOrder'>): ReactElement {
  return (
    <QueryView query={useWorkOrder(route.params.id)}>
      {(order) => <OrderEditor order={order} onClose={navigation.goBack} />}
    </QueryView>
  );
}

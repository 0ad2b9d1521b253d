import type { OfficeDeletionRequest, Person } from '@crewstamp/core/office';
import { listActiveAdministrators } from '../../data/company/people';
import { getCompany } from '../company/companies';
import type { ServerContext } from '../context';
import { getTranslator } from '../i18n';
import { enqueueMail } from '../mailOutbox';

/** Must be called inside a commit. */
export function enqueueNotice(
  context: ServerContext,
  recipient: Person,
  type: 'requested' | 'completed',
  request: OfficeDeletionRequest,
): void {
  if (!recipient.email) return;
  const company = getCompany(context, recipient);
  const t = getTranslator(recipient.language);
  const dateFormat = new Intl.DateTimeFormat(recipient.language, {
    dateStyle: 'long',
    timeZone: company.timeZone,
  });
  const values = {
    name: request.userName,
    company: company.name,
    dueDate: dateFormat.format(new Date(request.dueAt)),
    retentionDate: request.retainedUntil ? dateFormat.format(new Date(request.retainedUntil)) : '',
    url: `${context.settings.publicUrl}/office/deletion-requests`,
  };
  enqueueMail(context, {
    to: recipient.email,
    subject: t(`privacy.${type}Subject`, values),
    text: t(`privacy.${type}Body`, values),
  });
}

/** Must be called inside a commit. */
export function notifyAdministrators(
  context: ServerContext,
  companyId: string,
  request: OfficeDeletionRequest,
): void {
  for (const administrator of listActiveAdministrators(context.database, companyId)) {
    enqueueNotice(context, administrator, 'requested', request);
  }
}

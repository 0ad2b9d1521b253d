export const AUDIT_SUBJECT_TYPES = [
  'Company',
  'Person',
  'Device',
  'JoinCode',
  'Client',
  'Site',
  'WorkOrder',
  'Punch',
  'TimeEntry',
  'CorrectionRequest',
  'Expense',
  'DeletionRequest',
  'Import',
  'ApiKey',
  'Webhook',
] as const;
export type AuditSubjectType = (typeof AUDIT_SUBJECT_TYPES)[number];

export const AUDIT_ACTIONS = [
  'Created',
  'Updated',
  'Deleted',
  'Approved',
  'Rejected',
  'Revoked',
  'Completed',
  'Invited',
  'PasswordSet',
  'TokenReplaced',
  'HandoverStopped',
  'Reinstated',
  'Dismissed',
  'Amended',
  'Voided',
  'Exported',
] as const;
export type AuditAction = (typeof AUDIT_ACTIONS)[number];

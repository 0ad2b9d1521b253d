import type {
  NewPayrollBatch,
  PayrollBatch,
  PayrollFileType,
  PayrollPreview,
  PayRulesInput,
} from '@crewstamp/core/office';
import type { TestCompany } from '../company';
import { parseCsvRecords } from '../csv';
import { readBody } from '../httpClient';

type Office = Pick<TestCompany, 'http'>;

/** The two weeks before `START_INSTANT`, from Monday to Sunday. */
export const FIRST_WEEK: NewPayrollBatch = { from: '2026-06-01', to: '2026-06-07', format: 'Csv' };
export const SECOND_WEEK: NewPayrollBatch = { from: '2026-06-08', to: '2026-06-14', format: 'Csv' };

/** Returns the instants of two wall-clock times in Berlin on `day` June 2026. */
export function getJuneTimes(day: number, start: string, end: string) {
  const date = `2026-06-${String(day).padStart(2, '0')}`;
  return { startAt: `${date}T${start}:00+02:00`, endAt: `${date}T${end}:00+02:00` };
}

export function setPayRules({ http }: Office, rules: Omit<PayRulesInput, 'weekStartsOn'>) {
  return readBody(http.patch('/api/v1/company', { payRules: { weekStartsOn: 1, ...rules } }));
}

export function approveClean(
  { http }: Office,
  period: { from?: string; to: string } = { to: SECOND_WEEK.to },
) {
  return readBody(http.post('/api/v1/timesheets/approve-clean', period));
}

export function previewPayroll({ http }: Office, { from, to, format }: NewPayrollBatch) {
  return readBody(
    http.get<PayrollPreview>(`/api/v1/payroll-previews/${format}?from=${from}&to=${to}`),
  );
}

export function closePeriod({ http }: Office, request: NewPayrollBatch) {
  return readBody(http.post<PayrollBatch>('/api/v1/payroll-batches', request));
}

export async function downloadFile(
  { http }: Office,
  batch: PayrollBatch,
  type: PayrollFileType = batch.format,
): Promise<Buffer> {
  const request = http.get(`/api/v1/payroll-batches/${batch.id}/files/${type}`);
  await readBody(request);
  return (await request).bytes;
}

export async function downloadRows(office: Office, batch: PayrollBatch, type?: PayrollFileType) {
  return parseCsvRecords(await downloadFile(office, batch, type));
}

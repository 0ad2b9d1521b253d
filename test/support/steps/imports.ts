import type { ImportQuery, ImportReport, ImportResource } from '@crewstamp/core/office';
import { listItems, readBody, type HttpClient, type HttpReply } from '../httpClient';

interface Sender {
  http: HttpClient;
}

export function sendImport(
  { http }: Sender,
  resource: ImportResource,
  file: string | Uint8Array,
  query: Partial<ImportQuery> = {},
): Promise<HttpReply<ImportReport>> {
  const parameters = new URLSearchParams(
    Object.entries(query).map(([name, value]): [string, string] => [name, String(value)]),
  );
  return http.post(`/api/v1/imports/${resource}?${parameters}`, Buffer.from(file));
}

/** Rejects when the import is refused. */
export function runImport(...args: Parameters<typeof sendImport>): Promise<ImportReport> {
  return readBody(sendImport(...args));
}

export function previewImport(
  sender: Sender,
  resource: ImportResource,
  file: string | Uint8Array,
): Promise<ImportReport> {
  return runImport(sender, resource, file, { dryRun: true });
}

export function listRecords<Item>({ http }: Sender, resource: ImportResource): Promise<Item[]> {
  return listItems(http, `/api/v1/${resource}`);
}

export function generateCsv(
  header: string,
  rowCount: number,
  createRow: (index: number) => string,
): string {
  return [header, ...Array.from({ length: rowCount }, (_, index) => createRow(index))].join('\n');
}

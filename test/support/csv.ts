import Papa from 'papaparse';

/** Returns the rows of a CSV file, keyed by its header. */
export function parseCsvRecords(file: Buffer): Record<string, string>[] {
  return Papa.parse<Record<string, string>>(file.toString(), { header: true, skipEmptyLines: true })
    .data;
}

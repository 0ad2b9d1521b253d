import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import type { PayrollBatch, PayrollFileType, PayrollFormat } from '@crewstamp/core/office';
import type { Database } from '../../data/database';
import type { ClosedBatch } from '../../data/pay/batches';
import { readLinesByPerson } from '../../data/pay/ledger';
import type { Cell } from '../spreadsheets/table';
import { generateCsv } from '../spreadsheets/writeCsv';
import type { TaskContext } from '../tasks/taskContext';
import { FORMATS, partitionLines } from './formats';
import type { MapPerson } from './formats/format';
import { LINE_HEADER, toLineRow, TOTALS_HEADER, toTotalsRows } from './formats/plain';
import { reviewPayrollBatch } from './review';

const MANUAL_REASONS = {
  OtherCurrency: 'Another currency',
  Reimbursement: 'The format has no reimbursements',
  Negative: 'The format takes no negative figures',
};

/** The plain formats need no codes and carry every line, so every batch has them. */
export function listPayrollFiles(batch: ClosedBatch): PayrollBatch['files'] {
  const formats = new Set<PayrollFormat>([batch.format, 'Excel', 'Csv']);
  const files: PayrollBatch['files'] = Array.from(formats, (type) => ({
    type,
    name: FORMATS[type].getFileName(batch),
  }));
  if (batch.summary.manualLineCount > 0)
    files.push({ type: 'ManualLines', name: `payroll-${batch.number}-enter-by-hand.csv` });
  if (batch.summary.firmCount > 0)
    files.push({ type: 'Subcontractors', name: `payroll-${batch.number}-subcontractors.csv` });
  return files;
}

function* generateManualRows(database: Database, batch: ClosedBatch): Generator<Cell[]> {
  for (const lines of readLinesByPerson(database, batch.id)) {
    for (const line of partitionLines(lines, batch.format, batch.settings).manualLines)
      yield [...toLineRow(line, batch), MANUAL_REASONS[line.reason]];
  }
}

function writeFile(
  context: TaskContext,
  batch: ClosedBatch,
  type: PayrollFileType,
): Iterable<string | Buffer> | Promise<Buffer> {
  const { database } = context;
  if (type === 'ManualLines')
    return generateCsv({
      header: [...LINE_HEADER, 'Reason'],
      rows: generateManualRows(database, batch),
    });
  if (type === 'Subcontractors') {
    const { firms } = reviewPayrollBatch(context, batch);
    return generateCsv({
      header: ['Firm', 'People', ...TOTALS_HEADER],
      rows: firms.flatMap((totals) => toTotalsRows([totals.firm, totals.personCount], totals)),
    });
  }
  return FORMATS[type].writeFile(batch, function* generateRows(mapPerson: MapPerson) {
    for (const lines of readLinesByPerson(database, batch.id)) {
      const { carriedLines } = partitionLines(lines, type, batch.settings);
      const [person] = carriedLines;
      if (person) yield* mapPerson(person, carriedLines);
    }
  });
}

/** A task. Returns the file compressed with gzip. */
export async function renderPayrollFile(
  context: TaskContext,
  { batch, type }: { batch: ClosedBatch; type: PayrollFileType },
): Promise<Uint8Array> {
  const content = Readable.from(await writeFile(context, batch, type));
  const gzip = createGzip();
  const [chunks] = await Promise.all([gzip.toArray(), pipeline(content, gzip)]);
  return Buffer.concat(chunks);
}

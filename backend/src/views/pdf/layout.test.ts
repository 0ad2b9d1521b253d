import { expect, test } from 'vitest';
import { readPdfPages } from '../../../../test/support/pdf';
import { renderBrandedPdf } from './layout';
import { drawTable } from './table';

const FRAME = {
  companyName: 'Acme',
  title: 'Roster',
  reference: 'Roster 1',
  createdAt: '2027-01-04T08:00:00.000Z',
};

async function renderNamePages(names: string[]): Promise<string[]> {
  const rows = names.map((name) => ({ cells: [name] }));
  return readPdfPages(
    await renderBrandedPdf(FRAME, (document) =>
      drawTable(document, [{ title: 'Full name', flex: 1 }], rows),
    ),
  );
}

test.each(['Łukasz Żółć', 'Şükrü Işıldağ', 'Nguyễn Thị Hường', 'Євген Ґудзь'])(
  'a PDF can print %s',
  async (name) => {
    const [page] = await renderNamePages([name]);
    expect(page).toContain(name);
  },
);

test('a long table repeats its header on numbered pages', async () => {
  const pages = await renderNamePages(Array.from({ length: 40 }, (_, index) => `Person ${index}`));
  expect(pages).toEqual([
    expect.stringMatching(/^Full name Person 0 .* 1 \/ 2$/),
    expect.stringMatching(/^Full name .* Person 39 .* 2 \/ 2$/),
  ]);
});

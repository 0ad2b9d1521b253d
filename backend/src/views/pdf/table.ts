import { PDF_COLORS, PDF_MARGIN } from './document';
import { getContentWidth, reserveHeight } from './layout';

const CELL_PADDING = 6;
const FONT_SIZE = 9;
/** Longer text ends in an ellipsis, so that every row fits on one page. */
const MAX_TEXT_HEIGHT = 560;

const ROW_STYLES = {
  header: { font: 'bold', color: PDF_COLORS.muted, background: PDF_COLORS.tint },
  body: { font: 'regular', color: PDF_COLORS.text, background: null },
  total: { font: 'bold', color: PDF_COLORS.text, background: null },
};

interface TableColumn {
  title: string;
  /** The column's share of the table's width. */
  flex: number;
  align?: 'left' | 'right';
}

export interface TableRow {
  /** One text per column. It wraps, and can hold line breaks. */
  cells: readonly string[];
  /** Replaces the first cell at the top of a page, where the row above it is out of view. */
  continuationLabel?: string;
  /** Defaults to `body`. */
  style?: keyof typeof ROW_STYLES;
}

/** Draws a table at the cursor. It breaks between rows, and repeats its header on each page. */
export function drawTable(
  document: PDFKit.PDFDocument,
  columns: readonly TableColumn[],
  rows: readonly TableRow[],
): void {
  const tableWidth = getContentWidth(document);
  const widthPerFlex = tableWidth / columns.reduce((sum, { flex }) => sum + flex, 0);
  const cellOptions = columns.map(({ flex, align }) => ({
    width: flex * widthPerFlex - 2 * CELL_PADDING,
    align,
  }));

  function measureRow({ cells, style = 'body' }: TableRow): number {
    document.font(ROW_STYLES[style].font).fontSize(FONT_SIZE);
    const textHeights = cells.map((text, index) =>
      document.heightOfString(text, cellOptions[index]),
    );
    return Math.min(Math.max(...textHeights), MAX_TEXT_HEIGHT) + 2 * CELL_PADDING;
  }

  function drawRow({ cells, style = 'body' }: TableRow, height: number): void {
    const { font, color, background } = ROW_STYLES[style];
    const top = document.y;
    if (background) document.rect(PDF_MARGIN, top, tableWidth, height).fill(background);
    else document.rect(PDF_MARGIN, top + height, tableWidth, 0.5).fill(PDF_COLORS.rule);

    document.font(font).fontSize(FONT_SIZE).fillColor(color);
    let left = PDF_MARGIN + CELL_PADDING;
    cellOptions.forEach((options, index) => {
      document.text(cells[index] ?? '', left, top + CELL_PADDING, {
        ...options,
        height: MAX_TEXT_HEIGHT,
        ellipsis: true,
      });
      left += options.width + 2 * CELL_PADDING;
    });
    document.x = PDF_MARGIN;
    document.y = top + height;
  }

  const header: TableRow = { cells: columns.map(({ title }) => title), style: 'header' };
  const headerHeight = measureRow(header);
  rows.forEach((row, index) => {
    const height = measureRow(row);
    const isFirstRow = index === 0;
    const isNewPage = reserveHeight(document, isFirstRow ? headerHeight + height : height);
    if (isFirstRow || isNewPage) drawRow(header, headerHeight);
    const label = isNewPage ? row.continuationLabel : undefined;
    drawRow(label ? { ...row, cells: [label, ...row.cells.slice(1)] } : row, height);
  });
  document.y += 14;
}

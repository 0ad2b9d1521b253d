import { format } from 'date-fns';
import sharp from 'sharp';

const LINE_HEIGHT_PX = 52;
const VAT_RATE = 0.23;

export interface Receipt {
  supplier: string;
  address: string;
  /** Prices in cents, by item name. */
  items: Record<string, number>;
}

export function getReceiptTotal({ items }: Receipt): number {
  return Object.values(items).reduce((total, cents) => total + cents, 0);
}

function drawRow(y: number, label: string, cents: number): string {
  return `<text x="200" y="${y}">${label}</text>
    <text x="700" y="${y}" text-anchor="end">${(cents / 100).toFixed(2)}</text>`;
}

function drawRule(y: number): string {
  return `<path d="M200 ${y}h500" stroke="#555" stroke-width="2" stroke-dasharray="9 7"/>`;
}

/** Draws a till receipt that lies on a table, as a JPEG. The texts must hold no XML markup. */
export function drawReceipt(receipt: Receipt, purchaseMs: number): Promise<Buffer> {
  const total = getReceiptTotal(receipt);
  const itemRows = Object.entries(receipt.items).map(([name, cents], index) =>
    drawRow(410 + index * LINE_HEIGHT_PX, name, cents),
  );
  const paper = `M160 90${'l10 -10l10 10'.repeat(29)}v1010${'l-10 10l-10 -10'.repeat(29)}z`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="1200">
    <linearGradient id="table" x2="1" y2="1"><stop stop-color="#8a7358"/><stop offset="1" stop-color="#4f4031"/></linearGradient>
    <linearGradient id="paper" x2="0.4" y2="1"><stop stop-color="#fffefa"/><stop offset="1" stop-color="#ebe8df"/></linearGradient>
    <rect width="900" height="1200" fill="url(#table)"/>
    <g transform="rotate(${(total % 7) - 3} 450 600)" fill="#2d2d33" font-family="DejaVu Sans Mono, Menlo, Consolas, monospace" font-size="27">
      <path d="${paper}" transform="translate(8 12)" fill="black" opacity="0.25"/>
      <path d="${paper}" fill="url(#paper)"/>
      <g text-anchor="middle">
        <text x="450" y="190" font-size="36" font-weight="bold">${receipt.supplier.toUpperCase()}</text>
        <text x="450" y="242">${receipt.address}</text>
        <text x="450" y="290">${format(purchaseMs, 'dd/MM/yyyy HH:mm')}</text>
        <text x="450" y="1040">Thank you</text>
      </g>
      ${drawRule(340)}${itemRows.join('')}${drawRule(590)}
      <g font-size="38" font-weight="bold">${drawRow(665, 'TOTAL EUR', total)}</g>
      ${drawRow(725, 'Includes VAT', total - total / (1 + VAT_RATE))}
      ${drawRow(777, 'Card **** 4417', total)}
      <path d="M250 915h400" stroke="#2d2d33" stroke-width="110" stroke-dasharray="4 4 10 4 4 9 14 4 4 4 8 10 4"/>
    </g>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

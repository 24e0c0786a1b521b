import escapeHtml from 'escape-html';
import QRCode from 'qrcode';
import type { InventoryItem } from '../devices/inventory.js';

const STYLE = `
  @page { margin: 12mm }
  body { display: flex; flex-wrap: wrap; gap: 4mm; margin: 0; font: 9pt sans-serif }
  figure { width: 38mm; margin: 0; padding: 2mm; border: 0.2mm dashed gray; text-align: center;
    break-inside: avoid }
  code { display: block; font-size: 11pt; font-weight: bold }
`;

/** The QR code holds the serial as plain text. Level Q still scans with a quarter of it damaged. */
export function renderSerialQrCode(serial: string): Promise<string> {
  return QRCode.toString(serial, { type: 'svg', errorCorrectionLevel: 'Q' });
}

async function renderLabel({ serial, kind }: InventoryItem): Promise<string> {
  const groupedSerial = serial.replace(/(.{4})(?=.)/g, '$1 ');
  const caption = `<code>${escapeHtml(groupedSerial)}</code>Steading ${escapeHtml(kind)}`;
  return `<figure>${await renderSerialQrCode(serial)}<figcaption>${caption}</figcaption></figure>`;
}

/** A printable HTML page with one label per device. */
export async function renderLabelSheet(items: InventoryItem[]): Promise<string> {
  const labels = await Promise.all(items.map(renderLabel));
  return `<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><title>Steading device labels</title><style>${STYLE}</style></head>
<body>
${labels.join('\n')}
</body>
</html>
`;
}

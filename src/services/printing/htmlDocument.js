import { sumBy } from '@palmtill/domain';
import { CUT } from './layout';
import { wrapRow, wrapText } from './textColumns';

const POINTS_PER_MM = 72 / 25.4;
const PAGE_WIDTH_MM = 57;
const MIN_PAGE_HEIGHT_MM = 90;
const MAX_PAGE_HEIGHT_MM = 280;
const TOP_PADDING_MM = 8;
const BOTTOM_PADDING_MM = 6;
const LINE_HEIGHT_MM = 4;

const BLOCK_LINE_COUNTERS = {
  text: ({ text, size }) => wrapText(text).length * (size === 'normal' ? 1 : 2),
  row: ({ label, value }) => wrapRow(label, value).length,
  columns: () => 1,
  divider: () => 1,
  barcode: () => 2.25,
  qrPair: () => 5.25,
};

// The sizes keep the title, the period and the number at least 0.5 cm high. They may extend into
// the margins, so that a number such as WM-88888888 does not wrap in a wide system font.
const STYLES = `
  body { width: ${PAGE_WIDTH_MM}mm; margin: 0; color: #000; -webkit-text-size-adjust: none;
    font: 2.9mm/${LINE_HEIGHT_MM}mm 'PingFang TC', 'Noto Sans TC', 'Noto Sans CJK TC', sans-serif; }
  section { padding: ${TOP_PADDING_MM}mm 4.5mm 0; }
  section + section { break-before: page; }
  p { margin: 0; white-space: pre-wrap; overflow-wrap: anywhere; break-inside: avoid; }
  hr { margin: 1.9mm 0; border: 0; border-top: 0.2mm dashed #000; }
  svg { display: block; width: 100%; }
  .center { text-align: center; }
  .bold { font-weight: 700; }
  .tall { font-size: 5.6mm; letter-spacing: -0.35mm; line-height: ${2 * LINE_HEIGHT_MM}mm; }
  .large { font-size: 6mm; line-height: ${2 * LINE_HEIGHT_MM}mm; }
  .large.bold { font-size: 7mm; letter-spacing: -0.1mm; }
  .center.tall, .center.large { margin: 0 -4.5mm; }
  .row, .columns { display: flex; justify-content: space-between; }
  .row span + span { flex: none; max-width: 70%; padding-left: 2mm; text-align: right; }
  .columns span { width: 50%; }`;

/**
 * Returns the page height that keeps the first slip of `layout` in one piece: 9 cm for a proof,
 * and more with attached details. Longer content continues on the next page.
 */
export function getPageHeightMm(layout) {
  const firstSlip = layout.includes(CUT) ? layout.slice(0, layout.indexOf(CUT)) : layout;
  const lineCount = sumBy(firstSlip, (block) => BLOCK_LINE_COUNTERS[block.type](block));
  const heightMm = TOP_PADDING_MM + lineCount * LINE_HEIGHT_MM + BOTTOM_PADDING_MM;
  return Math.min(Math.max(heightMm, MIN_PAGE_HEIGHT_MM), MAX_PAGE_HEIGHT_MM);
}

/** Joins results of `renderHtml` into `{ html, width, height }`, with the page size in points. */
export function buildHtmlDocument(fragments, pageHeightMm) {
  const width = Math.round(PAGE_WIDTH_MM * POINTS_PER_MM);
  const height = Math.round(pageHeightMm * POINTS_PER_MM);
  const html = `<!doctype html>
<html lang="zh-Hant-TW">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>@page { size: ${width}pt ${height}pt; margin: 0; }${STYLES}</style>
</head>
<body>${fragments.join('')}</body>
</html>`;
  return { html, width, height };
}

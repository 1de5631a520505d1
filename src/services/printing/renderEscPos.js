import { buildBarcodeGraphic, buildQrPairGraphic } from './codeGraphics';
import * as commands from './escPosCommands';
import { CUT, PAPER_COLUMN_COUNT } from './layout';
import { joinColumns, wrapRow, wrapText } from './textColumns';
import { encodeText, toPrintableText } from './textEncoding';

const LINE_HEIGHT_DOTS = { normal: 32, tall: 64, large: 64 };
// Moves the last line past the cutter, or past the tear bar of a printer that has none.
const CUT_FEED_DOTS = 128;
const MAX_RASTER_ROW_COUNT = 128;

const BLOCK_RENDERERS = {
  text: renderText,
  row: renderRow,
  columns: ({ left, right }, charset) => renderText({ text: joinColumns(left, right) }, charset),
  divider: (block, charset) => renderText({ text: '-'.repeat(PAPER_COLUMN_COUNT) }, charset),
  barcode: (block) => renderGraphic(buildBarcodeGraphic(block)),
  qrPair: (block) => renderGraphic(buildQrPairGraphic(block)),
  cut: renderCut,
};

/** Renders `layout` as one ESC/POS job for a 58 mm printer whose font is in `charset`. */
export function renderEscPos(layout, charset) {
  return Uint8Array.from([
    ...commands.INITIALIZE,
    ...commands.ENTER_CHINESE_MODE,
    ...[...layout, CUT].flatMap((block) =>
      BLOCK_RENDERERS[block.type](block, block.charset ?? charset),
    ),
  ]);
}

/**
 * Renders what must follow an interrupted job. The printer may still be waiting for the rest of a
 * raster, and would take the next job for it. NUL bytes complete a raster and are otherwise ignored.
 */
export function renderRecovery() {
  const padding = new Uint8Array(MAX_RASTER_ROW_COUNT * commands.RASTER_ROW_BYTES);
  return Uint8Array.from([...padding, ...renderCut()]);
}

function renderText({ text, ...style }, charset) {
  const columnCount = style.size === 'large' ? PAPER_COLUMN_COUNT / 2 : PAPER_COLUMN_COUNT;
  return renderLines(wrapText(toPrintableText(text, charset), columnCount), style, charset);
}

function renderRow({ label, value, bold }, charset) {
  const lines = wrapRow(toPrintableText(label, charset), toPrintableText(value, charset));
  return renderLines(lines, { bold }, charset);
}

function renderLines(lines, { align = 'left', size = 'normal', bold = false }, charset) {
  return [
    ...commands.setAlignment(align),
    ...commands.setSize(size),
    ...commands.setBold(bold),
    ...commands.setLineHeight(LINE_HEIGHT_DOTS[size]),
    ...lines.flatMap((line) => [...encodeText(line, charset), commands.LINE_FEED]),
  ];
}

function renderGraphic(graphic) {
  return [
    ...commands.feedPaper(graphic.marginTop),
    ...commands.printRaster(rasterizeGraphic(graphic)),
    ...commands.feedPaper(graphic.marginBottom),
  ];
}

function rasterizeGraphic(graphic) {
  const { height, moduleHeight } = graphic;
  const raster = new Uint8Array(height * commands.RASTER_ROW_BYTES);
  for (let top = 0; top < height; top += moduleHeight) {
    const row = rasterizeModuleRow(graphic, top / moduleHeight);
    for (let y = top; y < top + moduleHeight; y += 1) raster.set(row, y * row.length);
  }
  return raster;
}

function rasterizeModuleRow({ moduleWidth, symbols }, rowIndex) {
  const row = new Uint8Array(commands.RASTER_ROW_BYTES);
  for (const { left, modules } of symbols) {
    modules[rowIndex].forEach((isDark, columnIndex) => {
      if (!isDark) return;
      const start = left + columnIndex * moduleWidth;
      for (let x = start; x < start + moduleWidth; x += 1) row[x >> 3] |= 0x80 >> (x % 8);
    });
  }
  return row;
}

function renderCut() {
  return [...commands.feedPaper(CUT_FEED_DOTS), ...commands.PARTIAL_CUT];
}

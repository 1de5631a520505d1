import { buildBarcodeGraphic, buildQrPairGraphic } from './codeGraphics';
import { PAPER_WIDTH_DOTS } from './layout';
import { sanitizeText } from './textEncoding';

const HTML_ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;' };

const BLOCK_RENDERERS = {
  text: ({ text, align, size, bold }) =>
    `<p class="${align} ${size} ${getWeightClass(bold)}">${escapeText(text) || '&nbsp;'}</p>`,
  row: ({ label, value, bold }) => renderCells(`row ${getWeightClass(bold)}`, label, value),
  columns: ({ left, right }) => renderCells('columns', left, right),
  divider: () => '<hr>',
  barcode: (block) => renderGraphic(buildBarcodeGraphic(block)),
  qrPair: (block) => renderGraphic(buildQrPairGraphic(block)),
  cut: () => '</section><section>',
};

/** Renders `layout` as one `<section>` per slip, for `buildHtmlDocument`. */
export function renderHtml(layout) {
  return `<section>${layout.map((block) => BLOCK_RENDERERS[block.type](block)).join('')}</section>`;
}

function escapeText(text) {
  return sanitizeText(text).replace(/[&<>]/g, (character) => HTML_ENTITIES[character]);
}

function getWeightClass(isBold) {
  return isBold ? 'bold' : 'regular';
}

function renderCells(className, left, right) {
  return `<p class="${className}"><span>${escapeText(left)}</span><span>${escapeText(right)}</span></p>`;
}

function renderGraphic({ height, marginTop, marginBottom, moduleWidth, moduleHeight, symbols }) {
  const paths = symbols.map(({ left, modules }) => {
    const transform = `translate(${left} ${marginTop}) scale(${moduleWidth} ${moduleHeight})`;
    return `<path transform="${transform}" d="${buildPathData(modules)}"/>`;
  });
  const viewBox = `0 0 ${PAPER_WIDTH_DOTS} ${marginTop + height + marginBottom}`;
  return `<svg viewBox="${viewBox}">${paths.join('')}</svg>`;
}

/** Returns SVG path data with one rectangle per horizontal run of dark `modules`. */
export function buildPathData(modules) {
  return modules
    .flatMap((row, y) =>
      [...row.map(Number).join('').matchAll(/1+/g)].map(
        (run) => `M${run.index} ${y}h${run[0].length}v1H${run.index}`,
      ),
    )
    .join('');
}

import { DIVIDER, createBarcode, createQrPair, createText } from './layout';
import { CHARSETS } from './textEncoding';

const SAMPLE_TEXT = '掌中櫃 電子發票';

/** Builds a page with one numbered line per charset. Only the printer's own is readable. */
export function buildTestPageLayout() {
  return [
    createText('Palmtill', { align: 'center', size: 'large', bold: true }),
    DIVIDER,
    ...CHARSETS.map((charset, index) =>
      createText(`${index + 1}. ${SAMPLE_TEXT}`, { size: 'tall', charset }),
    ),
    DIVIDER,
    createBarcode('PALMTILL-TEST-PAGE'),
    createQrPair('Palmtill', SAMPLE_TEXT),
  ];
}

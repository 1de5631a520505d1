import { readFileSync } from 'node:fs';
import { buildProofCodes, parseInvoiceCode } from '@palmtill/domain';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { createQrPair } from '../layout';
import {
  QR_KEY,
  STORE,
  THREE_LINES,
  buildTestInvoice,
  buildTestLayout,
  printSlips,
} from './support';

const PAPER_MARGIN_DOTS = 20;

beforeAll(() => {
  const wasmBinary = readFileSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm'));
  return prepareZXingModule({ overrides: { wasmBinary }, fireImmediately: true });
});

function drawOnPaper({ dots }) {
  const width = dots[0].length + 2 * PAPER_MARGIN_DOTS;
  const height = dots.length + 2 * PAPER_MARGIN_DOTS;
  const data = new Uint8ClampedArray(width * height * 4).fill(255);
  dots.forEach((row, y) =>
    row.forEach((isDark, x) => {
      const offset = ((y + PAPER_MARGIN_DOTS) * width + x + PAPER_MARGIN_DOTS) * 4;
      if (isDark) data.fill(0, offset, offset + 3);
    }),
  );
  return { data, width, height };
}

/** Decodes the rasters in the ESC/POS bytes of a three-line proof with ZXing. */
async function scanPrintedProof() {
  const [proof] = printSlips(buildTestLayout({ lines: THREE_LINES }));
  const [barcodeImage, qrImage] = proof.rasters.map(drawOnPaper);
  const [barcode] = await readBarcodes(barcodeImage, { formats: ['Code39'] });
  const qrCodes = await readBarcodes(qrImage, { formats: ['QRCode'] });
  const [leftQr, rightQr] = qrCodes.sort((a, b) => a.position.topLeft.x - b.position.topLeft.x);
  return { barcode: barcode.text, leftQr: leftQr.text, rightQr: rightQr.text };
}

test('the barcode and both QR codes decode to their texts', async () => {
  const invoice = buildTestInvoice({ lines: THREE_LINES });
  const { leftQr } = buildProofCodes(invoice, { sellerTaxId: STORE.taxId, qrKey: QR_KEY });

  expect(await scanPrintedProof()).toEqual({
    barcode: '11602AB000000010042',
    leftQr,
    rightQr: '**帆布袋:1:165:折扣:1:-10',
  });
});

test.each(['barcode', 'leftQr'])('the decoded %s identifies the invoice', async (codeName) => {
  const codes = await scanPrintedProof();

  expect(parseInvoiceCode(codes[codeName])).toEqual({
    number: 'AB00000001',
    period: '202701',
    randomCode: '0042',
  });
});

test.each([2, 134])('a QR code of %i bytes has version 6 and level L', async (byteCount) => {
  const text = '*'.repeat(byteCount);
  const [slip] = printSlips([createQrPair(text, text)]);

  const [qrCode] = await readBarcodes(drawOnPaper(slip.rasters[0]), { formats: ['QRCode'] });

  expect(JSON.parse(qrCode.extra)).toMatchObject({ Version: '6', ECLevel: 'L' });
});

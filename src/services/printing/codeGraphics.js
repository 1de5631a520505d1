import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import JsBarcode from 'jsbarcode';
import { correction, generate as generateQrCode, mode } from 'lean-qr';
import { PAPER_WIDTH_DOTS } from './layout';

const BARCODE_HEIGHT_DOTS = 40;
const QR_MODULE_DOTS = 3;
const QR_GAP_DOTS = 64;
// The Ministry requires two codes of one size, of version 6 or higher.
const QR_OPTIONS = { minVersion: 6, maxVersion: 6, maxCorrectionLevel: correction.L };

/**
 * A strip as wide as the paper. Lengths are in printer dots, 8 to the millimeter.
 * @typedef {object} Graphic
 * @property {number} height
 * @property {number} marginTop
 * @property {number} marginBottom
 * @property {number} moduleWidth
 * @property {number} moduleHeight
 * @property {{ left: number, modules: boolean[][] }[]} symbols `true` is a dark module.
 */

/** @returns {Graphic} The centered Code 39 symbol of a barcode block. */
export function buildBarcodeGraphic({ text }) {
  const output = {};
  JsBarcode(output, text, { format: 'CODE39' });
  const bars = [...output.encodings[0].data].map((bit) => bit === '1');
  return {
    height: BARCODE_HEIGHT_DOTS,
    marginTop: 16,
    marginBottom: 16,
    moduleWidth: 1,
    moduleHeight: BARCODE_HEIGHT_DOTS,
    symbols: [{ left: Math.floor((PAPER_WIDTH_DOTS - bars.length) / 2), modules: [bars] }],
  };
}

/** @returns {Graphic} The two symbols of a QR pair block. */
export function buildQrPairGraphic({ left, right }) {
  const leftModules = encodeQrModules(left);
  const size = leftModules.length * QR_MODULE_DOTS;
  return {
    height: size,
    marginTop: 21,
    marginBottom: 24,
    moduleWidth: QR_MODULE_DOTS,
    moduleHeight: QR_MODULE_DOTS,
    symbols: [
      { left: (PAPER_WIDTH_DOTS - QR_GAP_DOTS) / 2 - size, modules: leftModules },
      { left: (PAPER_WIDTH_DOTS + QR_GAP_DOTS) / 2, modules: encodeQrModules(right) },
    ],
  };
}

function encodeQrModules(text) {
  const qrCode = generateQrCode(mode.bytes(utf8fromStringLoose(text)), QR_OPTIONS);
  const indexes = [...Array(qrCode.size).keys()];
  return indexes.map((y) => indexes.map((x) => qrCode.get(x, y)));
}

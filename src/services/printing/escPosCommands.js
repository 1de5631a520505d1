import { PAPER_WIDTH_DOTS } from './layout';

const ESC = 0x1b;
const FS = 0x1c;
const GS = 0x1d;

const ALIGNMENT_CODES = { left: 0, center: 1 };
const SIZE_CODES = { normal: 0x00, tall: 0x01, large: 0x11 };
const CHINESE_SIZE_CODES = { normal: 0x00, tall: 0x08, large: 0x0c };

export const RASTER_ROW_BYTES = PAPER_WIDTH_DOTS / 8;

export const LINE_FEED = 0x0a;
export const INITIALIZE = [ESC, 0x40];
export const ENTER_CHINESE_MODE = [FS, 0x26];
export const PARTIAL_CUT = [GS, 0x56, 1];

/** `ESC a` */
export function setAlignment(align) {
  return [ESC, 0x61, ALIGNMENT_CODES[align]];
}

/** `FS !` for the Chinese font, then `GS !`. */
export function setSize(size) {
  return [FS, 0x21, CHINESE_SIZE_CODES[size], GS, 0x21, SIZE_CODES[size]];
}

/** `ESC E` */
export function setBold(isBold) {
  return [ESC, 0x45, Number(isBold)];
}

/** `ESC 3` */
export function setLineHeight(heightDots) {
  return [ESC, 0x33, heightDots];
}

/** `ESC J` */
export function feedPaper(distanceDots) {
  return [ESC, 0x4a, distanceDots];
}

/** `GS v 0`. `raster` holds full-width rows, with the leftmost dot in the highest bit. */
export function printRaster(raster) {
  const rowCount = raster.length / RASTER_ROW_BYTES;
  return [GS, 0x76, 0x30, 0, RASTER_ROW_BYTES, 0, rowCount & 0xff, rowCount >> 8, ...raster];
}

import { createMultibyteDecoder } from '@exodus/bytes/multi-byte.js';

const NUL = 0x00;
const LINE_FEED = 0x0a;
const FIRST_PRINTABLE_BYTE = 0x20;
const PREFIX_NAMES = { 0x1b: 'ESC', 0x1c: 'FS', 0x1d: 'GS' };

// The cutter is 12 mm past the print head, which gives every slip a blank top margin.
const CUTTER_OFFSET_DOTS = 96;
const DEFAULT_STYLE = { isCentered: false, isBold: false, scaleX: 1, scaleY: 1, lineHeight: 30 };

/**
 * Interprets `bytes` as a 58 mm printer with a `charset` font would, and throws on an unknown
 * command. It shares no code with the renderer. Returns slips `{ height, lines, rasters }` in dots,
 * where a line is `{ top, text, ...style }` and a raster is `{ top, dots: boolean[][] }`.
 */
export function interpretEscPos(bytes, charset) {
  const decodeText = createMultibyteDecoder(charset, true);
  const slips = [];
  let slip = createSlip();
  let style = DEFAULT_STYLE;
  let textBytes = [];
  let offset = 0;

  const readByte = () => bytes[offset++] ?? NUL;
  const readWord = () => readByte() + 256 * readByte();

  function updateStyle(changes) {
    style = { ...style, ...changes };
  }

  function readCharacterSize() {
    const size = readByte();
    updateStyle({ scaleX: (size >> 4) + 1, scaleY: (size & 0x0f) + 1 });
  }

  function feedPaper(distanceDots) {
    slip.height += distanceDots;
  }

  function printLine() {
    slip.lines.push({ ...style, top: slip.height, text: decodeText(Uint8Array.from(textBytes)) });
    textBytes = [];
    feedPaper(style.lineHeight);
  }

  function readRaster() {
    offset += 2;
    const rowByteCount = readWord();
    const readRow = () => Array.from({ length: rowByteCount }, readByte).flatMap(toBits);
    const dots = Array.from({ length: readWord() }, readRow);
    slip.rasters.push({ top: slip.height, dots });
    feedPaper(dots.length);
  }

  function cutPaper() {
    offset += 1;
    slips.push({ ...slip, height: slip.height - CUTTER_OFFSET_DOTS });
    slip = createSlip();
  }

  const commandHandlers = {
    'ESC @': () => updateStyle(DEFAULT_STYLE),
    'ESC 3': () => updateStyle({ lineHeight: readByte() }),
    'ESC E': () => updateStyle({ isBold: readByte() === 1 }),
    'ESC J': () => feedPaper(readByte()),
    'ESC a': () => updateStyle({ isCentered: readByte() === 1 }),
    'FS !': readByte,
    'FS &': () => {},
    'GS !': readCharacterSize,
    'GS V': cutPaper,
    'GS v': readRaster,
  };

  function executeCommand(prefixByte) {
    const name = `${PREFIX_NAMES[prefixByte] ?? prefixByte} ${String.fromCharCode(readByte())}`;
    const isTruncated = prefixByte in PREFIX_NAMES && name.endsWith('\0');
    if (isTruncated) return;
    if (!commandHandlers[name]) throw new Error(`Unknown command ${name} at offset ${offset - 2}`);
    commandHandlers[name]();
  }

  while (offset < bytes.length) {
    const byte = readByte();
    if (byte >= FIRST_PRINTABLE_BYTE) textBytes.push(byte);
    else if (byte === LINE_FEED) printLine();
    else if (byte !== NUL) executeCommand(byte);
  }
  return slip.height > CUTTER_OFFSET_DOTS ? [...slips, slip] : slips;
}

function createSlip() {
  return { height: CUTTER_OFFSET_DOTS, lines: [], rasters: [] };
}

function toBits(byte) {
  return Array.from({ length: 8 }, (_, index) => Boolean(byte & (0x80 >> index)));
}

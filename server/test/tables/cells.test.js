import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  parseBooleanCell,
  parseCodeCell,
  parseIntegerCell,
  parseTextCell,
} from '../../src/tables/cells.js';

const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 500 };

describe('parseIntegerCell', () => {
  test.each([
    ['NT$1,200', 1200],
    ['NT$ 1,200.00', 1200],
    ['１，２００', 1200],
    ['1200元', 1200],
    ['TWD 1200', 1200],
    ['1\u00A0200', 1200],
    ['-$40', -40],
    ['−3', -3],
    ['(2)', -2],
    ['', null],
    ['-', null],
  ])('%j is %j', (text, value) => {
    expect(parseIntegerCell(text)).toEqual({ value });
  });

  test.each([
    ['49.5', 'CELL_FRACTIONAL'],
    ['1.000', 'CELL_FRACTIONAL'],
    ['49,5', 'CELL_NOT_NUMBER'],
    ['US$50', 'CELL_NOT_NUMBER'],
    ['50-60', 'CELL_NOT_NUMBER'],
    ['1e3', 'CELL_NOT_NUMBER'],
    ['9'.repeat(20), 'CELL_NOT_NUMBER'],
  ])('%j is refused with %s', (text, errorCode) => {
    expect(parseIntegerCell(text)).toEqual({ errorCode });
  });

  test('any integer formatted as NT$ parses to itself', () => {
    const { format } = new Intl.NumberFormat('en', { style: 'currency', currency: 'TWD' });
    fc.assert(
      fc.property(fc.integer(), (value) => {
        expect(parseIntegerCell(format(value))).toEqual({ value });
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('no text parses to a fraction or NaN', () => {
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom(...'019１,.-$ e元') }), (text) => {
        expect(Number.isSafeInteger(parseIntegerCell(text).value ?? 0)).toBe(true);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('parseCodeCell', () => {
  test.each([
    ['0036000291452', '0036000291452'],
    ['４７１０', '4710'],
    ['="007"', '007'],
    ["'007", '007'],
    ['1E5', '1E5'],
    ['N/A', null],
  ])('%j is %j', (text, value) => {
    expect(parseCodeCell(text)).toEqual({ value });
  });

  test.each([
    ['4.71E+12', 'CELL_SCIENTIFIC_NOTATION'],
    ['5E+12', 'CELL_SCIENTIFIC_NOTATION'],
    ['2027-03-01T00:00:00.000Z', 'CELL_CONVERTED_TO_DATE'],
  ])('%j is refused with %s', (text, errorCode) => {
    expect(parseCodeCell(text)).toEqual({ errorCode });
  });
});

describe('parseBooleanCell', () => {
  test.each([
    ['是', true],
    ['Ｙ', true],
    ['TRUE', true],
    ['否', false],
    ['No', false],
    ['', null],
  ])('%j is %j', (text, value) => {
    expect(parseBooleanCell(text)).toEqual({ value });
  });
});

test.each(['#N/A', '#REF!', '#SPILL!'])('%s is refused in every type of cell', (text) => {
  const parsers = [parseBooleanCell, parseCodeCell, parseIntegerCell, parseTextCell];

  const results = parsers.map((parseCell) => parseCell(text));

  expect(results).toEqual(Array(4).fill({ errorCode: 'CELL_FORMULA_ERROR' }));
});

import * as fc from 'fast-check';
import { createRow, createText } from '../layout';
import { renderEscPos } from '../renderEscPos';
import { buildTestPageLayout } from '../testPageLayout';
import { countColumns } from '../textColumns';
import { CHARSETS } from '../textEncoding';
import { THREE_LINES, buildTestLayout, printSlips, readLines } from './support';

function printBlock(block, charset) {
  return printSlips([block], charset).flatMap((slip) => slip.lines.map((line) => line.text));
}

test('a three-line proof with its details is at most 12,000 bytes', () => {
  const layout = buildTestLayout({ lines: THREE_LINES, cashReceived: 500 });
  expect(renderEscPos(layout, 'big5').length).toBeLessThanOrEqual(12_000);
});

test.each([
  ['big5', 'aff9'],
  ['gb18030', 'b2e8'],
])('茶 is sent in %s as %s', (charset, expectedHex) => {
  const bytes = renderEscPos([createText('茶')], charset);
  expect(Buffer.from(bytes).toString('hex')).toContain(`${expectedHex}0a`);
});

test.each(CHARSETS)('a character that the %s font lacks prints as a question mark', (charset) => {
  expect(printBlock(createText('茶🍵 차'), charset)).toEqual(['茶? ?']);
});

test('a typographic minus sign prints as a hyphen', () => {
  expect(printBlock(createText('−$40'))).toEqual(['-$40']);
});

test('the cash drawer and cut commands in a name print as text', () => {
  expect(printBlock(createText('A\x1bp\x00B\x1dV\x01C\nD'))).toEqual(['A p B V C D']);
});

test('long text wraps between words', () => {
  expect(printBlock(createText('High Mountain Oolong Tea Anniversary Box'))).toEqual([
    'High Mountain Oolong Tea',
    'Anniversary Box',
  ]);
});

test('a value that does not fit beside its label moves to the right of the next line', () => {
  expect(printBlock(createRow('訂單編號', 'A'.repeat(30)))).toEqual([
    '訂單編號',
    `  ${'A'.repeat(30)}`,
  ]);
});

test('any text prints as one slip whose lines fit the paper', () => {
  const textArbitrary = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 60, size: 'max' }),
    fc.string({ unit: 'binary-ascii', maxLength: 60, size: 'max' }),
  );
  const arbitraries = [textArbitrary, textArbitrary, fc.constantFrom(...CHARSETS)];
  const property = fc.property(...arbitraries, (label, value, charset) => {
    const slips = printSlips([createText(label), createRow(label, value)], charset);
    expect(slips).toHaveLength(1);
    expect(slips[0].lines.filter(({ text }) => countColumns(text) > 32)).toEqual([]);
  });
  fc.assert(property, { seed: 1 });
});

test.each([
  ['big5', '1. 掌中櫃 電子發票'],
  ['gb18030', '2. 掌中櫃 電子發票'],
])('on a %s printer, one line of the test page is readable', (charset, expectedLine) => {
  const [slip] = printSlips(buildTestPageLayout(), charset);
  expect(readLines(slip).filter((line) => line.includes('發票'))).toEqual([expectedLine]);
});

import { createTextSchema, createWholeNumberSchema, parseWholeNumber } from '../index.js';

test.each([
  [' 1200 ', 1200],
  ['NT$1,200', 1200],
  ['ｎｔ＄１，２００', 1200],
  ['50.00', 50],
  ['−3', -3],
  ['+3', 3],
  ['-0', 0],
])('%j parses to %i', (text, expected) => {
  expect(parseWholeNumber(text)).toBe(expected);
});

test.each(['', '49.5', '1.000', '1,20', '0,500', '1e3', '0x10', '1 2', 'ten'])(
  '%j is not a whole number',
  (text) => {
    expect(parseWholeNumber(text)).toBeNull();
  },
);

test.each([
  [' ', 'VALUE_REQUIRED'],
  [undefined, 'VALUE_REQUIRED'],
  ['1.5', 'WHOLE_NUMBER_REQUIRED'],
  [1.5, 'WHOLE_NUMBER_REQUIRED'],
  ['0', 'NUMBER_TOO_SMALL'],
  ['100', 'NUMBER_TOO_LARGE'],
])('a number field from 1 to 99 refuses %j with %s', (value, expected) => {
  const { error } = createWholeNumberSchema({ min: 1, max: 99 }).safeParse(value);

  expect(error.issues[0].message).toBe(expected);
});

test('a blank optional number field parses to null', () => {
  expect(createWholeNumberSchema({ max: 99, optional: true }).parse('')).toBeNull();
});

test('free text is trimmed and keeps full-width punctuation and supplementary characters', () => {
  expect(createTextSchema({ maxLength: 20 }).parse(' 退貨（𩸙） ')).toBe('退貨（𩸙）');
});

test.each([
  ['  ', 'VALUE_REQUIRED'],
  ['abcdef', 'TEXT_TOO_LONG'],
  ['a\u001bb', 'TEXT_INVALID'],
  ['a\ud800', 'TEXT_INVALID'],
])('a text field of 5 characters refuses %j with %s', (text, expected) => {
  expect(createTextSchema({ maxLength: 5 }).safeParse(text).error.issues[0].message).toBe(expected);
});

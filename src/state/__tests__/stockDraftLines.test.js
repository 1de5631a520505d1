import { addUnit, assertLineCount, enterLines } from '../stockDraftLines';

const TEA = { id: 'tea', cost: 20, trackStock: true };
const FIRST_TIME = '2027-01-08T06:00:00Z';
const SECOND_TIME = '2027-01-08T07:00:00Z';
const TEA_LINE = { productId: 'tea', qty: 9, enteredAt: FIRST_TIME };

test('a second unit raises the quantity and keeps the time of the first', () => {
  const lines = addUnit([], TEA, FIRST_TIME);

  expect(addUnit(lines, TEA, SECOND_TIME)).toEqual([
    { productId: 'tea', qty: 2, unitCost: 20, enteredAt: FIRST_TIME },
  ]);
});

test('a unit does not raise a quantity of 999,999', () => {
  const lines = [{ ...TEA_LINE, qty: 999_999 }];

  expect(addUnit(lines, TEA, SECOND_TIME)).toEqual(lines);
});

test('typing another quantity dates the line again', () => {
  const lines = enterLines([TEA_LINE], [{ productId: 'tea', qty: 7 }], SECOND_TIME);

  expect(lines).toEqual([{ productId: 'tea', qty: 7, enteredAt: SECOND_TIME }]);
});

test('saving an unchanged quantity keeps the time of counting', () => {
  const lines = enterLines([TEA_LINE], [{ productId: 'tea', qty: 9 }], SECOND_TIME);

  expect(lines).toEqual([TEA_LINE]);
});

test('a line above the limit is refused', () => {
  expect(() => assertLineCount([TEA_LINE, TEA_LINE], 1)).toThrow(
    expect.objectContaining({ code: 'STOCK_DRAFT_FULL' }),
  );
});

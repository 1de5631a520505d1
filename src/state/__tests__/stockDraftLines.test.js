import { addUnit, appendMissingLines } from '../stockDraftLines';

const TEA = { id: 'tea', cost: 20 };

test('a second unit raises the quantity and keeps the time of the first', () => {
  const lines = addUnit([], TEA, '2027-01-08T06:00:00Z');

  expect(addUnit(lines, TEA, '2027-01-08T07:00:00Z')).toEqual([
    { productId: 'tea', qty: 2, unitCost: 20, enteredAt: '2027-01-08T06:00:00Z' },
  ]);
});

test('appending lines leaves the quantity of an existing line unchanged', () => {
  const newLines = [
    { productId: 'tea', qty: 12 },
    { productId: 'coffee', qty: 6 },
  ];

  expect(appendMissingLines([{ productId: 'tea', qty: 2 }], newLines)).toEqual([
    { productId: 'tea', qty: 2 },
    { productId: 'coffee', qty: 6 },
  ]);
});

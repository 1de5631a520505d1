import { parseRecord } from '../recordFormat';

const MIGRATIONS = [(key, data) => `${data}, v2`, (key, data) => `${data}, v3 of ${key}`];

test.each([
  [1, 'saved, v2, v3 of cart'],
  [2, 'saved, v3 of cart'],
  [3, 'saved'],
])('a record of version %i runs only the later migrations', (version, expected) => {
  expect(parseRecord('cart', JSON.stringify({ version, data: 'saved' }), MIGRATIONS)).toBe(
    expected,
  );
});

test.each([null, '', '{"version":1,"da', '{"data":1}', '7'])('the text %j gives null', (text) => {
  expect(parseRecord('cart', text)).toBeNull();
});

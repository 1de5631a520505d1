import { errorCatalog } from '../../../server/src/errors/errorCatalog';
import en from '../en';
import zhTW from '../zh-TW';

/** Lists the dotted keys of `translations`, without plural suffixes. */
function listKeys(translations, prefix = '') {
  const keys = Object.entries(translations).flatMap(([key, value]) =>
    typeof value === 'string'
      ? prefix + key.replace(/_(zero|one|other)$/, '')
      : listKeys(value, `${prefix}${key}.`),
  );
  return [...new Set(keys)].sort();
}

test('English and Chinese have the same keys', () => {
  expect(listKeys(zhTW)).toEqual(listKeys(en));
});

test('every error code of the server has a translation', () => {
  expect(Object.keys(errorCatalog).filter((code) => !(code in en.errors))).toEqual([]);
});

test('English text has no curly quotes, which Noto Sans TC draws full-width', () => {
  expect(JSON.stringify(en)).not.toMatch(/[‘’“”]/);
});

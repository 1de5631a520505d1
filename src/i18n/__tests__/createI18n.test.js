// Hermes has no Intl.PluralRules. It is removed before the module under test loads.
delete Intl.PluralRules;
const { createI18n } = jest.requireActual('../createI18n');

test.each([
  ['en', 1, '1 invoice · $90'],
  ['en', 2, '2 invoices · $90'],
  ['zh-TW', 1, '1 張 · $90'],
])('on Hermes, the %s text for a count of %i is %s', (language, count, expectedText) => {
  const text = createI18n(language).t('home.dayTotal', {
    count,
    formattedCount: count,
    amount: '$90',
  });

  expect(text).toBe(expectedText);
});

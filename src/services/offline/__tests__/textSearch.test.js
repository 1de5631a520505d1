import * as fc from 'fast-check';
import { createTextSearch } from '../textSearch';

const shortText = fc.string({ unit: fc.constantFrom('a', 'b', ' '), maxLength: 5 });

test('any sequence of queries gives the results of a full scan', () => {
  const property = fc.property(fc.array(shortText), fc.array(shortText), (texts, queries) => {
    const searchIndexes = createTextSearch(texts);

    for (const query of queries) {
      const expected = texts.filter((text) =>
        query.split(' ').every((word) => text.includes(word)),
      );
      expect(searchIndexes(query).map((index) => texts[index])).toEqual(expected);
    }
  });

  fc.assert(property, { seed: 1 });
});

/**
 * Returns `searchIndexes(query)`, which lists the indexes of the `texts` that contain every word of
 * `query`. It keeps the result of each prefix of the last query, so a typed key scans only the
 * previous matches, and a deleted key scans nothing.
 */
export function createTextSearch(texts) {
  const results = [{ query: '', indexes: texts.map((text, index) => index) }];

  return function searchIndexes(query) {
    while (!query.startsWith(results.at(-1).query)) results.pop();
    const previous = results.at(-1);
    if (previous.query === query) return previous.indexes;

    const changedWords = query.split(' ').slice(previous.query.split(' ').length - 1);
    let { indexes } = previous;
    for (const word of changedWords) {
      indexes = indexes.filter((index) => texts[index].includes(word));
    }
    results.push({ query, indexes });
    return indexes;
  };
}

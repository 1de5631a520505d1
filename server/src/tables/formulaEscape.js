// A spreadsheet evaluates a CSV field that starts with one of these characters. Leading apostrophes
// are matched too, so that escaping is reversible for every text.
const FORMULA_PATTERN = /^'*[=+\-@\t\r＝＋－＠]/;

export function escapeFormula(text) {
  return FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

export function unescapeFormula(text) {
  return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}

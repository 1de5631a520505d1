/** `number` is undefined until the document has loaded. */
export function formatDocumentTitle(name, number) {
  return number ? `${name} #${number}` : name;
}

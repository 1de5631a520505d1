import { buildHtmlDocument, getPageHeightMm } from '../htmlDocument';
import { createColumns, createRow, createText } from '../layout';
import { renderHtml } from '../renderHtml';
import { buildTestLayout } from './support';

const MARKUP = '<img src=x> & </p>';

test.each([
  ['text', createText(MARKUP)],
  ['label', createRow(MARKUP, '')],
  ['value', createRow('', MARKUP)],
  ['column', createColumns(MARKUP, '')],
])('markup in a %s is escaped', (blockPart, block) => {
  expect(renderHtml([block])).toContain('&lt;img src=x&gt; &amp; &lt;/p&gt;');
});

test("a consumer's proof and details are two sections", () => {
  expect(renderHtml(buildTestLayout()).match(/<section>/g)).toHaveLength(2);
});

test("a consumer's page is 5.7 cm by 9 cm", () => {
  const document = buildHtmlDocument([], getPageHeightMm(buildTestLayout()));
  expect(document).toMatchObject({ width: 162, height: 255 });
});

test("a business's page grows to keep the details attached", () => {
  expect(getPageHeightMm(buildTestLayout({ buyerTaxId: '04595252' }))).toBe(140);
});

import { readTable } from '../../tables/readTable.js';
import { listCategories } from '../categories/queries.js';
import {
  assertCategoryCount,
  DEFAULT_CATEGORY_NAMES,
  findNewCategoryNames,
} from '../categories/service.js';
import { withCatalogTransaction } from '../products/catalogTransaction.js';
import { listActiveProducts, lockActiveProducts } from '../products/queries.js';
import { assertProductCount } from '../products/service.js';
import { getImportColumns } from './columns.js';
import { parseProductRow } from './parseProductRow.js';
import { planImport } from './planImport.js';
import { findProductImport, insertProductImport } from './queries.js';
import { hasStockDifference } from './rowChanges.js';
import { saveImport } from './saveImport.js';

async function readProductFile({ content, language }) {
  const { rows, ignoredHeaders } = await readTable(content, {
    columns: getImportColumns(language),
  });
  return { parsedRows: rows.map(parseProductRow), ignoredHeaders };
}

function planRows(parsedRows, products, { language, updateStock }) {
  const defaultCategoryName = DEFAULT_CATEGORY_NAMES[language];
  const rows = planImport(parsedRows, products, { defaultCategoryName, updateStock });
  const counts = { new: 0, changed: 0, unchanged: 0, refused: 0 };
  for (const { status } of rows) counts[status] += 1;
  assertProductCount(products.length + counts.new);
  return { rows, counts };
}

function toPreviewRow({ rowNumber, status, name, error, changes, result }) {
  if (status === 'refused') return { rowNumber, status, name, error };
  if (status === 'changed') return { rowNumber, status, name, changes };
  const { categoryName, price, trackStock, stock = 0 } = result;
  return { rowNumber, status, name, categoryName, price, ...(trackStock && { stock }) };
}

/** `input` is `{ content, language, updateStock }`, where `content` is the file's bytes. */
export async function previewImport({ pool }, actor, input) {
  const { parsedRows, ignoredHeaders } = await readProductFile(input);
  const products = await listActiveProducts(pool, actor.storeId);
  const { rows, counts } = planRows(parsedRows, products, input);

  const categories = await listCategories(pool, actor.storeId);
  const categoryNames = rows.filter((row) => row.result).map((row) => row.result.categoryName);
  const newCategoryNames = findNewCategoryNames(categories, categoryNames);
  assertCategoryCount(categories.length + newCategoryNames.length);

  return {
    counts,
    rows: rows.filter((row) => row.status !== 'unchanged').map(toPreviewRow),
    newCategoryNames,
    ignoredHeaders,
    stockDifferenceCount: rows.filter(
      ({ error, product, values }) => !error && product && hasStockDifference(product, values),
    ).length,
  };
}

/** Applies every row that is not refused, in one transaction. `input` also has the import's `id`. */
export async function importProducts({ pool, clock }, actor, input) {
  const { storeId, userId } = actor;
  const { parsedRows } = await readProductFile(input);

  return withCatalogTransaction(pool, actor, async (db) => {
    const storedImport = await findProductImport(db, storeId, input.id);
    if (storedImport) return storedImport.counts;

    const { rows, counts } = planRows(parsedRows, await lockActiveProducts(db, storeId), input);
    const now = clock.now();
    await saveImport(db, { storeId, userId, now }, rows);
    await insertProductImport(db, { storeId, id: input.id, counts, now });
    return counts;
  });
}

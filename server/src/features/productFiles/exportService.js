import { PRODUCT_DEFAULTS } from '@palmtill/domain';
import { listCategories } from '../categories/queries.js';
import { listActiveProducts } from '../products/queries.js';
import { getExportColumns } from './columns.js';

const TEXTS = {
  en: { sheetName: 'Products', yes: 'Yes', no: 'No', name: 'Example tea', categoryName: 'Drinks' },
  'zh-TW': { sheetName: '商品', yes: '是', no: '否', name: '範例烏龍茶', categoryName: '飲料' },
};

function buildSheet(products, language) {
  const { sheetName, yes, no } = TEXTS[language];
  const rows = products.map((product) => ({
    ...product,
    stock: product.trackStock ? product.stock : null,
    trackStock: product.trackStock ? yes : no,
    taxExempt: product.taxExempt ? yes : no,
  }));
  return { name: sheetName, columns: getExportColumns(language), rows };
}

export function buildTemplateSheet(language) {
  const { name, categoryName } = TEXTS[language];
  const example = { ...PRODUCT_DEFAULTS, name, categoryName, price: 50, cost: 30, stock: 10 };
  const sheet = buildSheet([example], language);
  return { ...sheet, columns: sheet.columns.filter(({ key }) => key !== 'chainProductId') };
}

/** Lists the store's products by category, then by name. */
export async function buildExportSheet({ pool }, actor, language) {
  const products = await listActiveProducts(pool, actor.storeId);
  const categories = await listCategories(pool, actor.storeId);
  const sortByCategoryId = new Map(categories.map(({ id, sort }) => [id, sort]));
  const getSort = (product) => sortByCategoryId.get(product.categoryId) ?? 0;
  return buildSheet(
    products.toSorted((left, right) => getSort(left) - getSort(right)),
    language,
  );
}

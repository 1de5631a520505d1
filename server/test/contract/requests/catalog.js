import { randomUUID } from 'node:crypto';
import { JPEG_BYTES } from '../storeFixture.js';

const PRODUCT_FILE = Buffer.from('Name,Category,Price,Stock\nCoffee,Drinks,70,5\n');

export function buildCatalogRequests({ ids, newIds }) {
  const productFields = { categoryId: ids.category, name: 'Coffee', price: 70, photoId: ids.photo };
  return {
    member: {
      listCategories: {},
      listProductChanges: {},
      getProductPhoto: { id: ids.photo },
    },
    owner: {
      createCategory: { body: { id: newIds.category, name: 'Snacks' } },
      renameCategory: { id: ids.category, body: { name: 'Snacks' } },
      deleteCategory: { id: ids.category, query: { targetCategoryId: ids.emptyCategory } },
      reorderCategories: { body: { categoryIds: [ids.emptyCategory, ids.category] } },
      createProduct: { body: { id: newIds.product, ...productFields, stock: 5 } },
      updateProduct: { id: ids.product, body: { ...productFields, applyToAllStores: true } },
      deleteProduct: { id: ids.product },
      listChainStock: { id: ids.product },
      copyCatalog: { body: { targetStoreId: ids.branch } },
      uploadProductPhoto: { id: newIds.photo, file: JPEG_BYTES },
      previewProductImport: { file: PRODUCT_FILE },
      importProducts: { query: { id: randomUUID() }, file: PRODUCT_FILE },
      exportProducts: { query: { format: 'csv' } },
    },
  };
}

import { getStoreRow, insertRow, listStoreRows, removeRow } from '../rows';

const PRODUCT_DEFAULTS = {
  barcode: null,
  sku: null,
  cost: null,
  stock: 0,
  trackStock: true,
  taxExempt: false,
  photoId: null,
  active: true,
};

function omitStoreId({ storeId, ...fields }) {
  return fields;
}

function toProductBody({ cost, ...product }, { role }) {
  return omitStoreId(role === 'owner' ? { ...product, cost } : product);
}

function listCategories({ data, actor }) {
  return listStoreRows(data.categories, actor)
    .sort((left, right) => left.sort - right.sort)
    .map(omitStoreId);
}

// A cursor is the index of a snapshot, so that a test can also change `data.products` directly.
function listProductChanges(request) {
  const { data, actor, query } = request;
  const products = listStoreRows(data.products, actor);
  const previousSnapshot = data.productSnapshots[query.cursor];
  const changed = products.filter((product) => !previousSnapshot?.has(JSON.stringify(product)));
  data.productSnapshots.push(new Set(products.map((product) => JSON.stringify(product))));
  return {
    products: changed.filter(({ active }) => active).map((item) => toProductBody(item, actor)),
    deletedProductIds: changed.filter(({ active }) => !active).map(({ id }) => id),
    categories: listCategories(request),
    cursor: String(data.productSnapshots.length - 1),
    hasMore: false,
    reset: !previousSnapshot,
  };
}

export function insertCategory({ data }, fields) {
  const sort = listStoreRows(data.categories, fields).length;
  return insertRow(data.categories, { sort, toneIndex: sort, ...fields });
}

export function insertProduct({ data, clock }, fields) {
  const generatedFields = { chainProductId: fields.id, updatedAt: clock.now().toISOString() };
  return insertRow(data.products, { ...PRODUCT_DEFAULTS, ...generatedFields, ...fields });
}

export function applyStockMove({ data }, move) {
  const product = data.products.find(({ id }) => id === move.productId);
  if (!product?.trackStock || move.delta === 0) return;
  product.stock += move.delta;
  data.stockMoves.push(move);
}

export const catalogHandlers = {
  'GET /categories': listCategories,

  'POST /categories': (request) =>
    omitStoreId(insertCategory(request, { ...request.body, storeId: request.actor.storeId })),

  'PATCH /categories/{id}': ({ data, actor, params, body }) =>
    omitStoreId(Object.assign(getStoreRow(data.categories, actor, params.id), body)),

  'DELETE /categories/{id}': ({ data, actor, params, query }) => {
    for (const product of data.products.filter(({ categoryId }) => categoryId === params.id)) {
      product.categoryId = query.targetCategoryId;
    }
    removeRow(data.categories, getStoreRow(data.categories, actor, params.id));
  },

  'PUT /category-order': (request) => {
    request.body.categoryIds.forEach((id, sort) => {
      getStoreRow(request.data.categories, request.actor, id).sort = sort;
    });
    return listCategories(request);
  },

  'GET /products': listProductChanges,

  'POST /products': (request) => {
    const { actor, body } = request;
    return toProductBody(insertProduct(request, { ...body, storeId: actor.storeId }), actor);
  },

  'PATCH /products/{id}': ({ data, actor, params, body: { applyToAllStores, ...changes } }) =>
    toProductBody(Object.assign(getStoreRow(data.products, actor, params.id), changes), actor),

  'DELETE /products/{id}': ({ data, actor, params }) => {
    getStoreRow(data.products, actor, params.id).active = false;
  },

  'POST /stock-moves': (request) => {
    const { data, actor, body } = request;
    const product = getStoreRow(data.products, actor, body.productId);
    const isRepeated = data.stockMoves.some(({ id }) => id === body.id);
    if (!isRepeated) applyStockMove(request, { ...body, reason: 'adjust' });
    return { productId: product.id, stock: product.stock };
  },
};

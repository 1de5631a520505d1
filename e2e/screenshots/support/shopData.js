import {
  MAX_CATEGORY_NAME_LENGTH,
  MAX_OPENING_STOCK,
  MAX_PRODUCT_NAME_LENGTH,
  MAX_STORE_NAME_LENGTH,
  MAX_UNIT_PRICE,
} from '@palmtill/domain';

const PRODUCTS = [
  { en: 'Oolong Tea', zh: '烏龍茶', categoryIndex: 0, price: 50, cost: 22, stock: 40 },
  { en: 'Pineapple Cake', zh: '鳳梨酥', categoryIndex: 1, price: 45, cost: 24, stock: 60 },
  { en: 'Canvas Tote', zh: '帆布袋', categoryIndex: 2, price: 165, cost: 80, stock: 24 },
  { en: 'Soy Milk', zh: '豆漿', categoryIndex: 0, price: 30, cost: 14, stock: 3 },
  { en: 'Winter Melon Tea', zh: '冬瓜茶', categoryIndex: 0, price: 35, stock: 0 },
  { en: 'Rice Crackers', zh: '米果', categoryIndex: 1, price: 65, cost: 38, stock: 31 },
];

function extendText(text, length) {
  return `${text} `.padEnd(length, 'Limited Mountain Harvest Gift Edition ').trim();
}

const english = {
  storeName: 'Corner Market',
  categoryNames: ['Drinks', 'Snacks', 'Household'],
  products: PRODUCTS.map(({ en, zh, ...product }) => ({ ...product, name: en })),
  selectText: (en) => en,
};

const chinese = {
  storeName: '街角商行',
  categoryNames: ['飲料', '點心', '生活用品'],
  products: PRODUCTS.map(({ en, zh, ...product }) => ({ ...product, name: zh })),
  selectText: (en, zh) => zh,
};

const longest = {
  storeName: extendText(english.storeName, MAX_STORE_NAME_LENGTH),
  categoryNames: english.categoryNames.map((name) => extendText(name, MAX_CATEGORY_NAME_LENGTH)),
  products: english.products.map((product) => ({
    ...product,
    name: extendText(product.name, MAX_PRODUCT_NAME_LENGTH),
    price: MAX_UNIT_PRICE,
    cost: product.cost && product.cost * 10_000,
    stock: product.stock > 10 ? MAX_OPENING_STOCK : product.stock,
  })),
  selectText: (en, zh, maxLength) => extendText(en, maxLength),
};

/** The shop of each project. `selectText(en, zh, maxLength)` gives the project's version of a text. */
export const SHOP_DATA_BY_PROJECT = {
  'en-light': english,
  'zh-dark': chinese,
  'small-longest': longest,
};

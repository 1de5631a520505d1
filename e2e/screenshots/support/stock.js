import { randomUUID } from 'node:crypto';
import { signIn } from '../../support/app';

/** Presses the first row of `scope` whose label contains `text`. */
export function pressRow(scope, text) {
  return scope.getByRole('button', { name: text }).first().click();
}

/** The menu entry's label can end with a low-stock badge. */
export async function openStock(page, scene, account) {
  await signIn(page, account);
  await scene.pressButton('common.openMenu');
  await pressRow(page.getByRole('navigation'), scene.t('menu.Stock'));
}

export function createSupplier(api, { selectText }) {
  return api.put(`/suppliers/${randomUUID()}`, {
    name: selectText('Alishan Tea Farm', '阿里山茶園', 60),
    contactName: selectText('Ms. Huang', '黃小姐', 60),
    phone: '05-255-0126',
  });
}

/** Posts a purchase of 24 of each of the shop's first three products. */
export function postPurchase({ api, products }, fields) {
  const lines = products
    .slice(0, 3)
    .map(({ id, cost }) => ({ productId: id, qty: 24, unitCost: cost }));
  return api.post('/purchases', { id: randomUUID(), lines, ...fields });
}

export function postCount({ api, products }) {
  const sentAt = new Date().toISOString();
  const lines = [{ productId: products[0].id, qty: 60, countedAt: sentAt }];
  return api.post('/stock-counts', { id: randomUUID(), sentAt, lines });
}

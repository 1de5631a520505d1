import { getButton, holdButton, signIn } from '../../support/app';

export async function openCheckout({ page, account, scene }) {
  await signIn(page, account);
  await scene.pressButton('menu.Checkout');
}

/** Picks two, three and one of the first three products. */
export async function pickProducts({ page, shop, scene }) {
  await scene.pressButton('checkout.pickProducts');
  for (const index of [0, 0, 1, 1, 1, 2]) {
    await getButton(page, new RegExp(`^${shop.products[index].name}`)).click();
  }
}

export function pressNext({ page, scene }) {
  return getButton(page, new RegExp(`^${scene.t('common.next')}`)).click();
}

export function holdConfirmButton({ page, scene }) {
  return holdButton(getButton(page, scene.t('checkout.holdToConfirm')));
}

import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeApi } from '../../../../dev/fakeApi/createFakeApi';
import { advanceTime, pressButton, renderApp } from '../../../../dev/testing/renderApp';

export const TEA_BARCODE = '4710000000017';

/** Creates a store with Tea and the numbers AB00000001 to AB00000050. */
export function createShopApi(options) {
  const fakeApi = createFakeApi(options);
  fakeApi.addProduct();
  fakeApi.addNumberRange();
  return fakeApi;
}

export async function openCheckout({ fakeApi = createShopApi(), services } = {}) {
  const app = await renderApp({ fakeApi, services });
  await pressButton(app.user, 'Quick Checkout');
  return app;
}

export async function openScanner(options) {
  const app = await openCheckout(options);
  await pressButton(app.user, 'Scan');
  return app;
}

/** Opens Step 2 with one Tea in the cart. */
export async function openDetailsStep(options) {
  const app = await openCheckout(options);
  await pressButton(app.user, 'Add Tea');
  await pressButton(app.user, /^Next/);
  return app;
}

export async function openConfirmStep(options) {
  const app = await openDetailsStep(options);
  await pressButton(app.user, 'Next');
  return app;
}

export function getConfirmButton() {
  return screen.getByRole('button', { name: 'Hold to confirm' });
}

export async function holdConfirmButton(user, durationMs = 1000) {
  await user.longPress(getConfirmButton(), { duration: durationMs });
  await advanceTime();
}

export function typeInto(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

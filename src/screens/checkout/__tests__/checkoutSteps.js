import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeApi } from '../../../../dev/fakeApi/createFakeApi';
import { advanceTime, pressButton, renderApp } from '../../../../dev/testing/renderApp';

export const TEA_BARCODE = '4710000000017';

const FRAME_INTERVAL_MS = 250;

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

/** Opens Step 2 with an unlisted sale of 360. */
export async function openUnlistedSaleDetails() {
  const app = await openCheckout();
  await pressButton(app.user, 'Unlisted sale');
  typeInto('Total amount', '360');
  await pressButton(app.user, /^Next/);
  return app;
}

export async function openConfirmStep(options) {
  const app = await openDetailsStep(options);
  await pressButton(app.user, 'Next');
  return app;
}

export async function holdCodeInView(text, durationMs) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += FRAME_INTERVAL_MS) {
    fireEvent(screen.getByTestId('camera-preview'), 'detect', text);
    await advanceTime(FRAME_INTERVAL_MS);
  }
}

export function getConfirmButton() {
  return screen.getByRole('button', { name: 'Hold to confirm' });
}

export async function holdConfirmButton(user, durationMs = 1000) {
  await user.longPress(getConfirmButton(), { duration: durationMs });
  await advanceTime();
}

/** Opens the invoice that Step 1 shows, voids it and returns to Step 1. */
export async function voidLastSale(user) {
  await pressButton(user, /^Issued/);
  await pressButton(user, 'Void');
  await pressButton(user, 'Wrong items');
  await pressButton(user, 'Void');
  await pressButton(user, 'Void invoice');
  await pressButton(user, 'Back');
}

export function typeInto(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

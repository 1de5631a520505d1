import { API_URL } from './environment';

/** Points the dev entry at the tests' server, in every page of the browser `context`. */
export async function connectToTestServer(context) {
  await context.addInitScript((apiUrl) => {
    globalThis.PALMTILL_API_URL = apiUrl;
  }, API_URL);
  // When E2E_APP_URL names a running Metro, saving a file must not reload the page under test.
  await context.routeWebSocket(/\/(hot|message)\b/, () => {});
}

/** Finds a button by its whole name, or by a pattern. */
export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function getField(scope, name) {
  return scope.getByRole('textbox', { name, exact: true });
}

/** Finds text on the focused screen; the stack keeps the screens below it mounted. */
export function getText(scope, text) {
  return scope
    .getByText(text, { exact: true })
    .filter({ visible: true })
    .and(scope.locator(':not([aria-hidden="true"] *)'));
}

/** Opens the app and signs in with a row of the dev account chooser, such as "Demo owner". */
export async function chooseAccount(page, name) {
  await page.goto('/');
  await page.getByRole('button', { name: /Google/ }).click();
  await getButton(page, name).click();
}

/** Opens the app and signs in as an account that was created through the API. */
export async function signIn(page, { email }) {
  await page.route('**/dev/id-tokens', (route) => route.continue({ postData: { email } }), {
    times: 1,
  });
  await Promise.all([page.waitForResponse('**/auth/google'), chooseAccount(page, 'New account')]);
  await page.getByRole('button', { name: /Google/ }).waitFor({ state: 'hidden' });
}

export async function openMenuEntry(page, name) {
  await getButton(page, 'Open menu').click();
  await getButton(page.getByRole('navigation'), name).click();
}

export async function setDevSwitch(page, label, isOn) {
  await getButton(page, 'Dev panel').click();
  const panel = page.getByRole('dialog', { name: 'Dev panel' });
  await panel.getByRole('switch', { name: label }).setChecked(isOn);
  await getButton(panel, 'Close').click();
}

/** Shows `text` to the fake camera of the open scanner. */
export async function scanCode(page, text) {
  await getField(page, 'Code in front of the camera').fill(text);
  await getButton(page, 'Show to camera').click();
}

/** Touches `button` until it disappears. Playwright's own touch API can only tap. */
export async function holdButton(button) {
  const page = button.page();
  await button.tap({ trial: true });
  const { x, y, width, height } = await button.boundingBox();
  const touchPoints = [{ x: x + width / 2, y: y + height / 2 }];
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints });
  await button.waitFor({ state: 'hidden' });
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

import { createI18n } from '../../../src/i18n/createI18n';
import { getButton, getField, getText, setDevSwitch } from '../../support/app';
import { API_URL } from '../../support/environment';

const SERVER_ERROR = {
  status: 500,
  headers: { 'Access-Control-Allow-Origin': '*' },
  json: { code: 'INTERNAL_ERROR', message: 'The scene failed this request.' },
};

/** Runs in the page. Resolves once the DOM has been still for a while, or at the timeout. */
function waitUntilStill() {
  const STILL_DURATION_MS = 300;
  const TIMEOUT_MS = 3000;
  return new Promise((resolve) => {
    let timer = setTimeout(resolve, STILL_DURATION_MS);
    const observer = new globalThis.MutationObserver(() => {
      clearTimeout(timer);
      timer = setTimeout(resolve, STILL_DURATION_MS);
    });
    observer.observe(globalThis.document.body, {
      attributes: true,
      childList: true,
      subtree: true,
    });
    setTimeout(() => observer.disconnect(), TIMEOUT_MS);
  });
}

/** Drives the app by translation key, so that one scene runs in both languages. */
export function createScene(page, { language, outputDirectory }) {
  const { t } = createI18n(language);

  async function capturePicture(name) {
    await page.evaluate(waitUntilStill);
    const clip = await page.getByTestId('app-frame').boundingBox();
    await page.screenshot({ path: `${outputDirectory}/${name}.png`, clip });
  }

  const pressButton = (key, values) => getButton(page, t(key, values)).last().click();
  const waitForText = (key, values) => getText(page, t(key, values)).first().waitFor();

  async function openMenuEntry(routeName) {
    await pressButton('common.openMenu');
    await getButton(page.getByRole('navigation'), t(`menu.${routeName}`)).click();
  }

  /**
   * Opens a screen whose data comes from `GET path` (a string or a pattern), and captures it loading,
   * failed and offline. Afterwards the phone is online and the screen loads.
   */
  async function captureQueryStates(name, path, openScreen) {
    const pathPattern = typeof path === 'string' ? new RegExp(`^${path}$`) : path;
    const isMatch = (url) => url.origin === API_URL && pathPattern.test(url.pathname);
    let releaseResponses;
    const released = new Promise((resolve) => {
      releaseResponses = resolve;
    });
    await page.route(isMatch, (route) => released.then(() => route.fulfill(SERVER_ERROR)));

    await openScreen();
    await capturePicture(`${name}-loading`);
    releaseResponses();
    await waitForText('errors.INTERNAL_ERROR');
    await capturePicture(`${name}-error`);
    await setDevSwitch(page, 'Airplane mode', true);
    await pressButton('common.retry');
    await getText(page, t('common.offlineTitle'))
      .or(getText(page, t('errors.NETWORK_UNAVAILABLE')))
      .first()
      .waitFor();
    await capturePicture(`${name}-offline`);

    await page.unroute(isMatch);
    await setDevSwitch(page, 'Airplane mode', false);
  }

  return {
    t,
    capturePicture,
    captureQueryStates,
    openMenuEntry,
    pressButton,
    waitForText,
    fillField: (key, text) => getField(page, t(key)).fill(text),
    scrollToText: (key) =>
      getText(page, t(key))
        .first()
        .evaluate((element) => element.scrollIntoView()),
  };
}

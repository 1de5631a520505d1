import { MINUTE_MS, runBackgroundWork, startShop } from '../../../../dev/testing/testPhone';

const YEAR_MINUTES = 365 * 24 * 60;

async function startShopWithWrongClock(skewMinutes) {
  const shop = await startShop();
  shop.phone.services.clock.skewMs = skewMinutes * MINUTE_MS;
  await shop.phone.openCheckout();
  return shop;
}

async function setClockInSettings({ services: { appState, clock } }, skewMinutes) {
  appState.setActive(false);
  await runBackgroundWork(10 * MINUTE_MS);
  clock.skewMs = skewMinutes * MINUTE_MS;
  appState.setActive(true);
  await runBackgroundWork();
}

test('a wrong clock still blocks sales after an offline restart', async () => {
  const { phone } = await startShopWithWrongClock(6);
  await phone.setOnline(false);
  await phone.restartApp();

  await expect(phone.sellTea()).rejects.toMatchObject({ code: 'CLOCK_INCORRECT' });
});

test('a phone whose clock was a year ahead sells its own numbers once corrected', async () => {
  const { fakeApi, phone } = await startShopWithWrongClock(YEAR_MINUTES);
  phone.services.clock.skewMs = 0;

  const invoice = await phone.sellTea();

  expect(invoice.number).toBe('AB00000001');
  expect(fakeApi.data.numberBlocks).toHaveLength(1);
});

test.each([
  [6, 0, true],
  [-6, 0, true],
  [YEAR_MINUTES, 1, true],
  [-YEAR_MINUTES, -1, true],
  [-10, -10, false],
  [180, 60, false],
  [-60, 60, false],
])(
  'offline, a skew of %i minutes changed to %i gives canSell %s',
  async (skewMinutes, newSkewMinutes, expected) => {
    const { phone } = await startShopWithWrongClock(skewMinutes);
    await phone.setOnline(false);
    await phone.restartApp();

    await setClockInSettings(phone, newSkewMinutes);

    expect(phone.getReadiness().canSell).toBe(expected);
  },
);

test('an offline correction survives a restart', async () => {
  const { phone } = await startShopWithWrongClock(60);
  await phone.setOnline(false);
  await setClockInSettings(phone, 0);

  await phone.restartApp();

  expect(phone.getReadiness().canSell).toBe(true);
});

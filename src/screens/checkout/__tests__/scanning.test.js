import { fireEvent, screen } from '@testing-library/react-native';
import { createManualCamera } from '../../../../dev/testing/manualCamera';
import { advanceTime, pressButton, scanCode } from '../../../../dev/testing/renderApp';
import { createShopApi, openDetailsStep, openScanner, TEA_BARCODE } from './checkoutSteps';

const FRAME_INTERVAL_MS = 250;

async function holdCodeInView(text, durationMs) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += FRAME_INTERVAL_MS) {
    fireEvent(screen.getByTestId('camera-preview'), 'detect', text);
    await advanceTime(FRAME_INTERVAL_MS);
  }
}

test('a barcode counts once while it is in view, and again after it was removed', async () => {
  await openScanner();

  await holdCodeInView(TEA_BARCODE, 3000);
  expect(screen.getByText('Tea × 1')).toBeOnTheScreen();
  await advanceTime(1000);
  await scanCode(TEA_BARCODE);

  expect(screen.getByText('Tea × 2')).toBeOnTheScreen();
});

test('a cashier who scans an unknown code is told to ask the owner', async () => {
  await openScanner({ fakeApi: createShopApi({ role: 'cashier' }) });

  await scanCode('4719999000016');

  expect(screen.getByText(/Ask the owner to add it/)).toBeOnTheScreen();
  expect(screen.queryByText('Create product')).toBeNull();
});

test('the camera is released while the product form covers the scanner', async () => {
  const { user } = await openScanner();
  await scanCode('4719999000016');

  await pressButton(user, 'Create product');

  expect(screen.queryByTestId('camera-preview', { includeHiddenElements: true })).toBeNull();
});

test('a permission granted in the system settings starts the camera', async () => {
  const camera = createManualCamera({ granted: false, canAskAgain: false });
  const { user, services } = await openScanner({ services: { camera } });
  await pressButton(user, 'Open phone settings');
  expect(services.systemSettings.openAppSettings).toHaveBeenCalledTimes(1);

  services.appState.setActive(false);
  camera.getPermission.mockResolvedValue({ granted: true });
  services.appState.setActive(true);
  await advanceTime();

  expect(screen.getByTestId('camera-preview')).toBeOnTheScreen();
});

test('the carrier scanner keeps scanning until it sees a carrier', async () => {
  const { user } = await openDetailsStep();
  await pressButton(user, 'Carrier');
  await pressButton(user, 'Scan carrier');

  await scanCode(TEA_BARCODE);
  await scanCode('/AB12+34');

  expect(screen.getByLabelText('Carrier')).toHaveDisplayValue('/AB12+34');
});

import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createFakeApi } from '../../dev/fakeApi/createFakeApi';
import { openMenuEntry, pressButton, renderApp, scanCode } from '../../dev/testing/renderApp';
import { ReportsScreen } from '../screens/reports/ReportsScreen';

jest.mock('../screens/reports/ReportsScreen', () => ({
  ReportsScreen: Object.defineProperty(jest.fn(), 'name', { value: 'ReportsScreen' }),
}));

beforeEach(() => ReportsScreen.mockReturnValue(null));

async function openReportsLink(role) {
  Linking.getInitialURL.mockResolvedValueOnce('palmtill://reports');
  await renderApp({ fakeApi: createFakeApi({ role }) });
}

test('a phone set to Chinese starts in Chinese', async () => {
  await renderApp({ services: { locale: { getLanguage: () => 'zh-TW' } } });

  expect(screen.getByRole('button', { name: '快速結帳' })).toBeOnTheScreen();
});

test('a deep link opens Reports for an owner', async () => {
  await openReportsLink('owner');

  expect(ReportsScreen).toHaveBeenCalled();
});

test('a deep link does not open Reports for a cashier', async () => {
  await openReportsLink('cashier');

  expect(ReportsScreen).not.toHaveBeenCalled();
});

test('after a render error, the recovery screen reopens the app with its cart', async () => {
  const fakeApi = createFakeApi();
  fakeApi.addNumberRange();
  const tea = fakeApi.addProduct();
  const { user } = await renderApp({ fakeApi });
  await pressButton(user, 'Quick Checkout');
  await pressButton(user, 'Scan');
  await scanCode(tea.barcode);
  await pressButton(user, 'Close');
  // React reports the error that the boundary catches.
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  ReportsScreen.mockImplementation(() => {
    throw new Error('Render failure');
  });
  await openMenuEntry(user, 'Reports');

  await pressButton(user, 'Reopen Palmtill');

  await pressButton(user, 'Quick Checkout');
  expect(screen.getByRole('button', { name: 'Increase Tea' })).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';
import { openMenuEntry, pressButton, renderApp } from '../../../../dev/testing/renderApp';
import { holdConfirmButton, openConfirmStep } from '../../checkout/__tests__/checkoutSteps';

test('Reports says that it leaves out an unsent invoice', async () => {
  const { fakeApi, user } = await openConfirmStep();
  fakeApi.dropRequest('POST /invoices');
  await holdConfirmButton(user);

  await openMenuEntry(user, 'Reports');

  expect(screen.getByText(/^1 invoice on this phone is not sent yet/)).toBeOnTheScreen();
});

test('exporting a period shares a workbook of its two months', async () => {
  const { fakeApi, services, user } = await renderApp();
  fakeApi.respond('GET /reports/export', new Uint8Array([1]));
  await openMenuEntry(user, 'Reports');
  await pressButton(user, 'Export for your accountant');
  await user.press(screen.getByRole('radio', { name: /^Nov – Dec 2026/ }));

  await pressButton(user, 'Share Excel file');

  expect(services.files.shareFile.mock.lastCall[0].name).toBe(
    'palmtill_2026-11-01_2026-12-31.xlsx',
  );
});

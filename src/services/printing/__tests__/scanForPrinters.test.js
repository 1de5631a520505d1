import { scanForPrinters } from '../scanForPrinters';

jest.useFakeTimers();

const DEVICE = { id: 'a', name: 'PT-210', isPrinter: true };

function startTestScan() {
  const stopScan = jest.fn();
  const bluetooth = { requestAccess: async () => {}, startScan: jest.fn(() => stopScan) };
  const onChange = jest.fn();
  const cancelScan = scanForPrinters(bluetooth, onChange);
  return { startScan: bluetooth.startScan, stopScan, onChange, cancelScan };
}

test('a device that advertises twice is listed once', async () => {
  const { startScan, onChange } = startTestScan();
  await jest.advanceTimersByTimeAsync(0);
  const [{ onDevice }] = startScan.mock.lastCall;

  onDevice(DEVICE);
  onDevice(DEVICE);

  expect(onChange.mock.calls).toEqual([[{ isScanning: true, devices: [DEVICE], error: null }]]);
});

test('the scan stops after ten seconds', async () => {
  const { stopScan, onChange } = startTestScan();

  await jest.advanceTimersByTimeAsync(10_000);

  expect(stopScan).toHaveBeenCalledTimes(1);
  expect(onChange).toHaveBeenLastCalledWith({ isScanning: false, devices: [], error: null });
});

test('a scan that is cancelled during the permission prompt never starts', async () => {
  const { startScan, cancelScan } = startTestScan();

  cancelScan();
  await jest.runAllTimersAsync();

  expect(startScan).not.toHaveBeenCalled();
});

import { DeviceEventEmitter, NativeModules, PermissionsAndroid, Platform } from 'react-native';

// The library reads its native module on import. All of its JavaScript runs against this one.
const nativeModule = {
  ScanEvent: 'ScanEvent',
  StateChangeEvent: 'StateChangeEvent',
  DisconnectionEvent: 'DisconnectionEvent',
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  createClient: jest.fn(),
  state: jest.fn(),
  startDeviceScan: jest.fn(),
  stopDeviceScan: jest.fn(),
  isDeviceConnected: jest.fn(),
  connectToDevice: jest.fn(),
  cancelDeviceConnection: jest.fn(),
  discoverAllServicesAndCharacteristicsForDevice: jest.fn(),
  servicesForDevice: jest.fn(),
  characteristicsForDevice: jest.fn(),
  writeCharacteristic: jest.fn(),
};
NativeModules.BlePlx = nativeModule;
const { createBluetooth } = require('../bluetooth');

const DEVICE_ID = '66:22:B3:00:00:01';
const PRINT_SERVICE_UUID = '000018f0-0000-1000-8000-00805f9b34fb';
const BATTERY_SERVICE_UUID = '0000180f-0000-1000-8000-00805f9b34fb';
const WRITE_CHARACTERISTIC = { id: 7, uuid: '00002af1-0000-1000-8000-00805f9b34fb' };

function arrangePhone({ os, version, state = 'PoweredOn', permissionResult = 'granted' }) {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  nativeModule.state.mockResolvedValue(state);
  return jest
    .spyOn(PermissionsAndroid, 'requestMultiple')
    .mockImplementation(async (names) =>
      Object.fromEntries(names.map((name) => [name, permissionResult])),
    );
}

function connectDevice({
  serviceUuid = PRINT_SERVICE_UUID,
  isWritableWithResponse = true,
  onDisconnect = jest.fn(),
} = {}) {
  nativeModule.connectToDevice.mockResolvedValue({ id: DEVICE_ID, mtu: 23 });
  nativeModule.discoverAllServicesAndCharacteristicsForDevice.mockResolvedValue({
    id: DEVICE_ID,
    mtu: 104,
  });
  nativeModule.servicesForDevice.mockResolvedValue([{ uuid: serviceUuid }]);
  nativeModule.characteristicsForDevice.mockResolvedValue([
    { ...WRITE_CHARACTERISTIC, isWritableWithResponse, isWritableWithoutResponse: true },
  ]);
  return createBluetooth().connectDevice(DEVICE_ID, { onDisconnect });
}

function createNativeError(errorCode) {
  return new Error(JSON.stringify({ errorCode }));
}

function scanOnce(event) {
  const listeners = { onDevice: jest.fn(), onError: jest.fn() };
  const stopScan = createBluetooth().startScan(listeners);
  DeviceEventEmitter.emit('ScanEvent', event);
  stopScan();
  return listeners;
}

describe('requestAccess', () => {
  test.each([
    [31, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
    [30, ['android.permission.ACCESS_FINE_LOCATION']],
  ])('on Android API level %i it requests %j', async (version, expectedPermissions) => {
    const requestMultiple = arrangePhone({ os: 'android', version });
    await createBluetooth().requestAccess();
    expect(requestMultiple).toHaveBeenCalledWith(expectedPermissions);
  });

  test.each([
    [{ os: 'android', version: 31, permissionResult: 'never_ask_again' }, 'BLUETOOTH_DENIED'],
    [{ os: 'ios', state: 'Unauthorized' }, 'BLUETOOTH_DENIED'],
    [{ os: 'ios', state: 'PoweredOff' }, 'BLUETOOTH_OFF'],
    [{ os: 'ios', state: 'Unsupported' }, 'BLUETOOTH_UNSUPPORTED'],
  ])('with %j it rejects with %s', async (phone, code) => {
    arrangePhone(phone);
    await expect(createBluetooth().requestAccess()).rejects.toMatchObject({ code });
  });

  test('it waits while the state is Unknown', async () => {
    arrangePhone({ os: 'ios', state: 'Unknown' });
    const access = createBluetooth().requestAccess();
    await new Promise(setImmediate);

    DeviceEventEmitter.emit('StateChangeEvent', 'PoweredOn');

    await expect(access).resolves.toBeUndefined();
  });
});

describe('startScan', () => {
  test.each([
    [[PRINT_SERVICE_UUID], true],
    [null, false],
  ])('a device that advertises %j has isPrinter %s', (serviceUUIDs, isPrinter) => {
    const { onDevice } = scanOnce([null, { id: DEVICE_ID, name: 'PT-210', serviceUUIDs }]);
    expect(onDevice).toHaveBeenCalledWith({ id: DEVICE_ID, name: 'PT-210', isPrinter });
  });

  test('a device without a name is not reported', () => {
    const { onDevice } = scanOnce([null, { id: DEVICE_ID, name: null, localName: null }]);
    expect(onDevice).not.toHaveBeenCalled();
  });

  test('disabled location services are reported as LOCATION_OFF', () => {
    const { onError } = scanOnce([createNativeError(601).message, null]);
    expect(onError.mock.lastCall[0].code).toBe('LOCATION_OFF');
  });
});

describe('connectDevice', () => {
  test('the MTU is the one reported after discovery', async () => {
    expect((await connectDevice()).mtu).toBe(104);
  });

  test.each([true, false])(
    'a write is Base64, with response = %s',
    async (isWritableWithResponse) => {
      const connection = await connectDevice({ isWritableWithResponse });
      await connection.write(Uint8Array.of(0, 0x1b, 0x40).subarray(1));
      expect(nativeModule.writeCharacteristic).toHaveBeenCalledWith(
        7,
        'G0A=',
        isWritableWithResponse,
        expect.any(String),
      );
    },
  );

  test('a failed write rejects with PRINT_INTERRUPTED', async () => {
    const connection = await connectDevice();
    nativeModule.writeCharacteristic.mockRejectedValueOnce(createNativeError(201));
    await expect(connection.write(Uint8Array.of(0))).rejects.toMatchObject({
      code: 'PRINT_INTERRUPTED',
    });
  });

  test('a timeout rejects with PRINTER_UNREACHABLE', async () => {
    nativeModule.connectToDevice.mockRejectedValueOnce(createNativeError(3));
    await expect(connectDevice()).rejects.toMatchObject({ code: 'PRINTER_UNREACHABLE' });
  });

  test('a device without a print service is disconnected and refused', async () => {
    const connecting = connectDevice({ serviceUuid: BATTERY_SERVICE_UUID });
    await expect(connecting).rejects.toMatchObject({ code: 'PRINTER_UNSUPPORTED' });
    expect(nativeModule.cancelDeviceConnection).toHaveBeenCalledWith(DEVICE_ID);
  });

  test('a lost link calls onDisconnect', async () => {
    const onDisconnect = jest.fn();
    await connectDevice({ onDisconnect });
    DeviceEventEmitter.emit('DisconnectionEvent', [null, { id: DEVICE_ID }]);
    expect(onDisconnect).toHaveBeenCalledTimes(1);
  });
});

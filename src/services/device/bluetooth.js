import { toBase64 } from '@exodus/bytes/base64.js';
import { PermissionsAndroid, Platform } from 'react-native';
import { BleErrorCode, BleManager, ScanMode, State, fullUUID } from 'react-native-ble-plx';
import { ignoreError } from '../offline/concurrency';
import { PrinterError } from '../printing/PrinterError';

const ANDROID_12_API_LEVEL = 31;
const CONNECT_TIMEOUT_MS = 8000;
const DEFAULT_MTU = 23;
const REQUESTED_MTU = 185;

// [service, write characteristic] of the Bluetooth modules in common receipt printers.
const PRINT_CHANNELS = [
  ['18f0', '2af1'],
  ['49535343-fe7d-4ae5-8fa9-9fafd205e455', '49535343-8841-43f4-a8d4-ecbe34729bb3'],
  ['e7810a71-73ae-499d-8c15-faa9aef0c3f2', 'bef8d6c9-9c21-4c9e-b632-bd58c1009f9f'],
  ['ff00', 'ff02'],
  ['ffe0', 'ffe1'],
].map((uuids) => uuids.map(fullUUID));

const ERROR_CODES_BY_STATE = {
  [State.PoweredOff]: 'BLUETOOTH_OFF',
  [State.Resetting]: 'BLUETOOTH_OFF',
  [State.Unauthorized]: 'BLUETOOTH_DENIED',
  [State.Unsupported]: 'BLUETOOTH_UNSUPPORTED',
};

const ERROR_CODES_BY_BLE_CODE = {
  [BleErrorCode.BluetoothPoweredOff]: 'BLUETOOTH_OFF',
  [BleErrorCode.BluetoothUnauthorized]: 'BLUETOOTH_DENIED',
  [BleErrorCode.BluetoothUnsupported]: 'BLUETOOTH_UNSUPPORTED',
  [BleErrorCode.LocationServicesDisabled]: 'LOCATION_OFF',
};

/** Finds receipt printers and writes to them over Bluetooth LE. Every failure is a `PrinterError`. */
export function createBluetooth() {
  let manager;

  // Constructing the manager shows the iOS permission prompt, so it waits for the first use.
  function getManager() {
    manager ??= new BleManager();
    return manager;
  }

  /** Resolves once Bluetooth is permitted and on. Call it before `startScan` and `connectDevice`. */
  async function requestAccess() {
    if (Platform.OS === 'android' && !(await requestAndroidPermissions())) {
      throw new PrinterError('BLUETOOTH_DENIED');
    }
    const state = await waitForKnownState(getManager());
    if (state !== State.PoweredOn) {
      throw new PrinterError(ERROR_CODES_BY_STATE[state]);
    }
  }

  /** Calls `listener` whenever Bluetooth is turned on. Returns the unsubscribe function. */
  function subscribeToPowerOn(listener) {
    const subscription = getManager().onStateChange((state) => {
      if (state === State.PoweredOn) listener();
    });
    return () => subscription.remove();
  }

  /** Reports named devices as `{ id, name, isPrinter }`. Returns the function that stops it. */
  function startScan({ onDevice, onError }) {
    const reportError = (error) => onError(toPrinterError(error, 'PRINTER_SCAN_FAILED'));
    // Many printers do not advertise their print service, so the scan has no service filter.
    getManager()
      .startDeviceScan(null, { scanMode: ScanMode.LowLatency }, (error, device) => {
        const name = device?.localName || device?.name;
        if (error) reportError(error);
        if (name) onDevice({ id: device.id, name, isPrinter: listChannels(device).length > 0 });
      })
      .catch(reportError);
    return () => getManager().stopDeviceScan().catch(ignoreError);
  }

  /** Resolves to `{ mtu, acknowledgesWrites, write(bytes), close() }`. */
  async function connectDevice(deviceId, { onDisconnect }) {
    // Closing fails only if the link is already down.
    const closeLink = () => getManager().cancelDeviceConnection(deviceId).catch(ignoreError);
    try {
      const options = { requestMTU: REQUESTED_MTU, timeout: CONNECT_TIMEOUT_MS };
      await getManager().connectToDevice(deviceId, options);
      // iOS negotiates the MTU after connecting, so it is read from the discovery result.
      const device = await getManager().discoverAllServicesAndCharacteristicsForDevice(deviceId);
      const characteristic = await findWriteCharacteristic(device);
      const subscription = device.onDisconnected(() => {
        subscription.remove();
        onDisconnect();
      });
      return {
        mtu: device.mtu ?? DEFAULT_MTU,
        acknowledgesWrites: characteristic.isWritableWithResponse,
        write: (bytes) => writeBytes(characteristic, bytes),
        close() {
          subscription.remove();
          return closeLink();
        },
      };
    } catch (error) {
      await closeLink();
      throw toPrinterError(error, 'PRINTER_UNREACHABLE');
    }
  }

  return { requestAccess, subscribeToPowerOn, startScan, connectDevice };
}

async function requestAndroidPermissions() {
  const { PERMISSIONS, RESULTS } = PermissionsAndroid;
  const permissions =
    Platform.Version >= ANDROID_12_API_LEVEL
      ? [PERMISSIONS.BLUETOOTH_SCAN, PERMISSIONS.BLUETOOTH_CONNECT]
      : [PERMISSIONS.ACCESS_FINE_LOCATION];
  const results = await PermissionsAndroid.requestMultiple(permissions);
  return permissions.every((permission) => results[permission] === RESULTS.GRANTED);
}

/** iOS reports `Unknown` until its Bluetooth stack has started and the user has answered the prompt. */
function waitForKnownState(manager) {
  return new Promise((resolve) => {
    const subscription = manager.onStateChange((state) => {
      if (state !== State.Unknown) {
        subscription.remove();
        resolve(state);
      }
    }, true);
  });
}

function listChannels(device) {
  return PRINT_CHANNELS.filter(([serviceUuid]) => device.serviceUUIDs?.includes(serviceUuid));
}

async function findWriteCharacteristic(device) {
  for (const [serviceUuid, characteristicUuid] of listChannels(device)) {
    const characteristics = await device.characteristicsForService(serviceUuid);
    const characteristic = characteristics.find(({ uuid }) => uuid === characteristicUuid);
    if (characteristic?.isWritableWithResponse || characteristic?.isWritableWithoutResponse) {
      return characteristic;
    }
  }
  throw new PrinterError('PRINTER_UNSUPPORTED');
}

async function writeBytes(characteristic, bytes) {
  try {
    await (characteristic.isWritableWithResponse
      ? characteristic.writeWithResponse(toBase64(bytes))
      : characteristic.writeWithoutResponse(toBase64(bytes)));
  } catch (error) {
    throw toPrinterError(error, 'PRINT_INTERRUPTED');
  }
}

function toPrinterError(error, defaultCode) {
  if (error instanceof PrinterError) return error;
  const code = ERROR_CODES_BY_BLE_CODE[error.errorCode] ?? defaultCode;
  return new PrinterError(code, { cause: error });
}

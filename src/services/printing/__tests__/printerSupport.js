import { interpretEscPos } from '../../../../dev/printer/interpretEscPos';
import { VIRTUAL_PRINTER, createVirtualBluetooth } from '../../../../dev/printer/virtualBluetooth';
import { createMemoryStorage } from '../../../../dev/testing/memoryStorage';
import { createPrinter } from '../createPrinter';
import { readLines } from './support';

export async function createPairedPrinter() {
  const services = { storage: createMemoryStorage(), bluetooth: createVirtualBluetooth() };
  const printer = createPrinter(services);
  await printer.pairDevice(VIRTUAL_PRINTER);
  return { ...services, printer };
}

/** Runs the fake timers until `promise` settles. Returns its error code, or null on success. */
export async function getErrorCode(promise) {
  const errorCode = promise.then(
    () => null,
    (error) => error.code ?? error,
  );
  await jest.runAllTimersAsync();
  return errorCode;
}

/** Runs the fake timers until `promise` resolves. */
export async function runToCompletion(promise) {
  await Promise.all([promise, jest.runAllTimersAsync()]);
}

export function readPaper(bluetooth, charset = 'big5') {
  return interpretEscPos(bluetooth.receivedBytes, charset).map(readLines);
}

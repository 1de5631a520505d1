import { VIRTUAL_PRINTER } from '../../../../dev/printer/virtualBluetooth';
import { createPrinter } from '../createPrinter';
import { createText } from '../layout';
import { createLayoutJob } from '../printJobs';
import { renderEscPos } from '../renderEscPos';
import { createPairedPrinter, getErrorCode, readPaper, runToCompletion } from './printerSupport';
import { buildTestLayout } from './support';

jest.useFakeTimers();

function createTextJob(text) {
  return createLayoutJob([createText(text)]);
}

async function interruptRaster(printer, bluetooth) {
  bluetooth.setConditions({ disconnectsMidJob: true });
  await getErrorCode(printer.printJob(createLayoutJob(buildTestLayout())));
  bluetooth.setConditions({ disconnectsMidJob: false });
}

async function readPairingAfterRestart(storage) {
  const printer = createPrinter({ storage });
  await printer.start();
  return printer.pairingStore.getState().pairedPrinter;
}

describe('pairing', () => {
  test('the printer and its charset survive a restart', async () => {
    const { printer, storage } = await createPairedPrinter();

    await printer.setCharset('gb18030');

    expect(await readPairingAfterRestart(storage)).toEqual({
      id: VIRTUAL_PRINTER.id,
      name: 'Virtual Printer',
      charset: 'gb18030',
    });
  });

  test('a forgotten printer stays forgotten', async () => {
    const { printer, storage } = await createPairedPrinter();

    await printer.forgetDevice();

    expect(await readPairingAfterRestart(storage)).toBeNull();
  });

  test('a device that is not a printer is not saved', async () => {
    const { printer, storage } = await createPairedPrinter();

    const errorCode = await getErrorCode(printer.pairDevice({ id: 'speaker', name: 'Speaker' }));

    expect(errorCode).toBe('PRINTER_UNSUPPORTED');
    expect(await readPairingAfterRestart(storage)).toMatchObject({ name: 'Virtual Printer' });
  });
});

describe('printJob', () => {
  test('a job longer than the buffer arrives complete and in order', async () => {
    const { printer, bluetooth } = await createPairedPrinter();
    bluetooth.setConditions({ hasSmallBuffer: true });
    const layout = buildTestLayout();

    await runToCompletion(printer.printJob(createLayoutJob(layout)));

    expect(bluetooth.receivedBytes).toEqual([...renderEscPos(layout, 'big5')]);
  });

  test('two concurrent jobs print one after the other', async () => {
    const { printer, bluetooth } = await createPairedPrinter();
    bluetooth.setConditions({ hasSmallBuffer: true });

    await runToCompletion(
      Promise.all(['First', 'Second'].map(createTextJob).map(printer.printJob)),
    );

    expect(readPaper(bluetooth)).toEqual([['First'], ['Second']]);
  });

  test('text is encoded in the chosen charset', async () => {
    const { printer, bluetooth } = await createPairedPrinter();
    await printer.setCharset('gb18030');

    await runToCompletion(printer.printJob(createTextJob('發票')));

    expect(readPaper(bluetooth, 'gb18030')).toEqual([['發票']]);
  });

  test('a printer that was switched off and on is reconnected', async () => {
    const { printer, bluetooth } = await createPairedPrinter();
    bluetooth.setConditions({ isAbsent: true });
    bluetooth.setConditions({ isAbsent: false });

    await runToCompletion(printer.printJob(createTextJob('Tea')));

    expect(readPaper(bluetooth)).toEqual([['Tea']]);
  });

  test.each([
    ['isDenied', 'BLUETOOTH_DENIED'],
    ['isOff', 'BLUETOOTH_OFF'],
    ['isAbsent', 'PRINTER_UNREACHABLE'],
    ['disconnectsMidJob', 'PRINT_INTERRUPTED'],
  ])('the condition %s fails with %s', async (condition, expectedCode) => {
    const { printer, bluetooth } = await createPairedPrinter();
    bluetooth.setConditions({ [condition]: true });

    const errorCode = await getErrorCode(printer.printJob(createLayoutJob(buildTestLayout())));

    expect(errorCode).toBe(expectedCode);
  });

  test('the job after an interrupted raster prints on a slip of its own', async () => {
    const { printer, bluetooth } = await createPairedPrinter();
    await interruptRaster(printer, bluetooth);

    await runToCompletion(printer.printJob(createTextJob('Tea')));

    expect(readPaper(bluetooth).at(-1)).toEqual(['Tea']);
  });

  test('an interrupted raster is also completed after a restart', async () => {
    const { printer, bluetooth, storage } = await createPairedPrinter();
    await interruptRaster(printer, bluetooth);
    const restartedPrinter = createPrinter({ storage, bluetooth });
    await restartedPrinter.start();

    await runToCompletion(restartedPrinter.printJob(createTextJob('Tea')));

    expect(readPaper(bluetooth).at(-1)).toEqual(['Tea']);
  });

  test('a job prints when storage is full', async () => {
    const { printer, bluetooth, storage } = await createPairedPrinter();
    jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('The database is full'));

    await runToCompletion(printer.printJob(createTextJob('Tea')));

    expect(readPaper(bluetooth)).toEqual([['Tea']]);
  });
});

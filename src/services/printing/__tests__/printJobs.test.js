import { createInvoiceJob } from '../printJobs';
import { runJobsAsDocument, runJobsOnPrinter } from '../runJobs';
import { createPairedPrinter, getErrorCode, readPaper, runToCompletion } from './printerSupport';
import { QR_KEY, STORE, buildTestInvoice } from './support';

jest.useFakeTimers();

function createJobFactory({ qrKey = QR_KEY } = {}) {
  const printCounts = {};
  const context = {
    store: STORE,
    getQrKey: () => qrKey,
    getPrintCount: ({ id }) => printCounts[id] ?? 0,
    recordPrintCount: async ({ id }, printCount) =>
      Object.assign(printCounts, { [id]: printCount }),
  };
  return { printCounts, createJob: (cart) => createInvoiceJob(buildTestInvoice(cart), context) };
}

function readProofTitles(bluetooth) {
  return readPaper(bluetooth).flatMap((lines) => lines.filter((line) => line.includes('證明聯')));
}

describe('an invoice job', () => {
  test('prints the original once, then reprints', async () => {
    const { printer, bluetooth } = await createPairedPrinter();
    const { createJob, printCounts } = createJobFactory();

    await runToCompletion(printer.printJob(createJob()));
    await runToCompletion(printer.printJob(createJob()));

    expect(readProofTitles(bluetooth)).toEqual(['電子發票證明聯', '電子發票證明聯補印']);
    expect(printCounts).toEqual({ 'invoice-1': 2 });
  });

  test('that is requested twice at once prints once', async () => {
    const { printer, bluetooth } = await createPairedPrinter();
    const { createJob } = createJobFactory();

    await runToCompletion(Promise.all([createJob(), createJob()].map(printer.printJob)));

    expect(readProofTitles(bluetooth)).toEqual(['電子發票證明聯']);
  });

  test('that is interrupted is not counted', async () => {
    const { printer, bluetooth } = await createPairedPrinter();
    const { createJob, printCounts } = createJobFactory();
    bluetooth.setConditions({ disconnectsMidJob: true });

    const errorCode = await getErrorCode(printer.printJob(createJob()));

    expect([errorCode, printCounts]).toEqual(['PRINT_INTERRUPTED', {}]);
  });

  test('without a QR key sends nothing', async () => {
    const { printer, bluetooth } = await createPairedPrinter();
    const { createJob } = createJobFactory({ qrKey: null });

    const errorCode = await getErrorCode(printer.printJob(createJob()));

    expect([errorCode, bluetooth.receivedBytes]).toEqual(['QR_KEY_MISSING', []]);
  });

  test('for a carrier needs no QR key and is not counted', async () => {
    const { printer } = await createPairedPrinter();
    const { createJob, printCounts } = createJobFactory({ qrKey: null });

    const errorCode = await getErrorCode(printer.printJob(createJob({ carrier: '/AB12+34' })));

    expect([errorCode, printCounts]).toEqual([null, {}]);
  });
});

test('a run on the printer that is stopped after one job counts only that job', async () => {
  const { printer } = await createPairedPrinter();
  const { createJob, printCounts } = createJobFactory();
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };

  await runToCompletion(
    runJobsOnPrinter([{ id: 'a' }, { id: 'b' }].map(createJob), printer, options),
  );

  expect(printCounts).toEqual({ a: 1 });
});

test.each([
  ['delivered', true, { a: 1, b: 1 }],
  ['cancelled', false, {}],
])(
  'a document of two invoices that is %s has its print counts',
  async (outcome, isDelivered, expectedCounts) => {
    const { createJob, printCounts } = createJobFactory();
    const jobs = [{ id: 'a' }, { id: 'b' }].map(createJob);
    const options = { signal: new AbortController().signal, onProgress: jest.fn() };

    await runToCompletion(runJobsAsDocument(jobs, async () => isDelivered, options));

    expect(printCounts).toEqual(expectedCounts);
  },
);

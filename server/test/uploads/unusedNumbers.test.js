import { formatInvoiceNumber } from '@palmtill/domain';
import * as fc from 'fast-check';
import { beforeEach, describe, expect, test } from 'vitest';
import { listUnusedSegments } from '../../src/features/unusedNumbers/segments.js';
import { reportUnusedNumbers } from '../../src/features/unusedNumbers/service.js';
import { createOwner } from '../factories/accounts.js';
import { createTestProduct } from '../factories/catalog.js';
import {
  createSale,
  createSeller,
  createSellingCashier,
  equipSeller,
  issueInvoice,
  postVoid,
} from '../factories/invoices.js';
import { parseMessage } from '../factories/messages.js';
import { createTestRange } from '../factories/numbers.js';
import {
  fetchFailedUploads,
  putSettlement,
  rejectUploads,
  runRoundInMode,
  runUploadRound,
  setUpUploadServer,
} from '../factories/uploads.js';
import { TEST_START_TIME } from '../support/fakeClock.js';

const server = setUpUploadServer();
const REPORT_TIME = '2027-03-05T00:00:00+08:00';
const LATE_INVOICE = { number: 'AB00000010', issuedAt: '2027-02-28T12:00:00+08:00' };

beforeEach(() => server.pool.query('DELETE FROM unused_number_reports; DELETE FROM number_ranges'));

function queueReportsAt(time) {
  server.clock.set(time);
  return reportUnusedNumbers(server.dependencies);
}

async function uploadReportsAt(time) {
  await queueReportsAt(time);
  await runUploadRound(server);
}

/** Returns each accepted E0402 as its prefix and its `[start, end]` items. */
async function listAcceptedReports() {
  const messages = await server.simulator.listAcceptedMessages();
  return messages
    .filter((message) => message.messageType === 'E0402')
    .map((message) => parseMessage(message.xml))
    .map(({ Main, Details }) => ({
      prefix: Main.InvoiceTrack,
      items: [Details.BranchTrackBlankItem]
        .flat()
        .map((item) => [Number(item.InvoiceBeginNo), Number(item.InvoiceEndNo)]),
    }));
}

function listNumbers(prefix, [start, end]) {
  return Array.from({ length: end - start + 1 }, (_, index) =>
    formatInvoiceNumber(prefix, start + index),
  );
}

/** Stores January invoices for a seeded choice of the numbers in the seller's block. */
async function sellFromBlock(seller, seed) {
  const blockNumbers = listNumbers('AB', [seller.nextSerial, seller.nextSerial + 49]);
  const [numbers] = fc.sample(fc.subarray(blockNumbers, { minLength: 15 }), { seed, numRuns: 1 });
  const invoices = [];
  for (const number of numbers) {
    invoices.push(await issueInvoice(server, seller, { number, issuedAt: TEST_START_TIME }));
  }
  return invoices;
}

test('nothing is reported before the 5th after the period', async () => {
  await createSale(server);

  await uploadReportsAt('2027-03-04T23:59:59+08:00');

  expect(await listAcceptedReports()).toEqual([]);
});

test('on the 5th, unused numbers are reported once, by booklet', async () => {
  await createSale(server);

  await uploadReportsAt(REPORT_TIME);
  await uploadReportsAt('2027-03-06T00:00:00+08:00');

  const reports = await listAcceptedReports();
  expect(reports.map(({ items }) => items.join(' '))).toEqual([
    '2,49 50,99 100,149 150,199 200,200',
  ]);
});

test('two workers queue one report', async () => {
  const { seller } = await createSale(server);

  await Promise.all([queueReportsAt(REPORT_TIME), queueReportsAt(REPORT_TIME)]);

  const response = await seller.client.get('/unused-number-reports');
  expect(response.body).toEqual([
    { period: '202701', unusedCount: 199, uploadState: 'pending', isSettled: false },
  ]);
});

test('a late offline invoice leads to a second report without its number', async () => {
  const { seller } = await createSale(server);
  await uploadReportsAt(REPORT_TIME);
  await issueInvoice(server, seller, LATE_INVOICE);

  await uploadReportsAt(REPORT_TIME);

  const [, secondReport] = await listAcceptedReports();
  expect(secondReport.items.slice(0, 3).join(' ')).toBe('2,9 11,49 50,99');
});

test('a second report waits until Turnkey has finished the first', async () => {
  const { seller } = await createSale(server);
  await queueReportsAt(REPORT_TIME);
  await runRoundInMode(server, 'stall');
  await issueInvoice(server, seller, LATE_INVOICE);

  await uploadReportsAt(REPORT_TIME);

  expect(await listAcceptedReports()).toHaveLength(1);
});

describe('a late invoice that takes the only reported number', () => {
  async function createSingleNumberSeller() {
    const owner = await createOwner(server);
    await createTestRange(server.dependencies, owner.actor, { start: 10, end: 10 });
    return equipSeller(server, owner, await createTestProduct(server.dependencies, owner.actor));
  }

  async function issueAfterReport() {
    const seller = await createSingleNumberSeller();
    await uploadReportsAt(REPORT_TIME);
    await issueInvoice(server, seller, LATE_INVOICE);
    return seller;
  }

  test('lists the report as failed, and sends no empty one', async () => {
    const seller = await issueAfterReport();

    await uploadReportsAt(REPORT_TIME);

    expect(await fetchFailedUploads(seller)).toMatchObject([{ cause: 'reportedNumbersIssued' }]);
    expect(await listAcceptedReports()).toHaveLength(1);
  });

  test('shows the period as settled once the owner has settled the report', async () => {
    const seller = await issueAfterReport();
    await uploadReportsAt(REPORT_TIME);

    await putSettlement(seller, await fetchFailedUploads(seller)).expect(204);

    const response = await seller.client.get('/unused-number-reports');
    expect(response.body).toMatchObject([{ uploadState: 'failed', isSettled: true }]);
  });

  test('removes a report that the platform never accepted', async () => {
    const seller = await createSingleNumberSeller();
    await queueReportsAt(REPORT_TIME);
    await rejectUploads(server, '-003');
    await issueInvoice(server, seller, LATE_INVOICE);

    await uploadReportsAt(REPORT_TIME);

    expect(await fetchFailedUploads(seller)).toEqual([]);
  });
});

test('a rejected report is listed with its period and prefix', async () => {
  const seller = await createSeller(server);
  await queueReportsAt(REPORT_TIME);

  await rejectUploads(server, 'E0613');

  expect(await fetchFailedUploads(seller)).toMatchObject([
    { messageType: 'E0402', period: '202701', number: 'AB', invoiceId: null },
  ]);
});

test('after a period on two phones, the platform has every number as issued or as unused', async () => {
  const seller = await createSeller(server);
  await createTestRange(server.dependencies, seller.actor, { prefix: 'CD', start: 500, end: 599 });
  const cashier = await createSellingCashier(server, seller);
  const [voidedInvoice] = await sellFromBlock(seller, 1);
  await postVoid(seller, voidedInvoice);
  await uploadReportsAt(REPORT_TIME);
  await sellFromBlock(cashier, 2);

  await uploadReportsAt(REPORT_TIME);

  const issuedNumbers = (await server.simulator.listAcceptedMessages())
    .filter((message) => message.messageType === 'F0401')
    .map((message) => message.documentNumber);
  const lastReports = new Map(
    (await listAcceptedReports()).map(({ prefix, items }) => [prefix, items]),
  );
  const unusedNumbers = [...lastReports].flatMap(([prefix, items]) =>
    items.flatMap((item) => listNumbers(prefix, item)),
  );
  expect([...issuedNumbers, ...unusedNumbers].sort()).toEqual([
    ...listNumbers('AB', [1, 200]),
    ...listNumbers('CD', [500, 599]),
  ]);
});

test("a large range with every other number issued stays within the schema's 10,000 items", () => {
  const issuedNumbers = Array.from({ length: 15_000 }, (_, index) => index * 2);

  const segments = listUnusedSegments({ start: 0, end: 29_999 }, issuedNumbers);

  expect(segments.map((segment) => segment.intervals.length)).toEqual([10_000, 5_000]);
});

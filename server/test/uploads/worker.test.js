import { readdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { getSourceDirectory } from '../../src/einvoice/turnkeyFiles.js';
import { failLostAttempts } from '../../src/features/uploads/results.js';
import { runUploadCycle, startUploadWorker } from '../../src/features/uploads/worker.js';
import {
  createSale,
  createSeller,
  issueAllowance,
  issueInvoice,
  postAllowanceVoid,
  postVoid,
} from '../factories/invoices.js';
import { parseMessage } from '../factories/messages.js';
import {
  fetchFailedUploads,
  fetchUploadState,
  fetchUploadSummary,
  listAcceptedTypes,
  rejectUploads,
  runRoundInMode,
  runUploadRound,
  setUpUploadServer,
} from '../factories/uploads.js';

const server = setUpUploadServer();
const CRASH = new Error('Simulated crash');

function listSourceFiles() {
  return readdir(getSourceDirectory(server.simulator.directory, 'F0401'));
}

/** Runs `callback` once, right after the next call of the gateway's `methodName`. */
function runAfterGatewayCall(methodName, callback) {
  const { gateway } = server.simulator;
  const originalMethod = gateway[methodName];
  vi.spyOn(gateway, methodName).mockImplementationOnce(async (argument) => {
    const result = await originalMethod(argument);
    await callback();
    return result;
  });
}

function terminateOpenTransactions() {
  return server.pool.query(
    `SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
     WHERE datname = current_database() AND state = 'idle in transaction'`,
  );
}

test('an issued invoice reaches the platform as F0401 and becomes uploaded', async () => {
  const sale = await createSale(server);

  await runUploadRound(server);

  const [{ xml }] = await server.simulator.listAcceptedMessages();
  expect(parseMessage(xml)).toMatchObject({
    Main: { InvoiceNumber: 'AB00000001', Seller: { Name: '轉角茶行有限公司' } },
    Amount: { TotalAmount: '90' },
  });
  expect(await fetchUploadState(sale)).toBe('uploaded');
});

describe('order', () => {
  test("an invoice's messages go out one at a time, in the order of the documents", async () => {
    const { seller, invoice } = await createSale(server);
    await postAllowanceVoid(seller, await issueAllowance(seller, invoice));
    await postVoid(seller, invoice);

    const typesByRound = [];
    for (let round = 0; round < 4; round += 1) {
      await runUploadRound(server);
      typesByRound.push((await listAcceptedTypes(server)).slice(round));
    }

    expect(typesByRound).toEqual([['F0401'], ['G0401'], ['G0501'], ['F0501']]);
  });

  test('a rejected invoice holds back its void, but not another invoice', async () => {
    const { seller, invoice } = await createSale(server);
    await postVoid(seller, invoice);
    await rejectUploads(server, 'E0613');
    await issueInvoice(server, seller);

    await runUploadRound(server);

    expect(await fetchUploadSummary(seller)).toMatchObject({
      failedCount: 1,
      pendingCount: 1,
      uploadedCount: 1,
    });
  });
});

describe('a worker that dies', () => {
  const CRASH_POINTS = [
    [
      'between staging and commit',
      () => runAfterGatewayCall('stageFile', terminateOpenTransactions),
    ],
    [
      'between commit and publishing',
      () => vi.spyOn(server.simulator.gateway, 'publishFile').mockRejectedValueOnce(CRASH),
    ],
    ['after publishing', () => runAfterGatewayCall('publishFile', () => Promise.reject(CRASH))],
  ];

  test.each(CRASH_POINTS)('%s leads to one file and a pending invoice', async (_, arrangeCrash) => {
    const sale = await createSale(server);
    arrangeCrash();
    await expect(runUploadCycle(server.dependencies)).rejects.toThrow();

    await runUploadCycle(server.dependencies);

    expect(await listSourceFiles()).toHaveLength(1);
    expect(await server.simulator.gateway.listStagedFiles()).toEqual([]);
    expect(await fetchUploadState(sale)).toBe('pending');
  });

  test('after reading a result leaves it to the next worker', async () => {
    const sale = await createSale(server);
    runAfterGatewayCall('findResults', () => Promise.reject(CRASH));
    await expect(runUploadRound(server)).rejects.toThrow(CRASH);

    await runUploadCycle(server.dependencies);

    expect(await fetchUploadState(sale)).toBe('uploaded');
  });
});

describe('two workers', () => {
  test('send each message once', async () => {
    const seller = await createSeller(server);
    await Promise.all(Array.from({ length: 10 }, () => issueInvoice(server, seller)));

    await Promise.all([runUploadCycle(server.dependencies), runUploadCycle(server.dependencies)]);

    expect(await listSourceFiles()).toHaveLength(10);
  });

  test("leave each other's uncommitted files alone", async () => {
    await createSale(server);
    runAfterGatewayCall('stageFile', () => runUploadCycle(server.dependencies));

    await runUploadCycle(server.dependencies);

    expect(await listSourceFiles()).toHaveLength(1);
  });

  test('do not apply an old error to the attempt that followed it', async () => {
    const sale = await createSale(server);
    runAfterGatewayCall('findResults', async () => {
      await runUploadCycle(server.dependencies);
      await sale.seller.client.post('/uploads/retry');
      await runUploadCycle(server.dependencies);
    });

    await rejectUploads(server, 'E0613');

    expect(await fetchUploadState(sale)).toBe('pending');
  });
});

describe('the check for lost files', () => {
  const TIMEOUT_MS = 30 * 60_000;

  async function checkTwice(intervalMs) {
    await failLostAttempts(server.dependencies);
    server.clock.advance(intervalMs);
    await failLostAttempts(server.dependencies);
  }

  async function createSaleWithDeletedFile() {
    const sale = await createSale(server);
    await runUploadCycle(server.dependencies);
    const [fileName] = await listSourceFiles();
    await rm(path.join(getSourceDirectory(server.simulator.directory, 'F0401'), fileName));
    return sale;
  }

  test('fails an attempt whose file has been missing for 30 minutes', async () => {
    const { seller } = await createSaleWithDeletedFile();

    await checkTwice(TIMEOUT_MS);

    expect(await fetchFailedUploads(seller)).toMatchObject([{ cause: 'fileLost' }]);
  });

  test('counts the timeout from the first check that missed the file', async () => {
    const sale = await createSaleWithDeletedFile();
    server.clock.advance(TIMEOUT_MS);

    await checkTwice(TIMEOUT_MS - 1);

    expect(await fetchUploadState(sale)).toBe('pending');
  });

  test.each(['down', 'stall'])('leaves an attempt open in mode %s', async (mode) => {
    const sale = await createSale(server);
    await runRoundInMode(server, mode);

    await checkTwice(TIMEOUT_MS);

    expect(await fetchUploadState(sale)).toBe('pending');
  });

  test('lets Retry complete an accepted invoice whose log entry was lost', async () => {
    const sale = await createSale(server);
    await runUploadCycle(server.dependencies);
    await server.simulator.processMessages();
    await server.simulator.pool.query('DELETE FROM turnkey_message_log_detail');
    await checkTwice(TIMEOUT_MS);

    await sale.seller.client.post('/uploads/retry').expect(200);
    await runUploadRound(server);

    expect(await fetchUploadState(sale)).toBe('uploaded');
    expect(await listAcceptedTypes(server)).toEqual(['F0401']);
  });
});

test('a missing Turnkey directory delays the upload by the backoff', async () => {
  const { seller } = await createSale(server);
  const { directory } = server.simulator;
  await rename(directory, `${directory}-unmounted`);

  await runUploadCycle(server.dependencies);
  await rename(`${directory}-unmounted`, directory);

  expect(await fetchUploadSummary(seller)).toMatchObject({
    pendingCount: 1,
    nextAttemptAt: '2027-01-08T06:01:00.000Z',
  });
});

test("a started worker keeps sending while Turnkey's database is unreachable", async () => {
  const { seller } = await createSale(server);
  await runUploadCycle(server.dependencies);
  vi.spyOn(server.simulator.gateway, 'findResults').mockRejectedValue(CRASH);
  const worker = startUploadWorker(server.dependencies, { intervalMs: 10 });
  onTestFinished(worker.stop);

  await issueInvoice(server, seller);

  await expect.poll(listSourceFiles, { timeout: 10_000 }).toHaveLength(2);
});

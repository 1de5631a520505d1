import { describe, expect, test } from 'vitest';
import { collectResults } from '../../src/features/uploads/results.js';
import { createSale } from '../factories/invoices.js';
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
const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

/** Ends the stalled file in error with `event`, which belongs to the file's package. */
async function failWithPackageEvent({ seqno = null, errorCode, messages: [first, second] }) {
  await server.simulator.pool.query(
    `WITH message AS (UPDATE turnkey_message_log SET status = 'E' WHERE status = 'G' RETURNING uuid)
     INSERT INTO turnkey_sysevent_log (uuid, seqno, errorcode, message1, message2)
     SELECT uuid, $1, $2, $3, $4 FROM message`,
    [seqno, errorCode, first, second],
  );
  await collectResults(server.dependencies);
}

describe('an unfinished attempt', () => {
  test.each([
    ['stall', 'P'],
    ['stall', 'G'],
    ['stall', 'I'],
    ['down', undefined],
  ])('in mode %s with status %s stays pending', async (mode, status) => {
    const sale = await createSale(server);

    await runRoundInMode(server, mode, { status });

    expect(await fetchUploadState(sale)).toBe('pending');
  });

  test('is repeated neither by time nor by Retry', async () => {
    const sale = await createSale(server);
    await runRoundInMode(server, 'stall');
    server.clock.advance(DAY_MS);
    await sale.seller.client.post('/uploads/retry').expect(200);

    await runUploadRound(server);

    // A second file would have ended as a duplicate, and so as failed.
    expect(await fetchUploadState(sale)).toBe('uploaded');
  });
});

describe('a transient error', () => {
  test.each(['-002', '-007', '-015', '-017', '-026'])('%s is retried by itself', async (code) => {
    const sale = await createSale(server);
    await rejectUploads(server, code);
    server.clock.advance(MINUTE_MS);

    await runUploadRound(server);

    expect(await fetchUploadState(sale)).toBe('uploaded');
  });

  test('is not retried before its delay has passed', async () => {
    const sale = await createSale(server);
    await rejectUploads(server, '-015');
    server.clock.advance(MINUTE_MS - 1);

    await runUploadRound(server);

    expect(await fetchUploadState(sale)).toBe('pending');
  });

  test('backs off for 1, 5 and 30 minutes, then hourly', async () => {
    const { seller } = await createSale(server);

    const delaysInMinutes = [];
    for (let attemptIndex = 0; attemptIndex < 5; attemptIndex += 1) {
      await rejectUploads(server, '-015');
      const { nextAttemptAt } = await fetchUploadSummary(seller);
      delaysInMinutes.push((new Date(nextAttemptAt) - server.clock.now()) / MINUTE_MS);
      server.clock.set(nextAttemptAt);
    }

    expect(delaysInMinutes).toEqual([1, 5, 30, 60, 60]);
  });
});

describe('a refusal', () => {
  test.each([
    ['-003', 'sellerNotConfigured'],
    ['-004', 'invalidContent'],
    ['-008', 'invalidContent'],
    ['7001', 'invalidContent'],
    ['-022', 'refused'],
    ['E0201', 'duplicate'],
    ['E1003', 'duplicate'],
    ['E0202', 'invoiceNotFound'],
    ['E0207', 'expired'],
    ['E0221', 'allowanceTooLarge'],
    ['E0228', 'customsMarkMissing'],
    ['E0301', 'certificateRefused'],
    ['E0613', 'rangeNotAssigned'],
    ['E1001', 'donationCodeInvalid'],
    ['E1002', 'futureDate'],
    ['E9999', 'refused'],
  ])('with %s is listed as failed with the cause %s', async (errorCode, cause) => {
    const { seller } = await createSale(server);

    await rejectUploads(server, errorCode);

    expect(await fetchFailedUploads(seller)).toMatchObject([
      { number: 'AB00000001', errorCode, cause },
    ]);
  });

  test('is not retried by itself', async () => {
    const sale = await createSale(server);
    await rejectUploads(server, '-003');
    server.clock.advance(DAY_MS);

    await runUploadRound(server);

    expect(await fetchUploadState(sale)).toBe('failed');
  });

  test('of a package is read even if its code spans two message columns', async () => {
    const { seller } = await createSale(server);
    await runRoundInMode(server, 'stall');

    await failWithPackageEvent({ errorCode: '-022', messages: ['憑證 [E03', '01]'] });

    expect(await fetchFailedUploads(seller)).toMatchObject([
      { errorCode: 'E0301', errorMessage: '憑證 [E0301]' },
    ]);
  });

  test('of another file in the package is not attributed to this one', async () => {
    const sale = await createSale(server);
    await runRoundInMode(server, 'stall');

    await failWithPackageEvent({ seqno: '99999999', errorCode: '-022', messages: ['[E0201]'] });

    expect(await fetchUploadSummary(sale.seller)).toMatchObject({
      failedCount: 0,
      nextAttemptAt: '2027-01-08T06:01:00.000Z',
    });
  });
});

describe('a duplicate', () => {
  test('after a lost response is a success, and the platform has the invoice once', async () => {
    const sale = await createSale(server);
    await runRoundInMode(server, 'loseResponse');
    server.clock.advance(MINUTE_MS);

    await runUploadRound(server);

    expect(await fetchUploadState(sale)).toBe('uploaded');
    expect(await listAcceptedTypes(server)).toEqual(['F0401']);
  });

  test('after a signing error is a failure, because that attempt never left Turnkey', async () => {
    const sale = await createSale(server);
    await rejectUploads(server, '-007');
    server.clock.advance(MINUTE_MS);

    await rejectUploads(server, 'E0201');

    expect(await fetchUploadState(sale)).toBe('failed');
  });

  test("of another account's number is a failure", async () => {
    await createSale(server);
    await runUploadRound(server);
    const secondSale = await createSale(server);

    await runUploadRound(server);

    expect(await fetchUploadState(secondSale)).toBe('failed');
  });
});

import { describe, expect, test, vi } from 'vitest';
import { parseSellerAllowlist } from '../../src/einvoice/sellerAllowlist.js';
import { createOwner } from '../factories/accounts.js';
import {
  createSale,
  createSeller,
  fetchInvoice,
  issueAllowance,
  issueInvoice,
  postAllowanceVoid,
  postVoid,
} from '../factories/invoices.js';
import { parseMessage } from '../factories/messages.js';
import { createTestRange, reserveTestBlock } from '../factories/numbers.js';
import {
  fetchFailedUploads,
  fetchUploadState,
  fetchUploadSummary,
  listAcceptedTypes,
  putSettlement,
  rejectUploads,
  runUploadRound,
  setUpUploadServer,
} from '../factories/uploads.js';

const server = setUpUploadServer();

async function createRejectedDonation(errorCode = 'E1001') {
  const seller = await createSeller(server);
  const invoice = await issueInvoice(server, seller, { donationCode: '000' });
  await rejectUploads(server, errorCode);
  return { seller, invoice };
}

function postCorrection({ seller, invoice }, fields) {
  const body = { invoiceId: invoice.id, carrier: null, donationCode: null, ...fields };
  return seller.client.post('/uploads/corrections').send(body);
}

function applyAllowlist(text) {
  const { isApproved } = parseSellerAllowlist(text);
  vi.spyOn(server.dependencies.sellerAllowlist, 'isApproved').mockImplementation(isApproved);
}

test('the summary dates the oldest unsent invoice by its issue, not by its sync', async () => {
  const seller = await createSeller(server);
  server.clock.set('2027-01-10T06:00:00Z');

  await issueInvoice(server, seller, { issuedAt: '2027-01-08T07:00:00Z' });

  expect((await fetchUploadSummary(seller)).oldestUnsentAt).toBe('2027-01-08T07:00:00.000Z');
});

test('51 failed uploads are listed in two pages', async () => {
  const seller = await createSeller(server);
  await reserveTestBlock(server.dependencies, seller.actor);
  for (let index = 0; index < 51; index += 1) await issueInvoice(server, seller);
  await rejectUploads(server, 'E0613');
  const { body: firstPage } = await seller.client.get('/uploads/failed');

  const response = await seller.client
    .get('/uploads/failed')
    .query({ cursor: firstPage.nextCursor });

  expect(response.body).toMatchObject({ items: [{ number: 'AB00000051' }], nextCursor: null });
});

test("Retry resends the store's failed upload, and no other store's", async () => {
  const [sale, otherSale] = [await createSale(server), await createSale(server)];
  await rejectUploads(server, 'E0613');

  await sale.seller.client.post('/uploads/retry').expect(200);
  await runUploadRound(server);

  expect(await fetchUploadState(sale)).toBe('uploaded');
  expect(await fetchUploadState(otherSale)).toBe('failed');
});

describe('a correction', () => {
  test('sends the invoice again with the new donation code', async () => {
    const sale = await createRejectedDonation();

    await postCorrection(sale, { donationCode: '8999' }).expect(204);
    await runUploadRound(server);

    const [{ xml }] = await server.simulator.listAcceptedMessages();
    expect(parseMessage(xml).Main.NPOBAN).toBe('8999');
  });

  test('that is repeated after the upload changes nothing', async () => {
    const sale = await createRejectedDonation();
    await postCorrection(sale, { carrier: '/ABC1234' });
    await runUploadRound(server);

    await postCorrection(sale, { carrier: '/ABC1234' }).expect(204);

    expect(await fetchUploadState(sale)).toBe('uploaded');
  });

  test('with both a carrier and a donation code is refused', async () => {
    const sale = await createRejectedDonation();

    const response = await postCorrection(sale, { carrier: '/ABC1234', donationCode: '8999' });

    expect(response.body.code).toBe('CARRIER_WITH_DONATION');
  });

  test('is refused while the platform may hold the original', async () => {
    const sale = await createRejectedDonation('-015');

    const response = await postCorrection(sale, { donationCode: '8999' });

    expect(response.body.code).toBe('UPLOAD_NOT_CORRECTABLE');
    expect((await fetchInvoice(sale.seller, sale.invoice)).donationCode).toBe('000');
  });

  test("of another store's invoice is refused", async () => {
    const { invoice } = await createRejectedDonation();

    const response = await postCorrection({ seller: await createOwner(server), invoice });

    expect(response.body.code).toBe('NOT_FOUND');
  });
});

describe('a settlement', () => {
  async function createRejectedSale(errorCode) {
    const sale = await createSale(server);
    await rejectUploads(server, errorCode);
    return { ...sale, uploads: await fetchFailedUploads(sale.seller) };
  }

  async function createSettledSale() {
    const sale = await createRejectedSale('E0201');
    await putSettlement(sale.seller, sale.uploads).expect(204);
    return sale;
  }

  test('ends the alert, and leaves the invoice failed', async () => {
    const sale = await createSettledSale();

    const summary = await fetchUploadSummary(sale.seller);

    expect(summary).toMatchObject({ failedCount: 0, settledCount: 1, oldestUnsentAt: null });
    expect(await fetchUploadState(sale)).toBe('failed');
  });

  test('that is repeated keeps its first time', async () => {
    const { seller, uploads } = await createSettledSale();
    server.clock.advance(1000);

    await putSettlement(seller, uploads).expect(204);

    expect(await fetchFailedUploads(seller, { isSettled: true })).toMatchObject([
      { settledAt: '2027-01-08T06:00:00.000Z' },
    ]);
  });

  test('excludes the upload from Retry', async () => {
    const { seller } = await createSettledSale();

    await seller.client.post('/uploads/retry').expect(200);
    await runUploadRound(server);

    expect(await listAcceptedTypes(server)).toEqual([]);
  });

  test('that is removed returns the upload to the failed list', async () => {
    const { seller, uploads } = await createSettledSale();

    await putSettlement(seller, uploads, false).expect(204);

    expect(await fetchFailedUploads(seller, { isSettled: false })).toEqual(uploads);
  });

  test("of a duplicate fails the invoice's void, which would void the other document", async () => {
    const { seller, invoice } = await createSettledSale();
    await postVoid(seller, invoice);

    await runUploadRound(server);

    expect(await fetchFailedUploads(seller)).toMatchObject([
      { messageType: 'F0501', cause: 'originalSettled' },
    ]);
  });

  test('of an allowance fails its void, but lets the next allowance through', async () => {
    const { seller, invoice } = await createSale(server);
    await runUploadRound(server);
    await postAllowanceVoid(seller, await issueAllowance(seller, invoice));
    await issueAllowance(seller, invoice);
    await rejectUploads(server, 'E0221');
    await putSettlement(seller, await fetchFailedUploads(seller)).expect(204);
    await runUploadRound(server);
    await putSettlement(seller, await fetchFailedUploads(seller)).expect(204);

    await runUploadRound(server);

    expect(await listAcceptedTypes(server)).toEqual(['F0401', 'G0401']);
  });

  test('is refused for a cause that the operator can remove', async () => {
    const { seller, uploads } = await createRejectedSale('E0301');

    const response = await putSettlement(seller, uploads);

    expect(response.body.code).toBe('UPLOAD_NOT_SETTLEABLE');
  });

  test('is refused for an upload that Retry has made pending', async () => {
    const { seller, uploads } = await createRejectedSale('E0207');
    await seller.client.post('/uploads/retry');

    const response = await putSettlement(seller, uploads);

    expect(response.body.code).toBe('UPLOAD_NOT_SETTLEABLE');
  });

  test("is refused for another store's upload", async () => {
    const { uploads } = await createRejectedSale('E0207');

    const response = await putSettlement(await createOwner(server), uploads);

    expect(response.body.code).toBe('UPLOAD_NOT_SETTLEABLE');
  });
});

describe('the seller allowlist', () => {
  test("approves an owner's listed tax ID, whatever the case of the address", async () => {
    const owner = await createOwner(server);

    applyAllowlist(`other@example.com:04595252,\n ${owner.user.email.toUpperCase()}:12345675`);

    expect((await fetchUploadSummary(owner)).sellerApproved).toBe(true);
  });

  test('keeps another owner of the same tax ID from adding a range', async () => {
    const owner = await createOwner(server);
    applyAllowlist(`other@example.com:12345675,${owner.user.email}:04595252`);

    const rangePromise = createTestRange(server.dependencies, owner.actor);

    await expect(rangePromise).rejects.toMatchObject({ code: 'SELLER_NOT_APPROVED' });
  });

  test('stops the uploads of an owner who is no longer listed', async () => {
    const { seller } = await createSale(server);
    applyAllowlist('');

    await runUploadRound(server);

    expect(await listAcceptedTypes(server)).toEqual([]);
    expect(await fetchFailedUploads(seller)).toMatchObject([{ cause: 'sellerNotApproved' }]);
  });

  test('refuses an entry without a tax ID', () => {
    expect(() => parseSellerAllowlist('owner@example.com')).toThrow('entry "owner@example.com"');
  });
});

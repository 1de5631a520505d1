import { randomUUID } from 'node:crypto';
import { buildIdentity, signIdToken } from '../../dev/fakeGoogle.js';
import { queryRow } from '../../src/db/query.js';
import { addStore, createCashier, createOwner, removeMember } from '../factories/accounts.js';
import { createTestProduct, ensureTestCategory } from '../factories/catalog.js';
import { createTestInvite } from '../factories/invites.js';
import { buildTestInvoice, issueAllowance, issueInvoice } from '../factories/invoices.js';
import { createTestRange, reserveTestBlock } from '../factories/numbers.js';
import { buildTemplateFile, importOrders } from '../factories/onlineOrders.js';
import { openTestShift } from '../factories/shifts.js';
import { buildPurchase, buildTransfer, postCount } from '../factories/stock.js';

export const JPEG_BYTES = Buffer.from('ffd8ffe000104a46494600ffd9', 'hex');

async function addCatalog({ dependencies }, owner, name) {
  const photo = randomUUID();
  await owner.client
    .put(`/product-photos/${photo}`)
    .type('application/octet-stream')
    .send(JPEG_BYTES);
  const tea = await createTestProduct(dependencies, owner.actor, {
    name,
    categoryName: name,
    cost: 20,
    photoId: photo,
  });
  const emptyCategory = await ensureTestCategory(dependencies, owner.actor, `${name} (empty)`);
  return { tea, ids: { photo, product: tea.id, category: tea.categoryId, emptyCategory } };
}

async function addSales(server, owner, tea) {
  await createTestRange(server.dependencies, owner.actor, { end: 500 });
  const unusedRange = await createTestRange(server.dependencies, owner.actor, { period: '202703' });
  const block = await reserveTestBlock(server.dependencies, owner.actor);
  const shift = await openTestShift(owner);
  const seller = { ...owner, tea, nextSerial: block.start };
  const invoice = await issueInvoice(server, seller);
  const allowance = await issueAllowance(owner, await issueInvoice(server, seller));
  const rejectedInvoice = await issueInvoice(server, seller, { donationCode: '999' });
  const failedUpload = await queryRow(
    server.pool,
    `UPDATE uploads SET state = 'failed', next_attempt_at = NULL, failure_count = 1, error_code = '-022'
     WHERE invoice_id = $1
     RETURNING id`,
    [rejectedInvoice.id],
  );
  return {
    newInvoice: buildTestInvoice(server, seller, { shiftId: shift.id }),
    ids: {
      unusedRange: unusedRange.id,
      block: block.id,
      shift: shift.id,
      invoice: invoice.id,
      rejectedInvoice: rejectedInvoice.id,
      failedUpload: failedUpload.id,
      allowance: allowance.id,
    },
  };
}

async function addStockDocuments(server, owner, tea) {
  const branch = await addStore(server, owner, { name: tea.name });
  const branchProduct = await createTestProduct(server.dependencies, branch.actor, {
    name: tea.name,
  });
  const supplierId = randomUUID();
  const purchase = buildPurchase(tea, { supplierId });
  const count = {
    id: randomUUID(),
    lines: [{ productId: tea.id, qty: 9, countedAt: server.clock.now() }],
  };
  const outgoingTransfer = buildTransfer(tea, branch);
  const incomingTransfer = buildTransfer(branchProduct, owner);
  await owner.client.put(`/suppliers/${supplierId}`).send({ name: tea.name });
  await postCount(server, owner, count);
  await owner.client.post('/purchases').send(purchase);
  await owner.client.post('/stock-transfers').send(outgoingTransfer);
  await branch.client.post('/stock-transfers').send(incomingTransfer);
  return {
    branch: branch.store.id,
    branchProduct: branchProduct.id,
    supplier: supplierId,
    purchase: purchase.id,
    stockCount: count.id,
    outgoingTransfer: outgoingTransfer.id,
    incomingTransfer: incomingTransfer.id,
  };
}

async function addStaff(server, owner) {
  const cashier = await createCashier(server, owner);
  await cashier.client.get('/products');
  const removedCashier = await createCashier(server, owner);
  await removeMember(server, removedCashier);
  const invite = await createTestInvite(server, owner);
  const { body: staff } = await owner.client.get('/staff');
  const ids = { invite: invite.id, member: staff.members[1].id, device: cashier.session.deviceId };
  return { cashier, removedCashier, ids };
}

/**
 * Creates a store with one record of every kind, each called `name`. `ids` holds their ids by kind,
 * and `newIds` an unused id for each kind.
 */
export async function createStoreFixture(server, name) {
  const owner = await createOwner(server, { name, cashierCanVoid: true });
  const { tea, ids: catalogIds } = await addCatalog(server, owner, name);
  const { newInvoice, ids: salesIds } = await addSales(server, owner, tea);
  const { cashier, removedCashier, ids: staffIds } = await addStaff(server, owner);
  const orderImport = await importOrders(owner, buildTemplateFile([{ 'Product name': name }]));
  const receivedInvite = await createTestInvite(
    server,
    await createOwner(server),
    owner.user.email,
  );
  const ids = {
    store: owner.store.id,
    user: owner.user.id,
    orderImport: orderImport.id,
    ...catalogIds,
    ...salesIds,
    ...staffIds,
    ...(await addStockDocuments(server, owner, tea)),
  };
  return {
    owner,
    cashier,
    removedCashier,
    ids,
    newIds: Object.fromEntries(Object.keys(ids).map((kind) => [kind, randomUUID()])),
    newInvoice,
    order: orderImport.orders[0],
    inviteCode: receivedInvite.code,
    credentials: await signIdToken(buildIdentity(), server.clock.now()),
  };
}

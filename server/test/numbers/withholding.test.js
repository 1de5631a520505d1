import { expect, test } from 'vitest';
import { markNumberIssued } from '../../src/features/numbers/issuing.js';
import { withholdUnreservedNumbers } from '../../src/features/numbers/withholding.js';
import { createOwner } from '../factories/accounts.js';
import { createTestRange, reserveTestBlock } from '../factories/numbers.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

async function createRestoredOwner() {
  const owner = await createOwner(server);
  await createTestRange(server.dependencies, owner.actor, { end: 170 });
  await reserveTestBlock(server.dependencies, owner.actor);
  await withholdUnreservedNumbers(server.dependencies);
  return owner;
}

function issueNumber({ actor }, number) {
  return markNumberIssued(server.pool, actor, { number, period: '202701' });
}

test('a withheld number is not handed out', async () => {
  const { actor } = await createRestoredOwner();

  await expect(reserveTestBlock(server.dependencies, actor)).rejects.toMatchObject({
    code: 'NO_INVOICE_NUMBERS',
  });
});

test('numbers from a block that the restored database lacks are accepted', async () => {
  const owner = await createRestoredOwner();

  await issueNumber(owner, 'AB00000051');
  await issueNumber(owner, 'AB00000170');

  expect((await owner.client.get('/number-ranges')).body).toMatchObject([{ remaining: 168 }]);
});

test('a withheld number is accepted only once', async () => {
  const owner = await createRestoredOwner();
  await issueNumber(owner, 'AB00000051');

  await expect(issueNumber(owner, 'AB00000051')).rejects.toMatchObject({
    code: 'NUMBER_NOT_RESERVED',
  });
});

test("a withheld number is refused from another store's phone", async () => {
  await createRestoredOwner();
  const otherOwner = await createOwner(server);

  await expect(issueNumber(otherOwner, 'AB00000051')).rejects.toMatchObject({
    code: 'NUMBER_NOT_RESERVED',
  });
});

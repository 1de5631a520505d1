import { expect, test } from 'vitest';
import { queryRow } from '../../src/db/query.js';
import { createCashier, createOwner, createUser } from '../factories/accounts.js';
import { createTestInvite, postInvite } from '../factories/invites.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

async function getStaff(owner) {
  const response = await owner.client.get('/staff').expect(200);
  return response.body;
}

test('an invite is mailed to the address in lower case and expires in 7 days', async () => {
  const owner = await createOwner(server);

  const response = await postInvite(owner, ' Carl@Example.com ').expect(201);

  expect(response.body).toMatchObject({ status: 'sent', expiresAt: '2027-01-15T06:00:00.000Z' });
  expect(server.sentMails).toMatchObject([{ to: 'carl@example.com' }]);
});

test('the database does not hold the code', async () => {
  const invite = await createTestInvite(server, await createOwner(server));

  const row = await queryRow(
    server.pool,
    'SELECT invites::text AS text FROM invites WHERE id = $1',
    [invite.id],
  );

  expect(row.text.toUpperCase()).not.toContain(invite.code);
});

test('a repeated request sends no second mail', async () => {
  const owner = await createOwner(server);
  const invite = await createTestInvite(server, owner);

  await postInvite(owner, invite.email, invite.id).expect(201);

  expect(server.sentMails).toHaveLength(1);
});

test.each(['carl', 'a@example.com, b@example.com', 'a@example.com\r\nBcc: b@example.com'])(
  'the address %j is refused',
  async (email) => {
    const response = await postInvite(await createOwner(server), email);

    expect(response.body.code).toBe('EMAIL_INVALID');
  },
);

test('a second invite to one address is refused', async () => {
  const owner = await createOwner(server);
  const invite = await createTestInvite(server, owner);

  const response = await postInvite(owner, invite.email);

  expect(response.body.code).toBe('ALREADY_INVITED');
});

test("a member's address is refused", async () => {
  const owner = await createOwner(server);
  const cashier = await createCashier(server, owner);

  const response = await postInvite(owner, cashier.user.email);

  expect(response.body.code).toBe('ALREADY_A_MEMBER');
});

test('an invite is listed as expired after 7 days', async () => {
  const owner = await createOwner(server);
  await createTestInvite(server, owner);

  server.clock.set('2027-01-15T06:00:00Z');

  expect(await getStaff(owner)).toMatchObject({ invites: [{ status: 'expired' }] });
});

test('resending an expired invite gives it another 7 days', async () => {
  const owner = await createOwner(server);
  const invite = await createTestInvite(server, owner);
  server.clock.set('2027-02-01T00:00:00Z');

  const response = await owner.client.post(`/invites/${invite.id}/resend`);

  expect(response.body).toMatchObject({ status: 'sent', expiresAt: '2027-02-08T00:00:00.000Z' });
});

test('an accepted invite is listed as a member', async () => {
  const owner = await createOwner(server);
  const { email } = await createTestInvite(server, owner);

  await createUser(server, { email, name: 'Carl Wu' });

  expect(await getStaff(owner)).toMatchObject({
    members: [{ role: 'owner' }, { role: 'cashier', name: 'Carl Wu', email }],
    invites: [],
  });
});

test('cancelling an accepted invite says that the person has joined', async () => {
  const owner = await createOwner(server);
  const invite = await createTestInvite(server, owner);
  await createUser(server, { email: invite.email });

  const response = await owner.client.delete(`/invites/${invite.id}`);

  expect(response.body.code).toBe('ALREADY_A_MEMBER');
});

test("a user's 51st mail within an hour is refused", async () => {
  const owner = await createOwner(server);
  const invite = await createTestInvite(server, owner);
  const resendInvite = () => owner.client.post(`/invites/${invite.id}/resend`);
  await Promise.all(Array.from({ length: 49 }, resendInvite));

  const response = await resendInvite().expect(429);

  expect(response.body.code).toBe('RATE_LIMITED');
  expect(server.sentMails).toHaveLength(50);
});

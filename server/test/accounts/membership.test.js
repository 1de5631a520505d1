import { describe, expect, test } from 'vitest';
import { findMember } from '../../src/features/stores/queries.js';
import { createCashier, createOwner, createUser, removeMember } from '../factories/accounts.js';
import { createTestInvite, getLastMailedCode } from '../factories/invites.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

async function listRoles({ client }) {
  const response = await client.get('/stores');
  return response.body.map((store) => store.role);
}

describe('joining at sign-in', () => {
  test('an invited address becomes a cashier on its first sign-in', async () => {
    const { email } = await createTestInvite(server, await createOwner(server));

    const invitee = await createUser(server, { email });

    expect(await listRoles(invitee)).toEqual(['cashier']);
  });

  test('a Gmail address matches without its dots', async () => {
    await createTestInvite(server, await createOwner(server), 'carl.wu@gmail.com');

    const invitee = await createUser(server, { email: 'carlwu@gmail.com' });

    expect(await listRoles(invitee)).toEqual(['cashier']);
  });

  test('an expired invite is ignored', async () => {
    const { email } = await createTestInvite(server, await createOwner(server));
    server.clock.set('2027-01-15T06:00:00Z');

    const invitee = await createUser(server, { email });

    expect(await listRoles(invitee)).toEqual([]);
  });

  test('a user who has a store joins no other without its code', async () => {
    const { user } = await createOwner(server);
    await createTestInvite(server, await createOwner(server), user.email);

    const invitee = await createUser(server, { email: user.email });

    expect(await listRoles(invitee)).toEqual(['owner']);
  });
});

describe('joining with a code', () => {
  async function arrangeInvite() {
    const owner = await createOwner(server, { name: 'Corner Tea' });
    const invitee = await createUser(server);
    const invite = await createTestInvite(server, owner, invitee.user.email);
    return { owner, invitee, invite };
  }

  async function postCode({ client }, code) {
    const response = await client.post('/join').send({ code });
    return response.body;
  }

  test('the invited user becomes a cashier', async () => {
    const { invitee, invite } = await arrangeInvite();

    expect(await postCode(invitee, invite.code)).toMatchObject({
      name: 'Corner Tea',
      role: 'cashier',
    });
  });

  test('a repeated request returns the same store', async () => {
    const { invitee, invite } = await arrangeInvite();
    await postCode(invitee, invite.code);

    expect(await postCode(invitee, invite.code)).toMatchObject({ name: 'Corner Tea' });
  });

  test('another Google address is refused', async () => {
    const { invite } = await arrangeInvite();
    const otherUser = await createUser(server);

    expect(await postCode(otherUser, invite.code)).toMatchObject({ code: 'INVITE_EMAIL_MISMATCH' });
  });

  test('a code is refused after 7 days', async () => {
    const { invitee, invite } = await arrangeInvite();

    server.clock.set('2027-01-15T06:00:00Z');

    expect(await postCode(invitee, invite.code)).toMatchObject({ code: 'INVITE_EXPIRED' });
  });

  test('a cancelled code is refused', async () => {
    const { owner, invitee, invite } = await arrangeInvite();

    await owner.client.delete(`/invites/${invite.id}`).expect(204);

    expect(await postCode(invitee, invite.code)).toMatchObject({ code: 'INVITE_NOT_FOUND' });
  });

  test('resending replaces the code', async () => {
    const { owner, invitee, invite } = await arrangeInvite();

    await owner.client.post(`/invites/${invite.id}/resend`);

    expect(await postCode(invitee, invite.code)).toMatchObject({ code: 'INVITE_NOT_FOUND' });
    expect(await postCode(invitee, getLastMailedCode(server))).toMatchObject({ role: 'cashier' });
  });

  test('a used code does not readmit a removed member', async () => {
    const { owner, invitee, invite } = await arrangeInvite();
    await postCode(invitee, invite.code);

    await removeMember(server, { ...invitee, store: owner.store });

    expect(await postCode(invitee, invite.code)).toMatchObject({ code: 'INVITE_NOT_FOUND' });
  });

  test('a new invite readmits a removed member', async () => {
    const owner = await createOwner(server);
    const cashier = await createCashier(server, owner);
    await removeMember(server, cashier);

    const invite = await createTestInvite(server, owner, cashier.user.email);

    expect(await postCode(cashier, invite.code)).toMatchObject({ role: 'cashier' });
  });
});

describe('removal', () => {
  async function arrangeMembers() {
    const owner = await createOwner(server);
    const cashier = await createCashier(server, owner);
    const { body } = await owner.client.get('/staff');
    const [ownerPath, cashierPath] = body.members.map((member) => `/members/${member.id}`);
    return { owner, cashier, ownerPath, cashierPath };
  }

  test("takes effect on the cashier's next request", async () => {
    const { owner, cashier, cashierPath } = await arrangeMembers();

    await owner.client.delete(cashierPath).expect(204);

    const response = await cashier.client.get('/products');
    expect(response.body.code).toBe('NOT_A_MEMBER');
    expect(await listRoles(cashier)).toEqual([]);
  });

  test('keeps its first time when it is repeated', async () => {
    const { owner, cashier, cashierPath } = await arrangeMembers();
    await owner.client.delete(cashierPath);
    server.clock.set('2027-01-09T06:00:00Z');

    await owner.client.delete(cashierPath).expect(204);

    const member = await findMember(server.pool, owner.store.id, cashier.user.id);
    expect(member.removedAt).toEqual(new Date('2027-01-08T06:00:00Z'));
  });

  test('is refused for the owner', async () => {
    const { owner, ownerPath } = await arrangeMembers();

    const response = await owner.client.delete(ownerPath);

    expect(response.body.code).toBe('OWNER_NOT_REMOVABLE');
  });
});

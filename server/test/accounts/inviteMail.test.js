import { afterAll, expect, test, vi } from 'vitest';
import { startSmtpSink } from '../../dev/smtpSink.js';
import { createLogger } from '../../src/logger.js';
import { createMailTransport } from '../../src/mailTransport.js';
import { createOwner, createUser } from '../factories/accounts.js';
import { postInvite } from '../factories/invites.js';
import { setUpTestServer } from '../support/testServer.js';

const smtpSink = await startSmtpSink();
const server = setUpTestServer({
  config: { publicUrl: 'https://pos.example.com' },
  logger: createLogger({ level: 'silent' }),
  mailTransport: createMailTransport(smtpSink.url),
});

afterAll(() => smtpSink.close());

test('the link that arrives over SMTP joins the store when it is pasted', async () => {
  const invitee = await createUser(server);
  await postInvite(await createOwner(server, { name: '街角商行' }), invitee.user.email);
  const { link } = smtpSink.mails.at(-1);

  const response = await invitee.client.post('/join').send({ code: link });

  expect(link).toMatch(/^https:\/\/pos\.example\.com\/join#code=[0-9A-F]{20}$/);
  expect(response.body).toMatchObject({ name: '街角商行', role: 'cashier' });
});

test('markup in a store name arrives as plain text', async () => {
  await postInvite(await createOwner(server, { name: '<b>茶</b>' }), 'carl@example.com');

  expect(smtpSink.mails.at(-1)).toMatchObject({
    headers: expect.stringContaining('Content-Type: text/plain'),
    text: expect.stringContaining('<b>茶</b>'),
  });
});

test('an invite that the mail server refuses is listed as failed', async () => {
  const owner = await createOwner(server);

  await postInvite(owner, 'carl@mail.invalid').expect(201);

  const response = await owner.client.get('/staff');
  expect(response.body.invites).toMatchObject([{ email: 'carl@mail.invalid', status: 'failed' }]);
});

test('resending delivers an invite whose first mail failed', async () => {
  const owner = await createOwner(server);
  vi.spyOn(server.dependencies.mailTransport, 'sendMail').mockRejectedValueOnce(
    new Error('Timeout'),
  );
  const { body: invite } = await postInvite(owner, 'dora@example.com');

  const response = await owner.client.post(`/invites/${invite.id}/resend`);

  expect(response.body.status).toBe('sent');
  expect(smtpSink.mails.at(-1).to).toBe('dora@example.com');
});

test('a remote mail server must offer TLS', () => {
  const transport = createMailTransport('smtp://user:password@smtp.example.com:587');

  expect(transport.options).toMatchObject({ requireTLS: true, connectionTimeout: 4000 });
});

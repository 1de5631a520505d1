import { randomUUID } from 'node:crypto';

export function postInvite(owner, email, id = randomUUID()) {
  return owner.client.post('/invites').send({ id, email });
}

export function getLastMailedCode(server) {
  return server.sentMails.at(-1).text.match(/#code=(\w+)/)[1];
}

/** Invites `email`, and returns the invite with the code from its mail. */
export async function createTestInvite(server, owner, email = `${randomUUID()}@example.com`) {
  const response = await postInvite(owner, email).expect(201);
  return { ...response.body, code: getLastMailedCode(server) };
}

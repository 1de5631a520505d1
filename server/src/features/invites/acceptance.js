import { inviteCodeSchema, normalizeEmail } from '@palmtill/domain';
import { withTransaction } from '../../db/transaction.js';
import { ApiError } from '../../errors/ApiError.js';
import { parseInput } from '../../http/parseInput.js';
import { hashSecret } from '../../secrets.js';
import { findUser } from '../auth/queries.js';
import { findUserStore, upsertMember } from '../stores/queries.js';
import { lockInviteByCode, lockValidInvites, markInviteAccepted } from './queries.js';

async function joinStore(db, invite, userId) {
  await markInviteAccepted(db, invite.id, userId);
  await upsertMember(db, { storeId: invite.storeId, userId, role: 'cashier' });
}

function assertAcceptable(invite, user, now) {
  if (!invite || invite.acceptedBy) throw new ApiError('INVITE_NOT_FOUND');
  if (invite.emailKey !== normalizeEmail(user.email)) throw new ApiError('INVITE_EMAIL_MISMATCH');
  if (invite.expiresAt <= now) throw new ApiError('INVITE_EXPIRED');
}

/** Accepts every unexpired invite to the user's address, inside the caller's transaction. */
export async function acceptOpenInvites(db, user, now) {
  const invites = await lockValidInvites(db, normalizeEmail(user.email), now);
  for (const invite of invites) await joinStore(db, invite, user.id);
}

/**
 * Accepts the invite of a typed code or a pasted link inside the caller's transaction, and returns
 * its store. A used code returns the store again, but readmits no removed member.
 */
export async function acceptInviteCode(db, user, codeText, now) {
  const { code } = parseInput(inviteCodeSchema, { code: codeText });
  const invite = await lockInviteByCode(db, hashSecret(code));
  if (invite?.acceptedBy !== user.id) {
    assertAcceptable(invite, user, now);
    await joinStore(db, invite, user.id);
  }
  const store = await findUserStore(db, user.id, invite.storeId);
  if (!store) throw new ApiError('INVITE_NOT_FOUND');
  return store;
}

export function acceptInvite({ pool, clock }, { userId }, { code }) {
  return withTransaction(pool, async (db) =>
    acceptInviteCode(db, await findUser(db, userId), code, clock.now()),
  );
}

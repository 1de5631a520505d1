import { randomBytes } from 'node:crypto';
import { INVITE_LIFETIME_DAYS, inviteSchema, normalizeEmail } from '@palmtill/domain';
import { millisecondsInDay } from 'date-fns/constants';
import { ApiError } from '../../errors/ApiError.js';
import { parseInput } from '../../http/parseInput.js';
import { hashSecret } from '../../secrets.js';
import { findUser } from '../auth/queries.js';
import { listMembers } from '../staff/queries.js';
import { findStore } from '../stores/queries.js';
import { buildInviteMail } from './mail.js';
import {
  deleteOpenInvite,
  findInvite,
  insertInvite,
  listOpenInvites,
  markInviteSent,
  replaceInviteCode,
} from './queries.js';

function generateCode(now) {
  const code = randomBytes(10).toString('hex').toUpperCase();
  const expiresAt = new Date(now.getTime() + INVITE_LIFETIME_DAYS * millisecondsInDay);
  return { code, codeHash: hashSecret(code), expiresAt };
}

function getStatus({ sentAt, expiresAt }, now) {
  if (sentAt === null) return 'failed';
  return expiresAt <= now ? 'expired' : 'sent';
}

function presentInvite(invite, now) {
  const { id, email, expiresAt } = invite;
  return { id, email, expiresAt, status: getStatus(invite, now) };
}

/** A mail server's failure is not a refusal: the invite is returned with the status 'failed'. */
async function sendInvite({ pool, clock, config, logger, mailTransport }, actor, invite, code) {
  const store = await findStore(pool, actor.storeId);
  const owner = await findUser(pool, actor.userId);
  const mail = buildInviteMail(config, { email: invite.email, code, storeName: store.name, owner });
  try {
    await mailTransport.sendMail(mail);
  } catch (error) {
    logger.warn({ err: error, inviteId: invite.id }, 'The invite mail was not sent');
    return presentInvite(invite, clock.now());
  }
  const sentAt = clock.now();
  await markInviteSent(pool, hashSecret(code), sentAt);
  return presentInvite({ ...invite, sentAt }, sentAt);
}

async function assertNotMember(db, storeId, emailKey) {
  const members = await listMembers(db, storeId);
  if (members.some((member) => normalizeEmail(member.email) === emailKey)) {
    throw new ApiError('ALREADY_A_MEMBER');
  }
}

async function getRepeatedInvite(db, { id, storeId, email }) {
  const invite = await findInvite(db, id);
  if (!invite) throw new ApiError('ALREADY_INVITED');
  if (invite.storeId !== storeId || invite.email !== email) throw new ApiError('ID_CONFLICT');
  return invite;
}

export async function listInvites({ pool, clock }, { storeId }) {
  const invites = await listOpenInvites(pool, storeId);
  return invites.map((invite) => presentInvite(invite, clock.now()));
}

export async function createInvite(dependencies, actor, input) {
  const { pool, clock } = dependencies;
  const { email } = parseInput(inviteSchema, input);
  const fields = { id: input.id, storeId: actor.storeId, email, emailKey: normalizeEmail(email) };
  await assertNotMember(pool, actor.storeId, fields.emailKey);

  const { code, codeHash, expiresAt } = generateCode(clock.now());
  const invite = await insertInvite(pool, { ...fields, codeHash, expiresAt });
  if (invite) return sendInvite(dependencies, actor, invite, code);
  return presentInvite(await getRepeatedInvite(pool, fields), clock.now());
}

export async function resendInvite(dependencies, actor, id) {
  const { pool, clock } = dependencies;
  const { code, codeHash, expiresAt } = generateCode(clock.now());
  const invite = await replaceInviteCode(pool, { id, storeId: actor.storeId, codeHash, expiresAt });
  if (!invite) throw new ApiError('INVITE_NOT_FOUND');
  return sendInvite(dependencies, actor, invite, code);
}

/** Refuses an invite that was accepted meanwhile, so that the owner knows the person has joined. */
export async function cancelInvite({ pool }, { storeId }, id) {
  await deleteOpenInvite(pool, storeId, id);
  const acceptedInvite = await findInvite(pool, id);
  if (acceptedInvite?.storeId === storeId) throw new ApiError('ALREADY_A_MEMBER');
}

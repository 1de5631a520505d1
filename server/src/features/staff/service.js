import { ApiError } from '../../errors/ApiError.js';
import { listInvites } from '../invites/service.js';
import { findMemberById, listMembers, markMemberRemoved } from './queries.js';

export async function getStaff(dependencies, actor) {
  const members = await listMembers(dependencies.pool, actor.storeId);
  const invites = await listInvites(dependencies, actor);
  return { members, invites };
}

export async function removeMember({ pool, clock }, { storeId }, memberId) {
  const member = await findMemberById(pool, storeId, memberId);
  if (!member) throw new ApiError('NOT_FOUND');
  if (member.role === 'owner') throw new ApiError('OWNER_NOT_REMOVABLE');
  await markMemberRemoved(pool, memberId, clock.now());
}

import { useStoreMutation } from './useStoreMutation';
import { useStoreQuery } from './useStoreQuery';

const STAFF_QUERY_KEY = ['staff'];

export function useStaff() {
  return useStoreQuery({ queryKey: STAFF_QUERY_KEY, queryFn: (api) => api.staff.getStaff() });
}

function useStaffMutation(mutationFn) {
  return useStoreMutation({ mutationFn, invalidates: [STAFF_QUERY_KEY] });
}

export function useCreateInvite() {
  return useStaffMutation((api, invite) => api.staff.createInvite(invite));
}

export function useResendInvite() {
  return useStaffMutation((api, inviteId) => api.staff.resendInvite(inviteId));
}

export function useCancelInvite() {
  return useStaffMutation((api, inviteId) => api.staff.cancelInvite(inviteId));
}

export function useRemoveMember() {
  return useStaffMutation((api, memberId) => api.staff.removeMember(memberId));
}

import { randomUUID } from 'node:crypto';

export function buildAccountRequests({ ids, newIds, credentials, inviteCode }) {
  const storeFields = { name: 'Branch', taxId: '12345675', taxType: 'taxable' };
  return {
    anyone: {
      getHealth: {},
      getGoogleCallbackPage: {},
      getInvitePage: {},
      signInWithGoogle: {
        body: { ...credentials, installationId: randomUUID(), deviceName: 'Pixel 8' },
      },
    },
    user: {
      signOut: {},
      listStores: {},
      createStore: { body: { id: newIds.store, ...storeFields, printerType: 'none' } },
      acceptInvite: { body: { code: inviteCode } },
    },
    member: {
      recordPrinter: { body: { printerAddress: 'DC:0D:30:11:22:33' } },
    },
    owner: {
      updateStore: { body: storeFields },
      getStaff: {},
      removeMember: { id: ids.member },
      createInvite: { body: { id: newIds.invite, email: 'carl@example.com' } },
      resendInvite: { id: ids.invite },
      cancelInvite: { id: ids.invite },
      listDevices: {},
      revokeDevice: { id: ids.device },
    },
  };
}

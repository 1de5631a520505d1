import { insertRow, removeRow } from '../rows';

const STORE_DEFAULTS = {
  taxType: 'taxable',
  printerType: 'none',
  printerAddress: null,
  lowStockThreshold: 5,
  cashierCanVoid: false,
  registeredName: null,
  address: null,
  personInCharge: null,
  telephone: null,
  customsClearanceMark: null,
  zeroTaxRateReason: null,
  qrKey: null,
  collectsShipping: null,
};

function listUserStores(data, userId) {
  return data.members
    .filter((member) => member.userId === userId)
    .map(({ storeId, role }) => ({
      ...data.stores.find((store) => store.id === storeId),
      role,
      isTaxIdLocked: data.numberRanges.some((range) => range.storeId === storeId),
    }));
}

function getUserStore(data, { userId, storeId }) {
  return listUserStores(data, userId).find((store) => store.id === storeId);
}

export function updateStore({ data, actor }, changes) {
  const store = data.stores.find(({ id }) => id === actor.storeId);
  Object.assign(store, changes);
  return getUserStore(data, actor);
}

export function insertStore({ data, random }, { userId, role }, fields) {
  const ownerId = role === 'owner' ? userId : random.createId();
  insertRow(data.members, { id: fields.id, storeId: fields.id, userId, role });
  return insertRow(data.stores, { ...STORE_DEFAULTS, ownerId, ...fields });
}

export function createSession({ data, random }, user, deviceId) {
  const token = random.createHex(16);
  data.sessions.push({ token, userId: user.id, deviceId });
  const stores = listUserStores(data, user.id);
  return { token, firstSignIn: stores.length === 0, user, stores };
}

export const accountHandlers = {
  // An ID token that is a user's email address signs that user in. Any other is the first user's.
  'POST /auth/google': (request) => {
    const { data, body } = request;
    const user = data.users.find(({ email }) => email === body.idToken) ?? data.users[0];
    return createSession(request, user, body.installationId);
  },

  'DELETE /auth/session': ({ data, actor }) => {
    const session = data.sessions.find(({ token }) => token === actor.token);
    removeRow(data.sessions, session);
  },

  'GET /stores': ({ data, actor }) => listUserStores(data, actor.userId),

  'POST /stores': (request) => {
    const { userId } = request.actor;
    const { id: storeId } = insertStore(request, { userId, role: 'owner' }, request.body);
    return getUserStore(request.data, { userId, storeId });
  },

  'PATCH /stores/current': (request) => updateStore(request, request.body),

  'PUT /stores/current/printer': (request) => {
    const printerType = request.body.printerAddress ? 'bluetooth' : 'none';
    return updateStore(request, { ...request.body, printerType });
  },
};

import { ApiError } from '../../server/src/errors/ApiError';
import { createRecords } from '../../src/services/offline/records';
import { createSessionStore } from '../../src/state/sessionStore';
import { createManualClock } from '../testing/manualClock';
import { createSeededRandom } from '../testing/seededRandom';
import { createAdapter } from './adapter';
import { assertKnownRoute } from './contract';
import { createFactories } from './factories';
import { createFaults } from './faults';
import { accountHandlers, createSession } from './handlers/accounts';
import { catalogHandlers } from './handlers/catalog';
import { invoiceHandlers } from './handlers/invoices';
import { numberHandlers } from './handlers/numbers';
import { reportHandlers } from './handlers/reports';
import { shiftHandlers } from './handlers/shifts';
import { uploadHandlers } from './handlers/uploads';

const SIGN_IN_ROUTE = 'POST /auth/google';
const TABLE_NAMES = [
  'users',
  'sessions',
  'stores',
  'members',
  'categories',
  'products',
  'productSnapshots',
  'stockMoves',
  'numberRanges',
  'numberBlocks',
  'invoices',
];

function authenticateRequest(data, { headers }) {
  const session = data.sessions.find(({ token }) => headers.Authorization === `Bearer ${token}`);
  if (!session) throw new ApiError('UNAUTHENTICATED');
  const storeId = headers['X-Store-Id'];
  const member = data.members.find(
    (candidate) => candidate.storeId === storeId && candidate.userId === session.userId,
  );
  if (storeId && !member) throw new ApiError('NOT_A_MEMBER');
  return { ...session, ...member };
}

/**
 * Creates an in-memory server for tests, with one user and, unless `store` is null, one store.
 * Routes are named as in openapi.yaml, such as `'GET /invoices/{id}'`.
 */
export function createFakeApi({ clock = createManualClock(), role = 'owner', store = {} } = {}) {
  const data = Object.fromEntries(TABLE_NAMES.map((name) => [name, []]));
  const server = { data, clock, random: createSeededRandom('fake API') };
  const factories = createFactories(server);
  const faults = createFaults();
  const requests = [];
  const handlers = {
    ...accountHandlers,
    ...catalogHandlers,
    ...invoiceHandlers,
    ...numberHandlers,
    ...reportHandlers,
    ...shiftHandlers,
    ...uploadHandlers,
  };
  let seededNetwork;

  function handleRequest(request) {
    const { route } = request;
    if (!handlers[route]) throw new Error(`No response for "${route}". Call fakeApi.respond().`);
    const actor = route === SIGN_IN_ROUTE ? null : authenticateRequest(data, request);
    return handlers[route]({ ...server, ...request, actor });
  }

  const adapterOptions = { faults, requests, handleRequest };
  const user = factories.addUser();

  return {
    ...factories,
    ...faults.controls,
    data,
    user,
    store: store && factories.addStore({ role, ...store }),

    /** The adapter of the phone that was passed to `seedSession`. */
    adapter: createAdapter({
      ...adapterOptions,
      checkIsOnline: () => seededNetwork?.fetchIsOnline() ?? true,
    }),

    /** Returns an adapter that fails while `network` is offline. */
    connectNetwork: (network) =>
      createAdapter({ ...adapterOptions, checkIsOnline: network.fetchIsOnline }),

    /** Saves a session of `user` on the phone, so that the app starts signed in. */
    async seedSession(services) {
      seededNetwork = services.network;
      const records = createRecords(services.storage);
      const session = createSessionStore({ ...services, records, eraseUserData: async () => {} });
      await session.restoreSession();
      await session.beginSession(createSession(server, user, session.getInstallationId()));
    },

    /** Answers `route` with a body, or with the result of `response({ params, query, body })`. */
    respond(route, response) {
      assertKnownRoute(route);
      handlers[route] = typeof response === 'function' ? response : () => response;
    },

    getRequests: (route) =>
      requests
        .filter((request) => request.route === route)
        .map(({ params, query, body }) => ({ params, query, body })),
  };
}

import { beforeAll, describe, expect, test } from 'vitest';
import { createClient } from '../factories/accounts.js';
import { setUpContractServer } from './contractServer.js';
import { OPERATIONS } from './operations.js';
import { getExpectation } from './requests/index.js';

const server = setUpContractServer();

const ACCESS_ERROR_CODES = ['UNAUTHENTICATED', 'NOT_A_MEMBER', 'OWNER_REQUIRED'];

const MEMBER_REFUSALS = {
  anonymous: 'UNAUTHENTICATED',
  otherOwner: 'NOT_A_MEMBER',
  removedCashier: 'NOT_A_MEMBER',
};

const EXPECTED_REFUSALS_BY_ACCESS = {
  anyone: {},
  user: { anonymous: 'UNAUTHENTICATED' },
  member: MEMBER_REFUSALS,
  owner: { ...MEMBER_REFUSALS, cashier: 'OWNER_REQUIRED' },
};

function getClientsByCaller({ client, fixture, otherFixture }) {
  return {
    anonymous: client,
    otherOwner: createClient(server, otherFixture.owner.token, fixture.ids.store),
    removedCashier: fixture.removedCashier.client,
    cashier: fixture.cashier.client,
    owner: fixture.owner.client,
  };
}

function getRefusalsByCaller(responsesByCaller) {
  const refusals = {};
  for (const [caller, response] of Object.entries(responsesByCaller)) {
    const { code } = response.body ?? {};
    if (ACCESS_ERROR_CODES.includes(code) || response.serverError) refusals[caller] = code;
  }
  return refusals;
}

describe.each(OPERATIONS)('$operationId', (operation) => {
  const responsesByCaller = {};

  beforeAll(async () => {
    const { request } = getExpectation(operation, server.fixture);
    for (const [caller, client] of Object.entries(getClientsByCaller(server))) {
      const { response } = await server.tryRequest(client, operation, request);
      responsesByCaller[caller] = response;
    }
  });

  test('refuses exactly the callers below its access level', () => {
    const { access } = getExpectation(operation, server.fixture);

    expect(getRefusalsByCaller(responsesByCaller)).toEqual(EXPECTED_REFUSALS_BY_ACCESS[access]);
  });

  test('succeeds for the owner', () => {
    expect(responsesByCaller.owner.ok, responsesByCaller.owner.text).toBe(true);
  });

  test('gives a cashier no cost or profit', () => {
    expect(responsesByCaller.cashier.text ?? '').not.toMatch(/"\w*(cost|profit)\w*":/i);
  });
});

import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { listUuids, setUpContractServer } from './contractServer.js';
import { createMutationArbitrary, getValue, listFields, replaceValue } from './mutations.js';
import { OPERATIONS } from './operations.js';
import { getExpectation } from './requests/index.js';

const SEED = Number(process.env.BAD_INPUT_SEED ?? 1);
const RUN_COUNT_PER_FIELD = Number(process.env.BAD_INPUT_RUN_COUNT ?? 2);

const server = setUpContractServer();

function listOtherStoreMarkers(text = '') {
  return server.otherStoreMarkers.filter((marker) => text.includes(marker));
}

async function expectSafeHandling(operation, request) {
  const { response, changedRows } = await server.tryRequest(
    server.fixture.owner.client,
    operation,
    request,
  );
  const sentIds = listUuids(request);

  expect({
    isServerError: response.serverError,
    rowsChangedByRefusal: response.ok ? [] : changedRows,
    otherStoreRowsChanged: changedRows.filter((row) => listOtherStoreMarkers(row.text).length > 0),
    otherStoreDataReturned: listOtherStoreMarkers(response.text).filter(
      (marker) => !sentIds.includes(marker),
    ),
  }).toEqual({
    isServerError: false,
    rowsChangedByRefusal: [],
    otherStoreRowsChanged: [],
    otherStoreDataReturned: [],
  });
}

describe.each(OPERATIONS)('$operationId', (operation) => {
  const fields = listFields(operation);
  const idFields = fields.filter(({ schema }) => (schema.items ?? schema).format === 'uuid');

  test('handles a malformed value without a failure, a partial write or a leak', async () => {
    const { request } = getExpectation(operation, server.fixture);

    await fc.assert(
      fc.asyncProperty(createMutationArbitrary(operation, request), ({ path, value }) =>
        expectSafeHandling(operation, replaceValue(request, path, value)),
      ),
      {
        seed: SEED + OPERATIONS.indexOf(operation),
        numRuns: RUN_COUNT_PER_FIELD * (fields.length + (request.file ? 3 : 0)) + 1,
      },
    );
  });

  test.for(idFields)('neither reads nor changes another store through $path', async ({ path }) => {
    const { fixture, otherFixture } = server;
    const { request } = getExpectation(operation, fixture);
    const other = getExpectation(operation, { ...otherFixture, newIds: otherFixture.ids });

    await expectSafeHandling(operation, replaceValue(request, path, getValue(other.request, path)));
  });
});

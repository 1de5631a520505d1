import { beforeAll } from 'vitest';
import { setUpTestServer } from '../support/testServer.js';
import { createSnapshotTool, listChangedRows } from './databaseSnapshot.js';
import { sendRequest } from './operations.js';
import { createStoreFixture } from './storeFixture.js';

const OTHER_STORE_NAME = 'Other store';
const UUIDS_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

export function listUuids(value) {
  return JSON.stringify(value)?.match(UUIDS_PATTERN) ?? [];
}

/** `setUpTestServer` with two unrelated stores, `fixture` and `otherFixture`. */
export function setUpContractServer() {
  const server = setUpTestServer();
  let snapshotTool;
  let initialRows;

  beforeAll(async () => {
    snapshotTool = await createSnapshotTool(server.pool);
    server.otherFixture = await createStoreFixture(server, OTHER_STORE_NAME);
    server.otherStoreMarkers = [
      OTHER_STORE_NAME,
      ...new Set(listUuids(await snapshotTool.takeSnapshot())),
    ];
    server.fixture = await createStoreFixture(server, 'Tea');
    initialRows = await snapshotTool.takeSnapshot();
  });

  /** Sends a request, undoes its writes, and returns `{ response, changedRows }`. */
  server.tryRequest = async (client, operation, request) => {
    const response = await sendRequest(client, operation, request);
    const changedRows = listChangedRows(initialRows, await snapshotTool.takeSnapshot());
    if (changedRows.length > 0) {
      await snapshotTool.restoreSnapshot(initialRows);
      // Triggers give the restored products a new change stamp.
      initialRows = await snapshotTool.takeSnapshot();
    }
    return { response, changedRows };
  };

  return server;
}

import { afterAll, afterEach, beforeAll } from 'vitest';
import { createTurnkeySimulator } from '../../dev/turnkey/simulator.js';
import { collectResults } from '../../src/features/uploads/results.js';
import { runUploadCycle } from '../../src/features/uploads/worker.js';
import { createLogger } from '../../src/logger.js';
import { setUpTestServer } from '../support/testServer.js';
import { fetchInvoice } from './invoices.js';

/** `setUpTestServer` with a `simulator`. Each test starts with no uploads and an empty platform. */
export function setUpUploadServer() {
  const server = setUpTestServer({ logger: createLogger({ level: 'silent' }) });

  beforeAll(async () => {
    const { databaseUrl, clock } = server;
    server.simulator = await createTurnkeySimulator({
      databaseUrl,
      clock,
      allowNumberReuse: false,
    });
    server.dependencies.turnkeyGateway = server.simulator.gateway;
  });

  afterEach(async () => {
    server.simulator.setMode('accept');
    await server.simulator.processMessages();
    await server.simulator.pool.query('DELETE FROM accepted_messages');
    await server.pool.query('DELETE FROM uploads');
  });

  afterAll(() => server.simulator.destroy());

  return server;
}

/** Sends what is due, lets the simulator answer, and records the results. */
export async function runUploadRound({ dependencies, simulator }) {
  await runUploadCycle(dependencies);
  await simulator.processMessages();
  await collectResults(dependencies);
}

/** Runs one round with the simulator in `mode`, and returns it to accepting. */
export async function runRoundInMode(server, mode, options) {
  server.simulator.setMode(mode, options);
  await runUploadRound(server);
  server.simulator.setMode('accept');
}

export function rejectUploads(server, errorCode) {
  return runRoundInMode(server, 'reject', { errorCode });
}

export async function fetchUploadState({ seller, invoice }) {
  return (await fetchInvoice(seller, invoice)).uploadState;
}

export async function fetchUploadSummary(member) {
  return (await member.client.get('/uploads/summary').expect(200)).body;
}

export async function fetchFailedUploads(owner, query = {}) {
  return (await owner.client.get('/uploads/failed').query(query).expect(200)).body.items;
}

export function putSettlement(owner, uploads, isSettled = true) {
  const uploadIds = uploads.map((upload) => upload.id);
  return owner.client.put('/uploads/settlement').send({ uploadIds, isSettled });
}

export async function listAcceptedTypes({ simulator }) {
  return (await simulator.listAcceptedMessages()).map((message) => message.messageType);
}

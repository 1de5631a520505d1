import { setTimeout as waitForDelay } from 'node:timers/promises';
import { deliverRequest } from './faultyHttp.js';

const UPLOAD_PROBABILITY = 0.1;
const MAX_FAULT_DELAY_MS = 15;

function restartServer({ backend }) {
  return backend.restartServer();
}

function dropDatabaseConnections({ backend }) {
  return backend.dropConnections();
}

function breakTurnkey({ backend, sampler }) {
  const mode = sampler.pickItem(['stall', 'down', 'reject', 'loseResponse']);
  backend.turnkey.setMode(mode, { errorCode: sampler.pickItem(['-015', '-003', 'E0613']) });
}

export function repairTurnkey({ backend }) {
  backend.turnkey.setMode('accept');
}

export function deliverDelayedRequests({ delayedRequests }) {
  return Promise.all(delayedRequests.splice(0).map(deliverRequest));
}

const WEIGHTED_ACTIONS = [
  [80, null],
  [3, restartServer],
  [3, dropDatabaseConnections],
  [3, breakTurnkey],
  [3, repairTurnkey],
  [8, deliverDelayedRequests],
];

async function runRandomFault(context) {
  const runAction = context.sampler.pickWeighted(WEIGHTED_ACTIONS);
  if (!runAction) return;
  // Lets this round's requests get into their transactions first.
  await waitForDelay(context.sampler.pickInteger(0, MAX_FAULT_DELAY_MS));
  context.history.countEvent(runAction.name);
  await runAction(context);
}

/** Runs one round's upload cycle and server-side fault, if the seed chooses them. */
export async function runBackendActions(context) {
  const runsUploads = context.sampler.pickBoolean(UPLOAD_PROBABILITY);
  await Promise.all([runsUploads && context.backend.runUploads(), runRandomFault(context)]);
}

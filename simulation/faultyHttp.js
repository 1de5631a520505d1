import { AxiosError, getAdapter } from 'axios';

const FAULT_PROBABILITY_PER_REQUEST = 0.08;

const httpAdapter = getAdapter('http');

function sendRequest(config) {
  return httpAdapter({ ...config, proxy: false, maxRedirects: 0 });
}

/** Delivers a request whose response nobody receives. */
export async function deliverRequest(config) {
  await Promise.allSettled([sendRequest(config)]);
}

function createStatusError(config, status, data) {
  return new AxiosError(`Status ${status}`, undefined, config, null, { status, data, config });
}

async function loseRequest(config) {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
}

async function loseResponse(config) {
  await deliverRequest(config);
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
}

async function duplicateRequest(config) {
  const [response] = await Promise.all([sendRequest(config), deliverRequest(config)]);
  return response;
}

// The server receives it some rounds later, usually after the phone's retry.
async function delayRequest(config, { delayedRequests }) {
  delayedRequests.push(config);
  throw new AxiosError('Timeout exceeded', AxiosError.ECONNABORTED, config);
}

async function respond503(config) {
  throw createStatusError(config, 503, { code: 'SERVICE_UNAVAILABLE', message: 'Unavailable' });
}

async function respond502AfterDelivery(config) {
  await deliverRequest(config);
  throw createStatusError(config, 502, '<html>Bad Gateway</html>');
}

async function respondAsWifiPortal(config) {
  return { status: 200, data: '<html>Log in to this Wi-Fi</html>', config };
}

const REQUEST_FAULTS = [
  loseRequest,
  loseResponse,
  duplicateRequest,
  delayRequest,
  respond503,
  respond502AfterDelivery,
  respondAsWifiPortal,
];

/** Creates an axios adapter that reaches the real server over an unreliable network. */
export function createFaultyHttpAdapter(context) {
  const { appProcess, network, sampler, hasFaults, history } = context;

  async function pickTransport() {
    if (!(await network.fetchIsOnline())) return loseRequest;
    if (!hasFaults() || !sampler.pickBoolean(FAULT_PROBABILITY_PER_REQUEST)) return sendRequest;
    const fault = sampler.pickItem(REQUEST_FAULTS);
    history.countEvent(fault.name);
    return fault;
  }

  return async function sendFaultyRequest(config) {
    await appProcess.haltIfKilled();
    const transport = await pickTransport();
    return transport(config, context).finally(appProcess.haltIfKilled);
  };
}

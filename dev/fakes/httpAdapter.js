import { AxiosError } from 'axios';
import { createHttpAdapter } from '../../src/services/device/httpAdapter';
import { AIRPLANE_MODE_SWITCH } from './network';

const SLOW_API_DELAY_MS = 5000;

/** Creates the error that axios throws for a response with this `status` and error `code`. */
export function createRefusal(request, status, code) {
  const data = { code, message: `A dev panel switch refused ${request.url}.` };
  const response = { status, headers: {}, data, config: request };
  return new AxiosError(data.message, AxiosError.ERR_BAD_RESPONSE, request, null, response);
}

/** Sends requests to the dev server, unless a dev panel switch drops, delays or refuses them. */
export function createFakeHttpAdapter(devContext) {
  const sendRequest = createHttpAdapter();
  const airplaneMode = devContext.addSwitch(AIRPLANE_MODE_SWITCH);
  const slowApi = devContext.addSwitch({ key: 'slowApi', label: 'Slow API' });
  const refusingApi = devContext.addSwitch({ key: 'refusingApi', label: 'Refusing API' });

  return async (request) => {
    if (airplaneMode.isOn()) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, request);
    }
    if (slowApi.isOn()) {
      await new Promise((resolve) => setTimeout(resolve, SLOW_API_DELAY_MS));
    }
    if (refusingApi.isOn()) {
      throw createRefusal(request, 503, 'SERVICE_UNAVAILABLE');
    }
    return sendRequest(request);
  };
}

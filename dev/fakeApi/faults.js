import { assertKnownRoute } from './contract';

const ANY_ROUTE = '*';

/** Creates the list of injected faults. Each applies to a route or to `'*'`, `times` times. */
export function createFaults() {
  let faults = [];

  function addFault(route, effect, { times = Infinity } = {}) {
    if (route !== ANY_ROUTE) assertKnownRoute(route);
    faults.push({ route, effect, remainingCount: times });
  }

  return {
    controls: {
      delay: (route, delayMs, options) => addFault(route, { delayMs }, options),
      dropRequest: (route, options) => addFault(route, { dropsRequest: true }, options),
      dropResponse: (route, options) => addFault(route, { dropsResponse: true }, options),
      refuse: (route, refusal, options) => addFault(route, { refusal }, options),
      clearFaults() {
        faults = [];
      },
    },

    /** Consumes the earliest fault that applies to `route`, and returns its effect. */
    takeEffect(route) {
      const fault = faults.find(
        (item) => item.remainingCount > 0 && [route, ANY_ROUTE].includes(item.route),
      );
      if (!fault) return {};
      fault.remainingCount -= 1;
      return fault.effect;
    },
  };
}

import { createNetwork } from '../../src/services/device/network';

export const AIRPLANE_MODE_SWITCH = { key: 'airplaneMode', label: 'Airplane mode' };

/** Reports the real connection, except that it is offline while airplane mode is on. */
export function createFakeNetwork(devContext) {
  const network = createNetwork();
  const airplaneMode = devContext.addSwitch(AIRPLANE_MODE_SWITCH);
  const fetchIsOnline = async () => (await network.fetchIsOnline()) && !airplaneMode.isOn();

  return {
    fetchIsOnline,
    subscribe(listener) {
      const subscriptions = [
        network.subscribe((isOnline) => listener(isOnline && !airplaneMode.isOn())),
        airplaneMode.subscribe(() => fetchIsOnline().then(listener)),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}

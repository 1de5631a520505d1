import NetInfo from '@react-native-community/netinfo';

// `isConnected` is null while the state is unknown; a request is then worth attempting.
const isOnline = (state) => state.isConnected !== false;

/** Reports whether the phone has a network connection. */
export function createNetwork() {
  // The default reachability probe polls a Google host, and its result is not used.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    fetchIsOnline: async () => isOnline(await NetInfo.refresh()),
    subscribe: (listener) => NetInfo.addEventListener((state) => listener(isOnline(state))),
  };
}

import { createStore } from 'zustand/vanilla';

const getStorageKey = (switchKey) => `dev.switch.${switchKey}`;

/** Creates the registry through which fakes add controls to the dev panel and show overlays. */
export function createDevContext(config) {
  const store = createStore(() => ({ switches: {}, actions: [], overlays: [] }));
  // Only a browser has sessionStorage. On a phone, a reload turns the switches off.
  const { sessionStorage } = globalThis;
  let overlayCount = 0;

  function updateSwitch(key, changes) {
    store.setState(({ switches }) => ({
      switches: { ...switches, [key]: { ...switches[key], ...changes } },
    }));
  }

  function setSwitch(key, isOn) {
    sessionStorage?.setItem(getStorageKey(key), String(isOn));
    updateSwitch(key, { isOn });
  }

  /** Calls with the same `key` share one switch. */
  function addSwitch({ key, label }) {
    if (!store.getState().switches[key]) {
      updateSwitch(key, { label, isOn: sessionStorage?.getItem(getStorageKey(key)) === 'true' });
    }
    return {
      isOn: () => store.getState().switches[key].isOn,
      subscribe: (listener) =>
        store.subscribe(({ switches }, previousState) => {
          if (switches[key] !== previousState.switches[key]) {
            listener(switches[key].isOn);
          }
        }),
    };
  }

  function addAction(action) {
    store.setState(({ actions }) => ({ actions: [...actions, action] }));
  }

  /** Draws `renderContent(close)` over the app, and resolves with the argument of `close`. */
  function showOverlay(renderContent) {
    const id = ++overlayCount;
    return new Promise((resolve) => {
      const content = renderContent((result) => {
        store.setState(({ overlays }) => ({
          overlays: overlays.filter((overlay) => overlay.id !== id),
        }));
        resolve(result);
      });
      store.setState(({ overlays }) => ({ overlays: [...overlays, { id, content }] }));
    });
  }

  return { config, store, addSwitch, setSwitch, addAction, showOverlay };
}

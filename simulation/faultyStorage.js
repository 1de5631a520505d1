import { sumBy } from '@palmtill/domain';
import { createMemoryStorage } from '../dev/testing/memoryStorage.js';

const WRITE_METHODS = ['setItem', 'removeItem', 'multiSet', 'multiRemove'];
const CRASH_PROBABILITY_PER_WRITE = 0.004;

/** Creates an AsyncStorage whose writes fail beyond a capacity. */
export function createLimitedStorage() {
  const storage = createMemoryStorage();
  let capacity = Infinity;

  async function measureUsage(excludedKey) {
    const keys = (await storage.getAllKeys()).filter((key) => key !== excludedKey);
    return sumBy(await storage.multiGet(keys), ([, text]) => text?.length ?? 0);
  }

  async function setItem(key, text) {
    if (capacity < Infinity && (await measureUsage(key)) + text.length > capacity) {
      throw new Error('database or disk is full');
    }
    await storage.setItem(key, text);
  }

  return {
    storage: { ...storage, setItem },

    /** Sets the capacity to a multiple of the current usage. */
    async limitCapacity(usageFactor) {
      capacity = usageFactor * Math.max(await measureUsage(), 1);
    },
  };
}

/**
 * Wraps a storage adapter so that the app can crash just before or after any write. Like
 * AsyncStorage, it runs operations one at a time, and resolves in a later turn of the event loop.
 */
export function injectCrashes(storage, { appProcess, sampler, hasFaults, history }) {
  let lastOperation = Promise.resolve();

  function crashAtRandom(eventName) {
    if (hasFaults() && sampler.pickBoolean(CRASH_PROBABILITY_PER_WRITE)) {
      history.countEvent(eventName);
      appProcess.killProcess();
    }
  }

  async function runOperation(name, values) {
    const isWrite = WRITE_METHODS.includes(name);
    await new Promise(setImmediate);
    await appProcess.haltIfKilled();
    if (isWrite) crashAtRandom('crashBeforeWrite');
    await appProcess.haltIfKilled();
    const result = await storage[name](...values);
    if (isWrite) crashAtRandom('crashAfterWrite');
    await appProcess.haltIfKilled();
    return result;
  }

  function queueOperation(name, values) {
    const runNext = () => runOperation(name, values);
    lastOperation = lastOperation.then(runNext, runNext);
    return lastOperation;
  }

  return Object.fromEntries(
    Object.keys(storage).map((name) => [name, (...values) => queueOperation(name, values)]),
  );
}

/** Implements the AsyncStorage methods that the app uses, in memory. */
export function createMemoryStorage() {
  const values = new Map();
  const getValue = (key) => values.get(key) ?? null;

  function setValue(key, value) {
    if (typeof value !== 'string') {
      throw new TypeError(`The value of key "${key}" must be a string, but is ${typeof value}.`);
    }
    values.set(key, value);
  }

  function removeValue(key) {
    values.delete(key);
  }

  return {
    getItem: async (key) => getValue(key),
    setItem: async (key, value) => setValue(key, value),
    removeItem: async (key) => removeValue(key),
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, getValue(key)]),
    multiSet: async (entries) => entries.forEach(([key, value]) => setValue(key, value)),
    multiRemove: async (keys) => keys.forEach(removeValue),
  };
}

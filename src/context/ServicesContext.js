import { createContext, use } from 'react';

export const ServicesContext = createContext(null);

/** Returns the device adapters, the runtime and the preferences store of the enclosing `App`. */
export function useServices() {
  return use(ServicesContext);
}

import { createContext } from 'react';

/** False directly inside a `Screen` with `scroll={false}`, whose body has no padding. */
export const GutterContext = createContext(true);

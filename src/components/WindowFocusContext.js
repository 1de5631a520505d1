import { createContext } from 'react';

/** False until the enclosing native window has input focus, which the keyboard requires. */
export const WindowFocusContext = createContext(true);

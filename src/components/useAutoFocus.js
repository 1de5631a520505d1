import { use, useLayoutEffect, useState } from 'react';
import { WindowFocusContext } from './WindowFocusContext';

/**
 * Focuses `inputRef` once its window has focus, if `autoFocus` was set on mount. Returns the
 * input's `autoFocus` prop. That prop alone ignores `selectTextOnFocus` on iOS; `focus()` does not.
 */
export function useAutoFocus(inputRef, autoFocus) {
  const hasWindowFocus = use(WindowFocusContext);
  const [initialAutoFocus] = useState(autoFocus);
  const shouldFocus = initialAutoFocus && hasWindowFocus;

  useLayoutEffect(() => {
    if (shouldFocus) inputRef.current.focus();
  }, [inputRef, shouldFocus]);

  return shouldFocus;
}

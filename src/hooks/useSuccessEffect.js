import { useEffect, useEffectEvent } from 'react';

/**
 * Calls `onSuccess(data)` after the render in which `mutation` succeeded. Unlike in the mutation's
 * own callback, `DiscardChangesDialog` no longer blocks navigation by then.
 */
export function useSuccessEffect({ isSuccess, data }, onSuccess) {
  const handleSuccess = useEffectEvent(() => onSuccess(data));

  useEffect(() => {
    if (isSuccess) handleSuccess();
  }, [isSuccess]);
}

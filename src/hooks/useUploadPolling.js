import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

const MIN_INTERVAL_MS = 2000;
const MAX_INTERVAL_MS = 60_000;

function createIntervalSelector(hasPendingUpload) {
  let lastData;
  let changedAtMs;

  return function getPollIntervalMs({ state: { data, dataUpdatedAt, errorUpdatedAt } }) {
    // A refetch that brings no change keeps the identity of `data`.
    if (data !== lastData) {
      lastData = data;
      changedAtMs = dataUpdatedAt;
    }
    if (!data || !hasPendingUpload(data)) return false;
    const unchangedMs = Math.max(dataUpdatedAt, errorUpdatedAt) - changedAtMs;
    return Math.min(Math.max(unchangedMs / 5, MIN_INTERVAL_MS), MAX_INTERVAL_MS);
  };
}

/**
 * Returns a `refetchInterval` that polls while the screen is focused and `hasPendingUpload(data)`.
 * An upload can take hours, so the interval grows while nothing changes.
 */
export function useUploadPolling(hasPendingUpload) {
  const [getPollIntervalMs] = useState(() => createIntervalSelector(hasPendingUpload));
  return useIsFocused() && getPollIntervalMs;
}

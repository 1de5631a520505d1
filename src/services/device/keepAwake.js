import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const TAG = 'palmtill';

// Android rejects both calls once the activity is destroyed, which also releases the lock.
function ignoreFailure() {}

/** Prevents the screen from sleeping between `activate` and `deactivate`. */
export function createKeepAwake() {
  return {
    activate: () => activateKeepAwakeAsync(TAG).catch(ignoreFailure),
    deactivate: () => deactivateKeepAwake(TAG).catch(ignoreFailure),
  };
}

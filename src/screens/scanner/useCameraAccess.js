import { useEffect, useState } from 'react';
import { useServices } from '../../context/ServicesContext';

function getPermissionStatus({ granted, canAskAgain }) {
  if (granted) {
    return 'granted';
  }
  return canAskAgain ? 'denied' : 'blocked';
}

function resolveStatus(permissionPromise) {
  return permissionPromise.then(getPermissionStatus, () => 'unavailable');
}

/**
 * Requests the camera permission on mount. `status` is 'pending', 'granted', 'denied', 'blocked'
 * (only the system settings can grant it) or 'unavailable' (the camera failed to start).
 */
export function useCameraAccess() {
  const { camera, appState, systemSettings } = useServices();
  const [status, setStatus] = useState('pending');

  useEffect(() => {
    resolveStatus(camera.requestPermission()).then(setStatus);
    // The permission may have been changed in the system settings.
    return appState.subscribe((isActive) => {
      if (isActive) {
        resolveStatus(camera.getPermission()).then(setStatus);
      }
    });
  }, [camera, appState]);

  function recoverAccess() {
    if (status === 'blocked') {
      systemSettings.openAppSettings();
    } else {
      resolveStatus(camera.requestPermission()).then(setStatus);
    }
  }

  return { status, recoverAccess, reportFailure: () => setStatus('unavailable') };
}

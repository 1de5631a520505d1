import { useStoreMutation } from './useStoreMutation';
import { useStoreQuery } from './useStoreQuery';

export function useDevices() {
  return useStoreQuery({ queryKey: ['devices'], queryFn: (api) => api.devices.listDevices() });
}

export function useRevokeDevice() {
  return useStoreMutation({ mutationFn: (api, deviceId) => api.devices.revokeDevice(deviceId) });
}

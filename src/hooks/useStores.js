import { useMutation } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import { useStoreMutation } from './useStoreMutation';

/** Creates a store and makes it the active one. */
export function useCreateStore() {
  const { api, session } = useServices();
  return useMutation({
    mutationFn: (newStore) => api.stores.createStore(newStore),
    onSuccess: (store) => session.saveStore(store, { select: true }),
  });
}

/** Accepts an invite code and makes its store the active one. */
export function useJoinStore() {
  const { api, session } = useServices();
  return useMutation({
    mutationFn: (code) => api.staff.acceptInvite(code),
    onSuccess: (store) => session.saveStore(store, { select: true }),
  });
}

/** Changes fields of the active store. */
export function useUpdateStore() {
  const { session } = useServices();
  return useStoreMutation({
    mutationFn: (api, changes) => api.stores.updateStore(changes),
    onSuccess: (store) => session.saveStore(store),
  });
}

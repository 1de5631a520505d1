import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';

export function useIsOnline() {
  return useStore(useServices().sync, (state) => state.isOnline);
}

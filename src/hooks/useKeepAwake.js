import { useEffect } from 'react';
import { useServices } from '../context/ServicesContext';

/** Prevents the screen from sleeping while the calling component is mounted. */
export function useKeepAwake() {
  const { keepAwake } = useServices();

  useEffect(() => {
    keepAwake.activate();
    return () => {
      keepAwake.deactivate();
    };
  }, [keepAwake]);
}

import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../context/ServicesContext';
import { useToast } from './useToast';

function findRemovedStore(current, previous) {
  if (current.user?.id !== previous.user?.id) return undefined;
  return previous.stores.find(({ id }) => !current.stores.some((store) => store.id === id));
}

/** Tells a removed cashier why the app has left the store. */
export function useStoreRemovalNotice() {
  const { t } = useTranslation();
  const { session } = useServices();
  const toast = useToast();

  useEffect(
    () =>
      session.subscribe((current, previous) => {
        const store = findRemovedStore(current, previous);
        if (store) toast.showWarning(t('stores.removedFromStore'), store.name);
      }),
    [session, t, toast],
  );
}

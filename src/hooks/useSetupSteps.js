import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';
import { useActiveStore } from './useActiveStore';
import { useCatalogStatus } from './useCatalog';
import { usePrinter } from './usePrinter';

/**
 * Returns the active store's set-up steps. A shop can sell without products or a printer, so the
 * steps can be dismissed once it has invoice numbers.
 */
export function useSetupSteps() {
  const { preferencesStore } = useServices();
  const dismissedStoreIds = useStore(preferencesStore, (state) => state.dismissedSetupStoreIds);
  const store = useActiveStore();
  const catalog = useCatalogStatus();
  const { pairedPrinter } = usePrinter();
  // The tax ID is locked exactly while the store has a number range.
  const hasNumbers = store.isTaxIdLocked;
  const needsPairing = store.printerType === 'bluetooth' && !pairedPrinter;

  const steps = [
    { name: 'store', isDone: true },
    { name: 'numbers', isDone: hasNumbers, routeName: 'NumberRangeForm' },
    { name: 'products', isDone: catalog.productCount > 0, routeName: 'Products' },
    {
      name: 'printing',
      isDone: store.hasQrKey && !needsPairing,
      routeName: store.hasQrKey ? 'Printer' : 'QrKey',
    },
  ];

  return {
    steps,
    isVisible:
      catalog.isLoaded &&
      !dismissedStoreIds.includes(store.id) &&
      steps.some((step) => !step.isDone),
    canDismiss: hasNumbers,
    dismissSteps: () =>
      preferencesStore.setState({ dismissedSetupStoreIds: [...dismissedStoreIds, store.id] }),
  };
}

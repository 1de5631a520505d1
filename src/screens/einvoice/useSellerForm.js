import { zodResolver } from '@hookform/resolvers/zod';
import { listMissingSellerFields, sellerDetailsSchema } from '@palmtill/domain';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useActiveStore } from '../../hooks/useActiveStore';
import { useBranchStores } from './useBranchStores';

/** The form of the seller fields that are saved with a store's first range. */
export function useSellerForm() {
  const store = useActiveStore();
  // Decided once, so that the fields do not disappear while the screen closes after saving.
  const [isRequired] = useState(() => listMissingSellerFields(store).length > 0);
  const registeredBranch = useBranchStores().find((branch) => branch.address);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(sellerDetailsSchema),
    defaultValues: {
      ...store,
      registeredName: store.registeredName ?? registeredBranch?.registeredName ?? store.name,
      address: store.address ?? registeredBranch?.address ?? null,
    },
  });

  /** Calls `onValid(seller)` if the fields are valid. `seller` is undefined if none are required. */
  function submitSeller(onValid) {
    if (!isRequired) return onValid(undefined);
    return handleSubmit(({ registeredName, address, customsClearanceMark, zeroTaxRateReason }) =>
      onValid({ registeredName, address, customsClearanceMark, zeroTaxRateReason }),
    )();
  }

  return {
    isRequired,
    isDirty: formState.isDirty,
    taxType: store.taxType,
    control,
    submitSeller,
    // Unlike `trigger`, a submission also makes each error clear as its field is corrected.
    showErrors: () => submitSeller(() => {}),
  };
}

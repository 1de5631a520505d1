import { getProductChanges } from '@palmtill/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useCatalogActions } from '../../hooks/useCatalog';
import { useSaveProduct } from '../../hooks/useProductMutations';
import { useToast } from '../../hooks/useToast';

/**
 * Saves the values that differ from `initialProduct`, so that another phone's edit of other fields
 * is kept, or creates a product without it. The returned `product` is the one being edited: a new
 * product becomes it when an attempt whose response was lost turns out to have created it.
 */
export function useProductSubmission(initialProduct, { onError }) {
  const { t } = useTranslation();
  const toast = useToast();
  const { random } = useServices();
  const { getProduct, refreshCatalog } = useCatalogActions();
  const [id] = useState(() => initialProduct?.id ?? random.createId());
  const [product, setProduct] = useState(initialProduct);
  // The server may have applied a failed attempt, so its fields are sent again even if reverted.
  const [unconfirmedFields, setUnconfirmedFields] = useState([]);

  async function handleError(error, { fields }) {
    if (error.isRetryable) setUnconfirmedFields(Object.keys(fields));
    if (error.code === 'ID_CONFLICT') {
      await refreshCatalog();
      setProduct(getProduct(id));
    }
    onError(error);
  }

  const mutation = useSaveProduct({
    onSuccess: ({ name }) => toast.showSuccess(t('products.saved', { name })),
    onError: handleError,
  });

  function getChanges(values) {
    const confirmedEntries = Object.entries(product).filter(
      ([field]) => !unconfirmedFields.includes(field),
    );
    return getProductChanges(Object.fromEntries(confirmedEntries), values);
  }

  function submitValues(values, { photo, applyToAllStores }) {
    const fields = product ? { ...getChanges(values), applyToAllStores } : values;
    mutation.mutate({ id, isNew: !product, fields, photo });
  }

  return { product, mutation, submitValues };
}

import { zodResolver } from '@hookform/resolvers/zod';
import { getProductChanges, PRODUCT_DEFAULTS, productInputSchema } from '@palmtill/domain';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useSaveProduct } from '../../hooks/useProductMutations';
import { useToast } from '../../hooks/useToast';

const TEXT_FIELDS = ['name', 'price', 'cost', 'barcode', 'sku'];

function toFormValues(product) {
  const { categoryId = '', trackStock, taxExempt, photoId } = product;
  const texts = TEXT_FIELDS.map((field) => [field, String(product[field] ?? '')]);
  return { ...Object.fromEntries(texts), categoryId, trackStock, taxExempt, photoId, stock: '' };
}

/** Edits `product`, or without it a new product that starts with `initialValues`. */
export function useProductForm(product, initialValues) {
  const { t } = useTranslation();
  const { random } = useServices();
  const toast = useToast();
  const [newId] = useState(random.createId);
  const [pickedPhoto, setPickedPhoto] = useState(null);
  const [applyToAllStores, setApplyToAllStores] = useState(false);
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(productInputSchema),
    defaultValues: toFormValues(product ?? { ...PRODUCT_DEFAULTS, ...initialValues }),
  });
  const saveProduct = useSaveProduct({
    onSuccess: ({ name }) => toast.showSuccess(t('products.saved', { name })),
  });

  function setField(name, value) {
    setValue(name, value, { shouldDirty: true, shouldValidate: true });
  }

  /** `photo` is `{ uri, bytes }`, or null to remove the product's photo. */
  function setPhoto(photo) {
    const id = photo && random.createId();
    setPickedPhoto(photo && { id, ...photo });
    setField('photoId', id);
  }

  const submitForm = handleSubmit((values) => {
    const fields = product ? { ...getProductChanges(product, values), applyToAllStores } : values;
    saveProduct.mutate({ id: product?.id ?? newId, isNew: !product, fields, photo: pickedPhoto });
  });

  return {
    control,
    isDirty: formState.isDirty,
    pickedPhoto,
    applyToAllStores,
    saveProduct,
    setField,
    setPhoto,
    setApplyToAllStores,
    submitForm,
  };
}

import { zodResolver } from '@hookform/resolvers/zod';
import { PRODUCT_DEFAULTS, productInputSchema } from '@palmtill/domain';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useServices } from '../../context/ServicesContext';
import { setServerError } from './setServerError';
import { useProductSubmission } from './useProductSubmission';

const TEXT_FIELDS = ['name', 'price', 'cost', 'barcode', 'sku'];

function toFormValues(product) {
  const { categoryId = '', trackStock, taxExempt, photoId } = product;
  const texts = TEXT_FIELDS.map((field) => [field, String(product[field] ?? '')]);
  return { ...Object.fromEntries(texts), categoryId, trackStock, taxExempt, photoId, stock: '' };
}

/** Edits `initialProduct`, or without it a new product that starts with `initialValues`. */
export function useProductForm(initialProduct, initialValues) {
  const { random } = useServices();
  const [pickedPhoto, setPickedPhoto] = useState(null);
  const [applyToAllStores, setApplyToAllStores] = useState(false);
  const form = useForm({
    resolver: zodResolver(productInputSchema),
    defaultValues: toFormValues(initialProduct ?? { ...PRODUCT_DEFAULTS, ...initialValues }),
  });
  const { product, mutation, submitValues } = useProductSubmission(initialProduct, {
    onError: (error) => setServerError(form, error),
  });

  function setField(name, value) {
    form.setValue(name, value, { shouldDirty: true, shouldValidate: true });
  }

  /** `photo` is `{ uri, bytes }`, or null to remove the product's photo. */
  function setPhoto(photo) {
    const id = photo && random.createId();
    setPickedPhoto(photo && { id, ...photo });
    setField('photoId', id);
  }

  return {
    control: form.control,
    isDirty: form.formState.isDirty,
    error: form.formState.errors.root?.cause,
    product,
    mutation,
    pickedPhoto,
    applyToAllStores,
    setField,
    setPhoto,
    setApplyToAllStores,
    submitForm: form.handleSubmit((values) =>
      submitValues(values, { photo: pickedPhoto, applyToAllStores }),
    ),
  };
}

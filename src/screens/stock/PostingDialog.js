import { Dialog } from '../../components/Dialog';
import { useServices } from '../../context/ServicesContext';
import { useCatalogActions } from '../../hooks/useCatalog';
import { isAlreadyPostedError } from '../../hooks/useSavedDraft';
import { useToast } from '../../hooks/useToast';

/** Confirms a write, runs `mutation` with `variables`, and stays open with the cause if it fails. */
export function PostingDialog({
  mutation,
  variables,
  successText,
  onPosted,
  onClose,
  ...dialogProps
}) {
  const { haptics } = useServices();
  const toast = useToast();
  const { refreshCatalog } = useCatalogActions();

  function closeDialog() {
    mutation.reset();
    onClose();
  }

  function handleSuccess(result) {
    haptics.playSuccess();
    toast.showSuccess(successText);
    closeDialog();
    onPosted?.(result);
  }

  function handleError() {
    haptics.playError();
    // The response may have been lost, or another phone may have changed a product.
    refreshCatalog();
  }

  function runMutation() {
    mutation.mutate(variables, { onSuccess: handleSuccess, onError: handleError });
  }

  return (
    <Dialog
      loading={mutation.isPending}
      error={mutation.error}
      onConfirm={isAlreadyPostedError(mutation.error) ? undefined : runMutation}
      onCancel={closeDialog}
      {...dialogProps}
    />
  );
}

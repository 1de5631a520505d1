import { Dialog } from '../../components/Dialog';
import { useServices } from '../../context/ServicesContext';
import { useCatalogActions } from '../../hooks/useCatalog';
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
    // If the cause is a product that another phone deleted, this removes its line from the draft.
    refreshCatalog();
  }

  return (
    <Dialog
      loading={mutation.isPending}
      error={mutation.error}
      onConfirm={() =>
        mutation.mutate(variables, { onSuccess: handleSuccess, onError: handleError })
      }
      onCancel={closeDialog}
      {...dialogProps}
    />
  );
}

import { useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useCreateOrderImport } from '../../hooks/useOnlineOrders';
import { useToast } from '../../hooks/useToast';

/** Picks and uploads an order file. A protected file waits for `submitPassword`. */
export function useOrderFileUpload({ onUploaded }) {
  const { files, random } = useServices();
  const toast = useToast();
  const creation = useCreateOrderImport();
  const [protectedFile, setProtectedFile] = useState(null);

  function resetUpload() {
    setProtectedFile(null);
    creation.reset();
  }

  function uploadFile(file, password) {
    const callbacks = {
      onSuccess(orderImport) {
        resetUpload();
        onUploaded(orderImport);
      },
      onError(error) {
        if (error.code !== 'FILE_PASSWORD_REQUIRED') return;
        creation.reset();
        setProtectedFile(file);
      },
    };
    creation.mutate({ id: random.createId(), file, password }, callbacks);
  }

  async function chooseFile() {
    try {
      const file = await files.pickTable();
      if (file) uploadFile(file);
    } catch (error) {
      toast.showError(error);
    }
  }

  return {
    isPending: creation.isPending,
    error: creation.error,
    needsPassword: protectedFile !== null,
    chooseFile,
    submitPassword: (password) => uploadFile(protectedFile, password),
    resetUpload,
  };
}

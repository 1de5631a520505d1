import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

/**
 * Returns a function that describes an error in the user's language. It translates `error.code`
 * with `error.details` as parameters, and falls back to the server's `message`. Text passes through.
 */
export function useErrorMessage() {
  const { t } = useTranslation();

  return useCallback(
    (error) => {
      if (typeof error === 'string') {
        return error;
      }
      const isServerRefusal = Boolean(error?.status && error.message);
      return t(`errors.${error?.code}`, {
        replace: error?.details,
        defaultValue: isServerRefusal ? error.message : t('common.unexpectedError'),
      });
    },
    [t],
  );
}

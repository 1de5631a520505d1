import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../i18n/useErrorMessage';

/** Returns a function that words an order's `cause`, with its row, column and cell if it has them. */
export function useDescribeCause() {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();

  return function describeCause({ code, rowNumber, field, text }) {
    const message = getErrorMessage({ code });
    if (!rowNumber) return message;
    if (!field) return t('onlineOrders.causes.inRow', { rowNumber, message });
    const values = { rowNumber, column: t(`onlineOrders.fields.${field}`), text, message };
    return t(text ? 'onlineOrders.causes.inCell' : 'onlineOrders.causes.inColumn', values);
  };
}

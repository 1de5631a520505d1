import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../i18n/useErrorMessage';

/** Returns a function that describes an order's `cause`, with its row, column and cell if it has them. */
export function useDescribeCause() {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();

  return function describeCause({ code, rowNumber, field, text }) {
    const message = getErrorMessage({ code });
    if (!field) return rowNumber ? t('onlineOrders.causes.inRow', { rowNumber, message }) : message;
    const values = { rowNumber, column: t(`onlineOrders.fields.${field}`), text, message };
    if (!rowNumber) return t('onlineOrders.causes.inField', values);
    return t(text ? 'onlineOrders.causes.inCell' : 'onlineOrders.causes.inColumn', values);
  };
}

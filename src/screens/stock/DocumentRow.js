import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { useFormat } from '../../hooks/useFormat';

/** A document in a history list, with its number, date and product count as the subtitle. */
export function DocumentRow({ document, ...rowProps }) {
  const { t } = useTranslation();
  const { formatShortMonthDay } = useFormat();
  const details = [
    `#${document.number}`,
    formatShortMonthDay(document.postedAt),
    t('stock.productCount', { count: document.lineCount }),
  ];
  return <ListRow subtitle={details.join(' · ')} {...rowProps} />;
}

import { sumStockLines } from '@palmtill/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { SummaryBar } from '../checkout/SummaryBar';

/** The floating total of the picker and the scanner. It returns to the document. */
export function DraftSummaryBar({ draft }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (draft.lines.length === 0) return null;

  const { qty, cost } = sumStockLines(draft.lines);
  return (
    <SummaryBar
      caption={t('stock.itemCount', { count: qty })}
      amount={draft.kind === 'purchase' ? cost : undefined}
      actionLabel={t('common.done')}
      onAction={() => navigation.goBack()}
    />
  );
}

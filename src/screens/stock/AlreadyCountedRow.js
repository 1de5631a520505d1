import { useTranslation } from 'react-i18next';
import { ChoiceRow } from '../../components/ChoiceRow';
import { ListCard } from '../../components/ListCard';

/** Sets a delivery's `receivedAt` to before a recent count that included it; null means now. */
export function AlreadyCountedRow({ recentCount, receivedAt, onChange }) {
  const { t } = useTranslation();
  if (!recentCount) return null;

  const { number, precedingTime } = recentCount;
  return (
    <ListCard>
      <ChoiceRow
        role="checkbox"
        title={t('stockCounts.alreadyCounted')}
        subtitle={t(number ? 'stockCounts.includedInCount' : 'stockCounts.includedInDraft', {
          number,
        })}
        selected={receivedAt !== null}
        onPress={() => onChange(receivedAt ? null : precedingTime)}
      />
    </ListCard>
  );
}

import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { formatCashMoveAmount } from './describeShift';

export function CashMoveList({ cashMoves }) {
  const { t } = useTranslation();
  const { formatTime } = useFormat();

  if (cashMoves.length === 0) {
    return null;
  }
  return (
    <Section title={t('shifts.cashMoves')}>
      <ListCard>
        {cashMoves.map((move) => (
          <ListRow
            key={move.id}
            title={move.reason}
            subtitle={`${formatTime(move.at)} · ${t(`shifts.directions.${move.direction}`)}`}
            trailing={<Text variant="figure">{formatCashMoveAmount(move)}</Text>}
          />
        ))}
      </ListCard>
    </Section>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { CashMoveList } from './CashMoveList';
import { CashMoveSheet } from './CashMoveSheet';
import { ShiftSummaryCard } from './ShiftSummaryCard';

export function OpenShiftOverview({ shift }) {
  const { t } = useTranslation();
  const [direction, setDirection] = useState(null);

  return (
    <>
      <ShiftSummaryCard shift={shift}>
        <ButtonRow>
          <Button
            compact
            variant="secondary"
            icon="add"
            title={t('shifts.directions.in')}
            onPress={() => setDirection('in')}
          />
          <Button
            compact
            variant="secondary"
            icon="remove"
            title={t('shifts.directions.out')}
            onPress={() => setDirection('out')}
          />
        </ButtonRow>
      </ShiftSummaryCard>
      <CashMoveList cashMoves={shift.cashMoves} />
      {direction !== null && (
        <CashMoveSheet
          shiftId={shift.id}
          direction={direction}
          onClose={() => setDirection(null)}
        />
      )}
    </>
  );
}

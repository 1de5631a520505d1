import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { useIsOnline } from '../../hooks/useIsOnline';
import { CashMoveList } from './CashMoveList';
import { CashMoveSheet } from './CashMoveSheet';
import { ShiftSummaryCard } from './ShiftSummaryCard';

export function OpenShiftOverview({ shift }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [direction, setDirection] = useState(null);
  const buttonProps = { compact: true, variant: 'secondary', disabled: !isOnline };

  return (
    <>
      <ShiftSummaryCard shift={shift}>
        <ButtonRow>
          <Button
            {...buttonProps}
            icon="add"
            title={t('shifts.directions.in')}
            onPress={() => setDirection('in')}
          />
          <Button
            {...buttonProps}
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

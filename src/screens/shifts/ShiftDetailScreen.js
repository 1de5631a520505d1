import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { ValueRow } from '../../components/ValueRow';
import { useActiveStore } from '../../hooks/useActiveStore';
import { usePrinting } from '../../hooks/usePrinting';
import { useShift } from '../../hooks/useShifts';
import { PrintPrompt } from '../printer/PrintPrompt';
import { buildShiftSlip } from './buildShiftSlip';
import { CashMoveList } from './CashMoveList';
import { CloseShiftSheet } from './CloseShiftSheet';
import { listReportSections } from './describeShift';
import { OpenShiftOverview } from './OpenShiftOverview';
import { ShiftActionButton } from './ShiftActionButton';
import { ShiftSummaryCard } from './ShiftSummaryCard';

/** A closed shift's report, or a shift that is still open on another phone. */
export function ShiftDetailScreen({ route }) {
  const { t } = useTranslation();
  const { shiftId } = route.params;
  const query = useShift(shiftId);
  const [isClosing, setIsClosing] = useState(false);
  const isOpen = query.data?.report === null;

  const footer = isOpen ? (
    <ShiftActionButton title={t('shifts.closeShift')} onPress={() => setIsClosing(true)} />
  ) : (
    <PrintSlipButton shift={query.data} />
  );

  return (
    <Screen
      title={t(isOpen ? 'shifts.title' : 'shifts.reportTitle')}
      footer={query.data && footer}
      onRefresh={query.refetch}
    >
      <QueryState query={query}>
        {(shift) => (isOpen ? <OpenShiftOverview shift={shift} /> : <ShiftReport shift={shift} />)}
      </QueryState>
      {isClosing && <CloseShiftSheet shiftId={shiftId} onClose={() => setIsClosing(false)} />}
    </Screen>
  );
}

function ShiftReport({ shift }) {
  const { t } = useTranslation();

  return (
    <>
      <ShiftSummaryCard shift={shift} />
      {listReportSections(t, shift).map(({ title, rows }) => (
        <Section key={title} title={title}>
          <Card gap="sm">
            {rows.map((row) => (
              <ValueRow key={row.label} {...row} />
            ))}
          </Card>
        </Section>
      ))}
      <CashMoveList cashMoves={shift.cashMoves} />
    </>
  );
}

function PrintSlipButton({ shift }) {
  const { t } = useTranslation();
  const store = useActiveStore();
  const printing = usePrinting();

  return (
    <>
      <Button
        icon="print-outline"
        title={t('shifts.printSlip')}
        loading={printing.isBusy}
        onPress={() => printing.printLayout(buildShiftSlip(t, shift, store.name))}
      />
      <PrintPrompt prompt={printing.prompt} />
    </>
  );
}

import { formatTaipeiTime } from '@palmtill/domain';
import { BLANK_LINE, createRow, createText, DIVIDER } from '../../services/printing/layout';
import { formatMoney } from '../../utils/formatNumber';
import { formatCashMoveAmount, listReportSections } from './describeShift';

const TIME_PATTERN = 'yyyy-MM-dd HH:mm';

function buildSection({ title, rows }) {
  return [
    DIVIDER,
    createText(title, { bold: true }),
    ...rows.map(({ label, value, strong }) => createRow(label, value, { bold: strong })),
  ];
}

/** Builds the print layout of a closed shift. */
export function buildShiftSlip(t, shift, storeName) {
  const cashMoveSection = {
    title: t('shifts.cashMoves'),
    rows: shift.cashMoves.map((move) => ({
      label: move.reason,
      value: formatCashMoveAmount(move),
    })),
  };
  const sections = [...listReportSections(t, shift), cashMoveSection];

  return [
    createText(storeName, { align: 'center' }),
    createText(t('shifts.reportTitle'), { align: 'center', size: 'large', bold: true }),
    createRow(t('shifts.cashier'), shift.userName),
    createRow(t('shifts.openedAt'), formatTaipeiTime(shift.openedAt, TIME_PATTERN)),
    createRow(t('shifts.closedAt'), formatTaipeiTime(shift.closedAt, TIME_PATTERN)),
    createRow(t('shifts.difference'), formatMoney(shift.report.difference), { bold: true }),
    ...sections.filter(({ rows }) => rows.length > 0).flatMap(buildSection),
    DIVIDER,
    BLANK_LINE,
    createRow(t('shifts.signature'), '_'.repeat(20)),
  ];
}

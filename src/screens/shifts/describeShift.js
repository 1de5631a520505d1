import { getTaipeiDay, sumBy } from '@palmtill/domain';
import { formatMoney, formatNumber } from '../../utils/formatNumber';

export function formatShiftTimes({ formatShortMonthDay, formatTime }, { openedAt, closedAt }) {
  const formatDayTime = (time) => `${formatShortMonthDay(time)} ${formatTime(time)}`;
  if (!closedAt) {
    return formatDayTime(openedAt);
  }
  const formatEnd = getTaipeiDay(openedAt) === getTaipeiDay(closedAt) ? formatTime : formatDayTime;
  return `${formatDayTime(openedAt)} – ${formatEnd(closedAt)}`;
}

export function formatCashMoveAmount({ direction, amount }) {
  return direction === 'in' ? `+${formatMoney(amount)}` : formatMoney(-amount);
}

/** Returns the props of the shift's `Badge`. */
export function describeShiftStatus(t, { report }) {
  if (!report) {
    return { tone: 'info', label: t('shifts.open') };
  }
  const amount = formatMoney(Math.abs(report.difference));
  if (report.difference < 0) {
    return { tone: 'error', label: t('shifts.short', { amount }) };
  }
  if (report.difference > 0) {
    return { tone: 'warning', label: t('shifts.over', { amount }) };
  }
  return { tone: 'success', label: t('shifts.balanced') };
}

/** Lists a closed shift's `{ title, rows: [{ label, value, strong }] }`, for screen and paper. */
export function listReportSections(t, { openingFloat, countedCash, report }) {
  const { payments } = report;
  const cash = payments.find(({ paymentMethod }) => paymentMethod === 'cash');
  const sumPayments = (field) => sumBy(payments, (payment) => payment[field]);
  const createRow = (key, amount, options) => ({
    label: t(key),
    value: formatMoney(amount),
    ...options,
  });

  const cashRows = [
    createRow('shifts.openingFloat', openingFloat),
    createRow('shifts.cashSales', cash.salesTotal),
    createRow('shifts.cashRefunds', cash.netTotal - cash.salesTotal),
    createRow('shifts.directions.in', report.cashIn),
    createRow('shifts.directions.out', -report.cashOut),
    createRow('shifts.expectedCash', report.expectedCash, { strong: true }),
    createRow('shifts.countedCash', countedCash, { strong: true }),
  ];
  const salesRows = [
    { label: t('shifts.invoiceCount'), value: formatNumber(sumPayments('invoiceCount')) },
    createRow('shifts.salesTotal', sumPayments('salesTotal')),
    createRow('shifts.voidTotal', -sumPayments('voidTotal')),
    createRow('shifts.allowanceTotal', -sumPayments('allowanceTotal')),
    createRow('shifts.netTotal', sumPayments('netTotal'), { strong: true }),
  ];
  const paymentRows = payments.map(({ paymentMethod, netTotal }) =>
    createRow(`invoices.paymentMethods.${paymentMethod}`, netTotal),
  );

  return [
    { title: t('shifts.cashDrawer'), rows: cashRows },
    { title: t('shifts.byPaymentMethod'), rows: paymentRows },
    { title: t('shifts.sales'), rows: salesRows },
  ];
}

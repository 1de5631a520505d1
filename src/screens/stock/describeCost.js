import { formatMoney } from '../../utils/formatNumber';

export function describeCost(t, { cost }) {
  return cost === null ? t('stock.noCost') : t('stock.cost', { cost: formatMoney(cost) });
}

import { randomInt } from 'node:crypto';
import { ROC_YEAR_OFFSET, getPeriod } from '@palmtill/domain';
import { buildCsvFile } from './files';

const RANGE_FILE_HEADER =
  '營業人統編,發票類別代號,發票類別,發票期別,發票字軌名稱,發票起號,發票迄號';

/**
 * Gives the store a tax ID of its own, and returns a function that sets the Turnkey simulator's
 * behavior for that seller alone. Parallel tests are not affected.
 */
export async function isolateSeller(api) {
  const sellerTaxId = String(randomInt(20_000_000, 100_000_000));
  await api.patch('/stores/current', { taxId: sellerTaxId });
  return (behavior) => api.put('/dev/turnkey', { sellerTaxId, ...behavior });
}

/** Builds a range file of the current period with one row per `{ taxId, prefix, start, end }`. */
export function buildRangeFile(ranges) {
  const period = getPeriod(new Date());
  const year = Number(period.slice(0, 4)) - ROC_YEAR_OFFSET;
  const month = Number(period.slice(4));
  const periodText = `${year}/${month} ~ ${year}/${month + 1}`;
  const rows = ranges.map(({ taxId, prefix, start, end }) =>
    [taxId, '07', '一般稅額計算', periodText, prefix, start, end].join(','),
  );
  return buildCsvFile('numbers.csv', [RANGE_FILE_HEADER, ...rows]);
}

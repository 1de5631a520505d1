import { differenceInDays } from 'date-fns/differenceInDays';
import { min } from 'date-fns/min';
import { subMinutes } from 'date-fns/subMinutes';
import { useServices } from '../context/ServicesContext';
import { useSavedDraft } from './useSavedDraft';
import { useStockCounts } from './useStockCounts';

const RECENT_COUNT_DAYS = 7;

// The server shifts a count's times by the phone's clock error, which stays below this.
const CLOCK_MARGIN_MINUTES = 5;

function getPrecedingTime(startedAt) {
  return subMinutes(startedAt, CLOCK_MARGIN_MINUTES).toISOString();
}

/**
 * Returns `{ number, precedingTime }` for the count in progress, whose `number` is null, or else for
 * the last count of the past week; otherwise null. A delivery that the count already includes is
 * dated `precedingTime`, so that it is not added twice.
 */
export function useRecentCount() {
  const { clock } = useServices();
  const { draft } = useSavedDraft('count');
  const lastCount = useStockCounts().data?.[0];

  if (draft.lines.length > 0) {
    const startedAt = min(draft.lines.map((line) => line.enteredAt));
    return { number: null, precedingTime: getPrecedingTime(startedAt) };
  }
  if (lastCount && differenceInDays(clock.now(), lastCount.postedAt) < RECENT_COUNT_DAYS) {
    return { number: lastCount.number, precedingTime: getPrecedingTime(lastCount.startedAt) };
  }
  return null;
}

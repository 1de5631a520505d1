import { getTaipeiDay } from '@palmtill/domain';
import { useClockValue } from './useClockValue';

/** Returns the current Taipei day as `yyyy-MM-dd`, and re-renders after midnight. */
export function useToday() {
  return useClockValue(getTaipeiDay);
}

import { getDayStart, getVoidErrorCode } from '@palmtill/domain';
import { useActiveStore } from '../../hooks/useActiveStore';
import { useToday } from '../../hooks/useToday';

/** Returns the code of the rule that prevents this user from voiding `invoice` today, or null. */
export function useVoidErrorCode(invoice) {
  const { role, cashierCanVoid } = useActiveStore();
  // Both time limits fall on midnight, so the start of the day decides for the whole day.
  const now = getDayStart(useToday());
  return getVoidErrorCode(invoice, { role, cashierCanVoid, now });
}

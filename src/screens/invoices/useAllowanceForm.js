import { zodResolver } from '@hookform/resolvers/zod';
import {
  createWholeNumberSchema,
  getAllowableLines,
  getAllowanceErrorCode,
  MAX_AMOUNT,
  MAX_LINE_QTY,
} from '@palmtill/domain';
import { useMemo } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

const formSchema = z.object({
  refunds: z.array(
    z.object({
      lineId: z.number(),
      qty: createWholeNumberSchema({ max: MAX_LINE_QTY, optional: true }),
      amount: createWholeNumberSchema({ max: MAX_AMOUNT, optional: true }),
    }),
  ),
});

function toRequestedLines({ refunds }) {
  return refunds
    .filter(({ qty, amount }) => qty || amount)
    .map(({ lineId, qty, amount }) => ({ lineId, qty: qty ?? 0, amount: amount ?? 0 }));
}

/**
 * Holds a typed quantity and amount for each line of `invoice`. `lines` is the request that they
 * describe, and `errorCode` the rule that refuses it, or null.
 */
export function useAllowanceForm(invoice) {
  const allowableLines = useMemo(() => getAllowableLines(invoice), [invoice]);
  const form = useForm({
    resolver: zodResolver(formSchema),
    mode: 'onChange',
    defaultValues: {
      refunds: invoice.lines.map(({ id }) => ({ lineId: id, qty: '', amount: '' })),
    },
  });
  const { data, error } = formSchema.safeParse(useWatch({ control: form.control }));
  const lines = data ? toRequestedLines(data) : [];
  const errorCode = error?.issues[0].message ?? getAllowanceErrorCode(invoice, lines);

  function selectAllLines() {
    const refunds = allowableLines.map((line) => ({
      lineId: line.id,
      qty: String(line.allowableQty),
      amount: String(line.allowableAmount),
    }));
    form.reset({ refunds }, { keepDefaultValues: true });
  }

  return { form, allowableLines, lines, errorCode, selectAllLines };
}

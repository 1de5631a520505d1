import { zodResolver } from '@hookform/resolvers/zod';
import {
  allocateAmount,
  countBooklets,
  createRangeSplitSchema,
  splitRange,
} from '@palmtill/domain';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { FormTextField } from '../../components/FormTextField';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useServices } from '../../context/ServicesContext';
import { useActiveStore } from '../../hooks/useActiveStore';
import { formatNumber } from '../../utils/formatNumber';
import { formatRange } from './rangeDisplay';
import { useBranchStores } from './useBranchStores';

/** Returns each branch's booklet count in `parts`, or in an even split if there are none. */
function getInitialCounts(range, parts, branchStores) {
  if (parts) {
    return branchStores.map((store) => {
      const part = parts.find(({ storeId }) => storeId === store.id);
      return part ? countBooklets(part) : 0;
    });
  }
  const equalWeights = new Array(branchStores.length + 1).fill(1);
  return allocateAmount(countBooklets(range), equalWeights).slice(1);
}

/**
 * Asks for each branch's booklets of `range`; the active store keeps the rest. `onConfirm` receives
 * the parts as new ranges with their `id` and `storeId`.
 */
export function RangeSplitSheet({
  range,
  initialParts,
  confirmLabel,
  loading,
  error,
  onConfirm,
  onClose,
}) {
  const { t } = useTranslation();
  const { random } = useServices();
  const activeStore = useActiveStore();
  const branchStores = useBranchStores();
  const [targets] = useState(() =>
    [activeStore, ...branchStores].map((store) => ({ id: random.createId(), storeId: store.id })),
  );
  const schema = createRangeSplitSchema(range);
  const { control, formState, handleSubmit } = useForm({
    mode: 'onChange',
    resolver: zodResolver(schema),
    defaultValues: {
      branchCounts: getInitialCounts(range, initialParts, branchStores).map(String),
    },
  });

  const { data: bookletCounts = [], error: splitError } = schema.safeParse(useWatch({ control }));
  const shares = bookletCounts.map((bookletCount, index) => ({ ...targets[index], bookletCount }));
  const parts = splitRange(range, shares);
  const totalIssue = splitError?.issues.find((issue) => issue.path[0] === 'total');

  function describePart(store) {
    const part = parts.find(({ storeId }) => storeId === store.id);
    return part ? formatRange(part) : '–';
  }

  const footer = (
    <>
      <ErrorBanner error={totalIssue ? { code: totalIssue.message } : error} />
      <Button
        title={confirmLabel}
        loading={loading}
        onPress={handleSubmit(() => onConfirm(parts))}
      />
    </>
  );

  return (
    <BottomSheet
      visible
      title={t('einvoice.split.title')}
      isDirty={formState.isDirty}
      footer={footer}
      onClose={onClose}
    >
      <Text variant="small" color="textSecondary">
        {t('einvoice.split.hint', { countText: formatNumber(countBooklets(range)) })}
      </Text>
      <TextField
        editable={false}
        label={activeStore.name}
        value={String(bookletCounts[0] ?? '')}
        suffix={t('einvoice.split.unit')}
        hint={describePart(activeStore)}
      />
      {branchStores.map((store, index) => (
        <FormTextField
          key={store.id}
          control={control}
          name={`branchCounts.${index}`}
          label={store.name}
          suffix={t('einvoice.split.unit')}
          hint={describePart(store)}
          keyboardType="number-pad"
          selectTextOnFocus
        />
      ))}
    </BottomSheet>
  );
}

import { countNumbers, isSplittable, sumBy } from '@palmtill/domain';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { DiscardChangesDialog } from '../../components/DiscardChangesDialog';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Screen } from '../../components/Screen';
import { useServices } from '../../context/ServicesContext';
import { useActiveStore } from '../../hooks/useActiveStore';
import { useImportRanges } from '../../hooks/useRangeImports';
import { useToast } from '../../hooks/useToast';
import { formatNumber } from '../../utils/formatNumber';
import { RangeImportCard } from './RangeImportCard';
import { RangeSplitSheet } from './RangeSplitSheet';
import { SellerSection } from './SellerSection';
import { useBranchStores } from './useBranchStores';
import { useSellerForm } from './useSellerForm';

export function RangeImportPreview({ fileName, rows, onChooseFile }) {
  const { t } = useTranslation();
  const { random } = useServices();
  const navigation = useNavigation();
  const toast = useToast();
  const store = useActiveStore();
  const hasBranches = useBranchStores().length > 0;
  const sellerForm = useSellerForm();
  const mutation = useImportRanges();
  const newRows = rows.filter((row) => row.status === 'new');
  const [rangeIds] = useState(() => newRows.map(() => random.createId()));
  const [partsByRowNumber, setPartsByRowNumber] = useState({});
  const [splitRow, setSplitRow] = useState(null);

  const ranges = newRows.flatMap(
    (row, index) =>
      partsByRowNumber[row.rowNumber] ?? { id: rangeIds[index], storeId: store.id, ...row.range },
  );
  const count = sumBy(ranges, countNumbers);
  const isDirty = sellerForm.isDirty || Object.keys(partsByRowNumber).length > 0;

  useEffect(() => {
    if (mutation.isSuccess) navigation.goBack();
  }, [mutation.isSuccess, navigation]);

  function importRanges(seller) {
    const onSuccess = () => toast.showSuccess(t('einvoice.rangeForm.added'));
    mutation.mutate({ ranges, seller }, { onSuccess });
  }

  function applySplit(parts) {
    setPartsByRowNumber({ ...partsByRowNumber, [splitRow.rowNumber]: parts });
    setSplitRow(null);
  }

  const importFooter = (
    <>
      <ErrorBanner error={mutation.error} />
      <Button
        title={t('einvoice.import.submit', { count, countText: formatNumber(count) })}
        loading={mutation.isPending}
        onPress={() => sellerForm.submitSeller(importRanges)}
      />
    </>
  );
  const chooseFileFooter = (
    <Button title={t('einvoice.import.chooseAnother')} onPress={onChooseFile} />
  );

  return (
    <Screen
      title={t('einvoice.import.title')}
      subtitle={fileName}
      footer={count > 0 ? importFooter : chooseFileFooter}
    >
      {count === 0 && <Banner message={t('einvoice.import.nothingNew')} />}
      {rows.map((row) => (
        <RangeImportCard
          key={row.rowNumber}
          row={row}
          parts={partsByRowNumber[row.rowNumber]}
          canSplit={hasBranches && row.status === 'new' && isSplittable(row.range)}
          onSplit={() => setSplitRow(row)}
        />
      ))}
      {count > 0 && <SellerSection form={sellerForm} />}
      {splitRow !== null && (
        <RangeSplitSheet
          range={splitRow.range}
          initialParts={partsByRowNumber[splitRow.rowNumber]}
          confirmLabel={t('common.done')}
          onConfirm={applySplit}
          onClose={() => setSplitRow(null)}
        />
      )}
      <DiscardChangesDialog when={isDirty && !mutation.isSuccess} />
    </Screen>
  );
}

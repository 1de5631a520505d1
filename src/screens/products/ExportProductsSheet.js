import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { ChoiceList } from '../../components/ChoiceList';
import { ErrorBanner } from '../../components/ErrorBanner';
import { useExportProducts } from '../../hooks/useProductFiles';

const FORMATS = ['xlsx', 'csv'];

export function ExportProductsSheet({ onClose }) {
  const { t } = useTranslation();
  const [format, setFormat] = useState('xlsx');
  // On iOS this sheet would cover the share sheet, so it closes first.
  const exportProducts = useExportProducts({ onDownloaded: onClose });
  const options = FORMATS.map((value) => ({
    value,
    label: t(`productFiles.formats.${value}`),
    hint: t(`productFiles.formatHints.${value}`),
  }));

  return (
    <BottomSheet
      visible
      title={t('productFiles.exportTitle')}
      footer={
        <Button
          icon="share-outline"
          title={t('productFiles.export')}
          loading={exportProducts.isPending}
          onPress={() => exportProducts.mutate({ format })}
        />
      }
      onClose={onClose}
    >
      <ChoiceList options={options} value={format} onChange={setFormat} />
      <ErrorBanner error={exportProducts.error} />
    </BottomSheet>
  );
}

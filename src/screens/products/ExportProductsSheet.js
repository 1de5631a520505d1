import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { useExportProducts } from '../../hooks/useProductFiles';
import { NameChoices } from './NameChoices';

const FORMATS = ['xlsx', 'csv'];

export function ExportProductsSheet({ onClose }) {
  const { t } = useTranslation();
  const [format, setFormat] = useState('xlsx');
  // On iOS this sheet would cover the share sheet, so it closes first.
  const exportProducts = useExportProducts({ onDownloaded: onClose });
  const options = FORMATS.map((id) => ({
    id,
    name: t(`productFiles.formats.${id}`),
    hint: t(`productFiles.formatHints.${id}`),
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
      <NameChoices options={options} selectedId={format} onSelect={setFormat} />
      <ErrorBanner error={exportProducts.error} />
    </BottomSheet>
  );
}

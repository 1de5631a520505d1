import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { SkeletonRows } from '../../components/SkeletonRows';
import { useProductImport } from '../../hooks/useProductFiles';
import { useToast } from '../../hooks/useToast';
import { ImportConfirmDialog } from './ImportConfirmDialog';
import { ImportIntro } from './ImportIntro';
import { ImportPreview } from './ImportPreview';
import { ImportProgress } from './ImportProgress';

export function ProductImportScreen({ navigation }) {
  const { t } = useTranslation();
  const toast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const productImport = useProductImport();
  const { draft, uploadFraction, chooseFile } = productImport;

  function handleImported(importedCounts) {
    setIsConfirming(false);
    toast.showSuccess(t('productFiles.imported'), t('productFiles.summary', importedCounts));
    navigation.goBack();
  }

  if (productImport.isPreviewing) {
    return (
      <Screen title={t('productFiles.importTitle')}>
        <Card>
          <ImportProgress uploadFraction={uploadFraction} serverStep={t('productFiles.checking')} />
        </Card>
        <SkeletonRows />
      </Screen>
    );
  }
  if (!draft) {
    const { error, retryPreview } = productImport;
    return <ImportIntro error={error} onRetry={retryPreview} onChooseFile={chooseFile} />;
  }

  const productCount = draft.preview.counts.new + draft.preview.counts.changed;
  const footer =
    productCount > 0 ? (
      <Button
        title={t('productFiles.importCount', { count: productCount })}
        onPress={() => setIsConfirming(true)}
      />
    ) : (
      <Button
        variant="secondary"
        title={t('productFiles.chooseAnotherFile')}
        onPress={chooseFile}
      />
    );
  const chooseAction = {
    icon: 'folder-open-outline',
    label: t('productFiles.chooseAnotherFile'),
    onPress: chooseFile,
  };

  return (
    <Screen
      title={t('productFiles.importTitle')}
      subtitle={draft.file.name}
      actions={productCount > 0 ? [chooseAction] : []}
      footer={footer}
      scroll={false}
    >
      <ImportPreview draft={draft} onUpdateStockChange={productImport.setUpdateStock} />
      {isConfirming && (
        <ImportConfirmDialog
          productImport={productImport}
          productCount={productCount}
          onImported={handleImported}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}

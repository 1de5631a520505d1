import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Dialog } from '../../components/Dialog';
import { Screen } from '../../components/Screen';
import { SkeletonRows } from '../../components/SkeletonRows';
import { useProductImport } from '../../hooks/useProductFiles';
import { useToast } from '../../hooks/useToast';
import { ImportIntro } from './ImportIntro';
import { ImportPreview } from './ImportPreview';
import { ImportProgress } from './ImportProgress';

export function ProductImportScreen({ navigation }) {
  const { t } = useTranslation();
  const toast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const productImport = useProductImport();
  const { draft, uploadFraction, importMutation, chooseFile } = productImport;
  const counts = draft?.preview.counts;
  const productCount = counts ? counts.new + counts.changed : 0;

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

  const importButton = (
    <Button
      title={
        productCount > 0
          ? t('productFiles.importCount', { count: productCount })
          : t('productFiles.nothingToImport')
      }
      disabled={productCount === 0}
      onPress={() => setIsConfirming(true)}
    />
  );

  return (
    <Screen
      title={t('productFiles.importTitle')}
      subtitle={draft.file.name}
      actions={[
        {
          icon: 'folder-open-outline',
          label: t('productFiles.chooseAnotherFile'),
          onPress: chooseFile,
        },
      ]}
      footer={importButton}
      scroll={false}
    >
      <ImportPreview draft={draft} onUpdateStockChange={productImport.setUpdateStock} />
      <Dialog
        visible={isConfirming}
        icon="download-outline"
        title={t('productFiles.confirmTitle', { count: productCount })}
        message={t('productFiles.summary', counts)}
        loading={importMutation.isPending}
        error={importMutation.error}
        onConfirm={() => importMutation.mutate(draft, { onSuccess: handleImported })}
        onCancel={() => setIsConfirming(false)}
      >
        {importMutation.isPending && (
          <ImportProgress
            uploadFraction={uploadFraction}
            serverStep={t('productFiles.saving', { count: productCount })}
          />
        )}
      </Dialog>
    </Screen>
  );
}

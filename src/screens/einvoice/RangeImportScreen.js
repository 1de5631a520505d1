import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Screen } from '../../components/Screen';
import { usePreviewRangeFile } from '../../hooks/useRangeImports';
import { RangeImportPreview } from './RangeImportPreview';
import { SellerApprovalBanner } from './SellerApprovalBanner';

export function RangeImportScreen() {
  const { t } = useTranslation();
  const preview = usePreviewRangeFile();

  if (preview.data) {
    return <RangeImportPreview {...preview.data} onChooseFile={() => preview.mutate()} />;
  }
  return (
    <Screen
      title={t('einvoice.import.title')}
      footer={
        <Button
          icon="document-outline"
          title={t('einvoice.import.chooseFile')}
          loading={preview.isPending}
          onPress={() => preview.mutate()}
        />
      }
    >
      <SellerApprovalBanner />
      <ErrorBanner error={preview.error} />
      <EmptyState
        icon="document-text-outline"
        title={t('einvoice.import.introTitle')}
        message={t('einvoice.import.introMessage')}
      />
    </Screen>
  );
}

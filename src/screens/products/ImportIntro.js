import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { EmptyState } from '../../components/EmptyState';
import { ErrorBanner } from '../../components/ErrorBanner';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { useExportProducts } from '../../hooks/useProductFiles';

const TIP_ICONS = { columns: 'grid-outline', match: 'sync-outline', preview: 'eye-outline' };

/** The import screen before a file is chosen, or after one was refused with `error`. */
export function ImportIntro({ error, onRetry, onChooseFile }) {
  const { t } = useTranslation();
  const exportProducts = useExportProducts();
  const needsPassword = error?.code === 'FILE_PASSWORD_REQUIRED';

  const footer = (
    <ButtonRow>
      <Button
        variant="secondary"
        title={t('productFiles.template')}
        loading={exportProducts.isPending}
        onPress={() => exportProducts.mutate({ format: 'xlsx', template: true })}
      />
      <Button title={t('productFiles.chooseFile')} onPress={onChooseFile} />
    </ButtonRow>
  );

  return (
    <Screen title={t('productFiles.importTitle')} footer={footer}>
      <ErrorBanner
        error={needsPassword ? t('productFiles.removePassword') : error}
        onRetry={error?.isRetryable ? onRetry : undefined}
      />
      <ErrorBanner error={exportProducts.error} />
      <EmptyState
        icon="document-text-outline"
        title={t('productFiles.introTitle')}
        message={t('productFiles.introMessage')}
      />
      <ListCard>
        {Object.entries(TIP_ICONS).map(([tip, icon]) => (
          <ListRow
            key={tip}
            icon={icon}
            title={t(`productFiles.tips.${tip}Title`)}
            subtitle={t(`productFiles.tips.${tip}`)}
          />
        ))}
      </ListCard>
    </Screen>
  );
}

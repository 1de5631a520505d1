import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorBanner } from '../../components/ErrorBanner';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useFormat } from '../../hooks/useFormat';
import { useOrderImports } from '../../hooks/useOnlineOrders';
import { FilePasswordDialog } from './FilePasswordDialog';
import { OrderFileGuide } from './OrderFileGuide';
import { useOrderFileUpload } from './useOrderFileUpload';

export function OnlineOrdersScreen({ navigation }) {
  const { t } = useTranslation();
  const importsQuery = useOrderImports();
  const openImport = ({ id }) => navigation.navigate('OrderImport', { importId: id });
  const upload = useOrderFileUpload({ onUploaded: openImport });

  const footer = (
    <>
      <ErrorBanner error={!upload.needsPassword && upload.error} />
      <Button
        icon="document-attach-outline"
        title={t('onlineOrders.chooseFile')}
        loading={upload.isPending}
        onPress={upload.chooseFile}
      />
    </>
  );

  return (
    <Screen
      title={t('menu.OnlineOrders')}
      leading="menu"
      footer={footer}
      onRefresh={importsQuery.refetch}
    >
      <OrderFileGuide />
      <QueryState query={importsQuery}>
        {(orderImports) => <RecentImports orderImports={orderImports} onOpen={openImport} />}
      </QueryState>
      {upload.needsPassword && <FilePasswordDialog upload={upload} />}
    </Screen>
  );
}

function RecentImports({ orderImports, onOpen }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();

  if (orderImports.length === 0) {
    return (
      <EmptyState
        icon="globe-outline"
        title={t('onlineOrders.emptyTitle')}
        message={t('onlineOrders.emptyMessage')}
      />
    );
  }
  return (
    <Section title={t('onlineOrders.recentFiles')} detail={t('onlineOrders.invoicedOfOrders')}>
      <ListCard>
        {orderImports.map((orderImport) => (
          <ListRow
            key={orderImport.id}
            chevron
            title={formatDateTime(orderImport.createdAt)}
            subtitle={orderImport.fileName}
            trailing={
              <Badge
                tone={orderImport.invoicedCount > 0 ? 'success' : 'neutral'}
                label={`${orderImport.invoicedCount} / ${orderImport.orderCount}`}
              />
            }
            onPress={() => onOpen(orderImport)}
          />
        ))}
      </ListCard>
    </Section>
  );
}

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '../../components/Button';
import { CardSegment } from '../../components/CardSegment';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { List } from '../../components/List';
import { SkeletonRows } from '../../components/SkeletonRows';
import { Text } from '../../components/Text';
import { useInvoiceSearch } from '../../hooks/useInvoices';
import { useQueueActions } from '../../hooks/useQueue';
import { InvoiceRow } from './InvoiceRow';
import { LoadErrorBanner } from './LoadErrorBanner';

function buildGroupRows(group, invoices) {
  const invoiceRows = invoices.map((invoice, index) => ({
    type: 'invoice',
    key: invoice.id,
    invoice,
    isFirst: index === 0,
    isLast: index === invoices.length - 1,
  }));
  return [{ type: 'heading', key: group }, ...invoiceRows];
}

/** The group of the newest invoice comes first, since that is usually the one to correct. */
function buildRows(invoices, getPrintCount) {
  const getGroup = (invoice) => (getPrintCount(invoice) > 0 ? 'printed' : 'notPrinted');
  return [...new Set(invoices.map(getGroup))].flatMap((group) => {
    const groupInvoices = invoices.filter((invoice) => getGroup(invoice) === group);
    return buildGroupRows(group, groupInvoices);
  });
}

/** The invoices that match `search`, or the latest ones, grouped as Not printed and Printed. */
export function InvoiceLookupResults({ search, onPressInvoice }) {
  const { t } = useTranslation();
  const { getPrintCount } = useQueueActions();
  const query = useInvoiceSearch(search);
  const rows = buildRows(query.invoices, getPrintCount);

  function renderRow({ item, index }) {
    if (item.type === 'heading') {
      return (
        <Text role="heading" variant="heading" style={styles.heading(index === 0)}>
          {t(`lookup.groups.${item.key}`)}
        </Text>
      );
    }
    return (
      <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
        <InvoiceRow showsDate invoice={item.invoice} onPress={onPressInvoice} />
      </CardSegment>
    );
  }

  const errorBanner = <LoadErrorBanner query={query} offlineMessage={t('lookup.offline')} />;
  const nextPageButton = (
    <Button
      compact
      variant="neutral"
      title={t('lookup.showOlder')}
      loading={query.isFetchingNextPage}
      onPress={query.loadMore}
    />
  );

  return (
    <List
      card={false}
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      header={rows.length > 0 && Boolean(query.error) && errorBanner}
      footer={query.hasNextPage && nextPageButton}
      empty={<EmptyResults query={query} search={search} />}
      onRefresh={query.refetch}
    />
  );
}

function EmptyResults({ query, search }) {
  const { t } = useTranslation();

  if (query.error) {
    return (
      <ErrorState
        error={query.error}
        onRetry={query.refetch}
        offlineMessage={t('lookup.offlineNoMatch')}
      />
    );
  }
  if (query.isPending) return <SkeletonRows />;
  if (search) {
    return (
      <EmptyState
        icon="search-outline"
        title={t('lookup.noMatch')}
        message={t('lookup.searchHint')}
      />
    );
  }
  return (
    <EmptyState icon="receipt-outline" title={t('lookup.empty')} message={t('lookup.emptyHint')} />
  );
}

const styles = StyleSheet.create((theme) => ({
  heading: (isFirst) => ({
    paddingTop: isFirst ? 0 : theme.spacing.xl,
    paddingBottom: theme.spacing.sm,
  }),
}));

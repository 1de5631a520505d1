import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../components/ErrorBanner';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Spinner } from '../../components/Spinner';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { useChainStock, useOtherOwnedStores } from '../../hooks/useChainCatalog';
import { formatNumber } from '../../utils/formatNumber';

/** A product's stock in the owner's other stores, and the choice to apply an edit there too. */
export function ChainSection({ productId, applyToAllStores, onChange }) {
  const { t } = useTranslation();
  const stores = useOtherOwnedStores();
  const { data: entries, error, refetch } = useChainStock(productId);

  return (
    <Section title={t('products.chain.title')}>
      {entries && (
        <ListCard>
          {stores.map(({ id, name }) => (
            <ListRow
              key={id}
              icon="storefront-outline"
              title={name}
              trailing={<StoreStock entry={entries.find(({ storeId }) => storeId === id)} />}
            />
          ))}
          {entries.length > 0 && (
            <SwitchRow
              title={t('products.chain.applyToAll')}
              subtitle={t('products.chain.applyToAllHint')}
              value={applyToAllStores}
              onChange={onChange}
            />
          )}
        </ListCard>
      )}
      {!entries && (error ? <ErrorBanner error={error} onRetry={refetch} /> : <Spinner />)}
    </Section>
  );
}

function StoreStock({ entry }) {
  const { t } = useTranslation();
  if (entry?.trackStock) return <Text variant="figureLarge">{formatNumber(entry.stock)}</Text>;
  return (
    <Text variant="small" color="textSecondary">
      {t(entry ? 'products.notTracked' : 'products.chain.notSold')}
    </Text>
  );
}

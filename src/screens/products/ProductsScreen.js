import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { EmptyState } from '../../components/EmptyState';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { useIsOwner } from '../../hooks/useActiveStore';
import { useCatalogQuery, useCategories } from '../../hooks/useCatalog';
import { useOtherOwnedStores } from '../../hooks/useChainCatalog';
import { CatalogBrowser } from './CatalogBrowser';
import { CatalogMenu } from './CatalogMenu';
import { CategoryNameSheet } from './CategoryNameSheet';
import { CopyCatalogSheet } from './CopyCatalogSheet';
import { ExportProductsSheet } from './ExportProductsSheet';

export function ProductsScreen({ navigation }) {
  const { t } = useTranslation();
  const isOwner = useIsOwner();
  const catalogQuery = useCatalogQuery();
  const categories = useCategories();
  const [sheetName, setSheetName] = useState(null);
  const [copyDirection, setCopyDirection] = useState(null);
  const canEdit = isOwner && Boolean(catalogQuery.data);
  const closeSheet = () => setSheetName(null);

  const menuAction = {
    icon: 'ellipsis-horizontal',
    label: t('products.moreActions'),
    onPress: () => setSheetName('menu'),
  };
  const footer = (
    <ButtonRow>
      <Button
        variant="secondary"
        title={t('categories.add')}
        onPress={() => setSheetName('category')}
      />
      <Button title={t('products.addProduct')} onPress={() => navigation.navigate('ProductForm')} />
    </ButtonRow>
  );

  // The sheets are outside the Screen, whose body is replaced when the first category is saved.
  return (
    <>
      <Screen
        title={t('products.title')}
        subtitle={
          catalogQuery.data && t('products.productCount', { count: catalogQuery.data.productCount })
        }
        leading="menu"
        actions={canEdit ? [menuAction] : []}
        footer={canEdit && footer}
        scroll={categories.length === 0}
        onRefresh={catalogQuery.refetch}
      >
        <QueryState query={catalogQuery}>
          {() =>
            categories.length > 0 ? (
              <CatalogBrowser categories={categories} />
            ) : (
              <EmptyCatalog onCopy={() => setCopyDirection('from')} />
            )
          }
        </QueryState>
      </Screen>
      <CatalogMenu
        visible={sheetName === 'menu'}
        onExport={() => setSheetName('export')}
        onCopy={setCopyDirection}
        onClose={closeSheet}
      />
      {sheetName === 'category' && <CategoryNameSheet onClose={closeSheet} />}
      {sheetName === 'export' && <ExportProductsSheet onClose={closeSheet} />}
      {copyDirection !== null && (
        <CopyCatalogSheet direction={copyDirection} onClose={() => setCopyDirection(null)} />
      )}
    </>
  );
}

function EmptyCatalog({ onCopy }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const hasOtherStores = useOtherOwnedStores().length > 0;
  const copyAction = {
    icon: 'copy-outline',
    label: t('products.chain.directions.from.title'),
    onPress: onCopy,
  };
  const importAction = {
    icon: 'document-outline',
    label: t('productFiles.importTitle'),
    onPress: () => navigation.navigate('ProductImport'),
  };

  return (
    <EmptyState
      icon="pricetags-outline"
      title={t('products.emptyTitle')}
      message={t(isOwner ? 'products.emptyOwnerMessage' : 'products.emptyCashierMessage')}
      action={isOwner && (hasOtherStores ? copyAction : importAction)}
    />
  );
}

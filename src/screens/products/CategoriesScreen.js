import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '../../components/Button';
import { Column } from '../../components/Column';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { List } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useCatalogActions, useCategories } from '../../hooks/useCatalog';
import { useReorderCategories } from '../../hooks/useCategoryMutations';
import { useToast } from '../../hooks/useToast';
import { CategoryMenu } from './CategoryMenu';
import { CategoryNameSheet } from './CategoryNameSheet';
import { ProductAvatar } from './ProductAvatar';

export function CategoriesScreen() {
  const { t } = useTranslation();
  const { refreshCatalog } = useCatalogActions();
  const { categories, moveCategory } = useCategoryOrder();
  const [menuCategory, setMenuCategory] = useState(null);
  const [isAdding, setIsAdding] = useState(false);

  function renderCategory({ item: category, index }) {
    const { name, productCount } = category;
    return (
      <Row gap="none" style={styles.row}>
        <Column flex>
          <ListRow
            leading={<ProductAvatar product={{ name, categoryId: category.id }} />}
            title={name}
            subtitle={t('products.productCount', { count: productCount })}
            onPress={() => setMenuCategory(category)}
          />
        </Column>
        <IconButton
          icon="arrow-up"
          color="accent"
          label={t('categories.moveUp', { name })}
          disabled={index === 0}
          onPress={() => moveCategory(index, index - 1)}
        />
        <IconButton
          icon="arrow-down"
          color="accent"
          label={t('categories.moveDown', { name })}
          disabled={index === categories.length - 1}
          onPress={() => moveCategory(index, index + 1)}
        />
      </Row>
    );
  }

  const hint = (
    <Text variant="small" color="textSecondary">
      {t('categories.orderHint')}
    </Text>
  );

  return (
    <Screen
      title={t('categories.title')}
      scroll={false}
      footer={<Button icon="add" title={t('categories.add')} onPress={() => setIsAdding(true)} />}
    >
      <List
        data={categories}
        keyExtractor={(category) => category.id}
        renderItem={renderCategory}
        header={categories.length > 0 && hint}
        empty={
          <EmptyState
            icon="list-outline"
            title={t('categories.emptyTitle')}
            message={t('categories.emptyMessage')}
          />
        }
        onRefresh={refreshCatalog}
      />
      {isAdding && <CategoryNameSheet onClose={() => setIsAdding(false)} />}
      {menuCategory && (
        <CategoryMenu category={menuCategory} onClose={() => setMenuCategory(null)} />
      )}
    </Screen>
  );
}

/** Shows a move at once, and returns to the saved order if saving it fails. */
function useCategoryOrder() {
  const toast = useToast();
  const savedCategories = useCategories();
  const {
    mutate,
    isPending,
    variables: pendingIds,
  } = useReorderCategories({ onError: (error) => toast.showError(error) });
  const categories = isPending
    ? [...savedCategories].sort(
        (left, right) => pendingIds.indexOf(left.id) - pendingIds.indexOf(right.id),
      )
    : savedCategories;

  function moveCategory(index, targetIndex) {
    const categoryIds = categories.map((category) => category.id);
    const [categoryId] = categoryIds.splice(index, 1);
    categoryIds.splice(targetIndex, 0, categoryId);
    mutate(categoryIds);
  }

  return { categories, moveCategory };
}

const styles = StyleSheet.create((theme) => ({
  row: { paddingRight: theme.spacing.sm },
}));

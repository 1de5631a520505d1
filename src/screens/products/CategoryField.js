import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Column } from '../../components/Column';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useCategories } from '../../hooks/useCatalog';
import { CategoryNameSheet } from './CategoryNameSheet';
import { NameChoices } from './NameChoices';

export function CategoryField({ control }) {
  const { t } = useTranslation();
  const categories = useCategories();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'categoryId' });
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);
  const label = t('products.fields.categoryName');
  const category = categories.find(({ id }) => id === value);
  const text = category?.name ?? t(categories.length > 0 ? 'categories.choose' : 'categories.add');

  function openSheet() {
    Keyboard.dismiss();
    setSheetName(categories.length > 0 ? 'choose' : 'add');
  }

  function selectCategory(categoryId) {
    onChange(categoryId);
    closeSheet();
  }

  return (
    <Column gap="xs">
      <Text variant="label">{label}</Text>
      <Touchable
        aria-label={`${label}, ${text}`}
        onPress={openSheet}
        style={styles.frame(Boolean(error))}
      >
        <Text numberOfLines={1} color={category ? 'text' : 'textSecondary'} style={styles.text}>
          {text}
        </Text>
        <Icon name="chevron-down" color="textSecondary" />
      </Touchable>
      {error && (
        <Text variant="small" color="error" aria-live="polite">
          {t(`errors.${error.message}`)}
        </Text>
      )}
      <BottomSheet
        visible={sheetName === 'choose'}
        title={label}
        footer={
          <Button
            variant="secondary"
            icon="add"
            title={t('categories.add')}
            onPress={() => setSheetName('add')}
          />
        }
        onClose={closeSheet}
      >
        <NameChoices options={categories} selectedId={value} onSelect={selectCategory} />
      </BottomSheet>
      {sheetName === 'add' && (
        <CategoryNameSheet onSaved={({ id }) => onChange(id)} onClose={closeSheet} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create((theme) => ({
  frame: (hasError) => ({
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.sm,
    minHeight: theme.sizes.input,
    paddingHorizontal: theme.spacing.md,
    borderWidth: theme.sizes.border,
    borderColor: hasError ? theme.colors.destructive : theme.colors.inputBorder,
    borderRadius: theme.radius.input,
  }),
  text: { flex: 1 },
}));

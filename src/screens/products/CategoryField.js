import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { Column } from '../../components/Column';
import { Text } from '../../components/Text';
import { useCategories } from '../../hooks/useCatalog';
import { CategoryNameSheet } from './CategoryNameSheet';

export function CategoryField({ control }) {
  const { t } = useTranslation();
  const categories = useCategories();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'categoryId' });
  const [isAdding, setIsAdding] = useState(false);

  return (
    <Column gap="xs">
      <Text variant="label">{t('products.fields.categoryName')}</Text>
      <ChipRow mode="wrap">
        {categories.map(({ id, name }) => (
          <Chip key={id} label={name} selected={id === value} onPress={() => onChange(id)} />
        ))}
        <Chip icon="add" label={t('categories.newCategory')} onPress={() => setIsAdding(true)} />
      </ChipRow>
      {error && (
        <Text variant="small" color="error" aria-live="polite">
          {t(`errors.${error.message}`)}
        </Text>
      )}
      {isAdding && (
        <CategoryNameSheet onSaved={({ id }) => onChange(id)} onClose={() => setIsAdding(false)} />
      )}
    </Column>
  );
}

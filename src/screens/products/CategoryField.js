import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toChoiceOption } from '../../components/ChoiceList';
import { FormSelectField } from '../../components/FormSelectField';
import { useCategories } from '../../hooks/useCatalog';
import { CategoryNameSheet } from './CategoryNameSheet';

/** Chooses a product's category. `onAdded` receives a category that was created here. */
export function CategoryField({ control, onAdded }) {
  const { t } = useTranslation();
  const categories = useCategories();
  const [isAdding, setIsAdding] = useState(false);

  return (
    <>
      <FormSelectField
        control={control}
        name="categoryId"
        label={t('products.fields.categoryName')}
        placeholder={t(categories.length > 0 ? 'categories.choose' : 'categories.add')}
        options={categories.map(toChoiceOption)}
        addAction={{ label: t('categories.add'), onPress: () => setIsAdding(true) }}
      />
      {isAdding && <CategoryNameSheet onSaved={onAdded} onClose={() => setIsAdding(false)} />}
    </>
  );
}

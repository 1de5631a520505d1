import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { useCategories } from '../../hooks/useCatalog';

/** A filter by the categories that have products. An undefined `selectedId` means all of them. */
export const CategoryChips = memo(function CategoryChips({ selectedId, onSelect }) {
  const { t } = useTranslation();
  const categories = useCategories().filter((category) => category.productCount > 0);

  return (
    <ChipRow>
      <Chip label={t('common.all')} selected={!selectedId} onPress={() => onSelect(undefined)} />
      {categories.map(({ id, name }) => (
        <Chip key={id} label={name} selected={id === selectedId} onPress={() => onSelect(id)} />
      ))}
    </ChipRow>
  );
});

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/BottomSheet';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { CategoryNameSheet } from './CategoryNameSheet';
import { DeleteCategoryDialog } from './DeleteCategoryDialog';

/** Offers to rename or delete `category`, and carries out the choice. */
export function CategoryMenu({ category, onDeleted, onClose }) {
  const { t } = useTranslation();
  const [action, setAction] = useState(null);

  if (action === 'rename') return <CategoryNameSheet category={category} onClose={onClose} />;
  if (action === 'delete') {
    return <DeleteCategoryDialog category={category} onDeleted={onDeleted} onClose={onClose} />;
  }
  return (
    <BottomSheet visible title={category.name} onClose={onClose}>
      <ListCard>
        <ListRow
          icon="create-outline"
          title={t('categories.rename')}
          onPress={() => setAction('rename')}
        />
        <ListRow
          icon="trash-outline"
          color="error"
          title={t('categories.delete')}
          onPress={() => setAction('delete')}
        />
      </ListCard>
    </BottomSheet>
  );
}

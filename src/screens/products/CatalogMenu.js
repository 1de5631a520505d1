import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../components/ActionSheet';
import { useCatalogStatus } from '../../hooks/useCatalog';
import { useOtherOwnedStores } from '../../hooks/useChainCatalog';

export function CatalogMenu({ visible, onExport, onCopy, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasProducts = useCatalogStatus().productCount > 0;
  const hasOtherStores = useOtherOwnedStores().length > 0;
  const copyDirection = hasProducts ? 'to' : 'from';

  const actions = [
    {
      icon: 'list-outline',
      label: t('categories.edit'),
      subtitle: t('categories.editHint'),
      onPress: () => navigation.navigate('Categories'),
    },
    {
      icon: 'download-outline',
      label: t('productFiles.importTitle'),
      subtitle: t('productFiles.importHint'),
      onPress: () => navigation.navigate('ProductImport'),
    },
    hasProducts && {
      icon: 'share-outline',
      label: t('productFiles.exportTitle'),
      subtitle: t('productFiles.exportHint'),
      onPress: onExport,
    },
    hasOtherStores && {
      icon: 'copy-outline',
      label: t(`products.chain.directions.${copyDirection}.title`),
      subtitle: t(`products.chain.directions.${copyDirection}.hint`),
      onPress: () => onCopy(copyDirection),
    },
  ];

  return (
    <ActionSheet
      visible={visible}
      title={t('products.title')}
      actions={actions.filter(Boolean)}
      onClose={onClose}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import { Column } from '../../components/Column';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useActiveStore } from '../../hooks/useActiveStore';
import { useSession } from '../../hooks/useSession';
import { sizes } from '../../styles/tokens';
import { StoreListSheet } from './StoreListSheet';

/** The side menu's card for the active store, which opens the list of the user's stores. */
export function StoreSwitcher({ onDone }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const activeStore = useActiveStore();
  const { stores, selectStore } = useSession();
  const [isOpen, setIsOpen] = useState(false);
  const role = t(`staff.roles.${activeStore.role}`);

  function switchStore(storeId) {
    setIsOpen(false);
    onDone();
    selectStore(storeId);
  }

  function openRoute(routeName) {
    setIsOpen(false);
    navigation.replace(routeName);
  }

  return (
    <>
      <Touchable
        aria-label={t('stores.switchLabel', { name: activeStore.name })}
        onPress={() => setIsOpen(true)}
        style={styles.card}
      >
        <Icon name="storefront-outline" size={sizes.iconLarge} color="textOnFill" />
        <Column gap="none" flex>
          <Text variant="bodyStrong" numberOfLines={2}>
            {activeStore.name}
          </Text>
          <Text variant="caption" color="textOnFill">
            {stores.length > 1
              ? t('stores.roleAndCount', { role, storeCount: stores.length })
              : role}
          </Text>
        </Column>
        <Icon name="chevron-expand" color="textOnFill" />
      </Touchable>
      <StoreListSheet
        visible={isOpen}
        stores={stores}
        activeStoreId={activeStore.id}
        onSelect={switchStore}
        onAdd={() => openRoute('StoreSetup')}
        onJoin={() => openRoute('JoinStore')}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    minHeight: theme.sizes.row,
    paddingVertical: theme.spacing.sm,
    paddingHorizontal: theme.spacing.md,
    borderRadius: theme.radius.card,
    backgroundColor: theme.colors.fill,
  },
}));

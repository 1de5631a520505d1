import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';
import { Badge } from '../components/Badge';
import { Divider } from '../components/Divider';
import { Logo } from '../components/Logo';
import { Row } from '../components/Row';
import { Text } from '../components/Text';
import { useLowStockCount } from '../hooks/useLowStockCount';
import { SignOutDialog } from '../screens/auth/SignOutDialog';
import { StoreSwitcher } from '../screens/stores/StoreSwitcher';
import { DisplayMenuItem } from './DisplayMenuItem';
import { MENU_GROUPS } from './menuEntries';
import { MenuItem } from './MenuItem';

const LOGO_SIZE = 32;
const PANEL_WIDTH = 310;

/** A drawer, as a transparent route on top of the screen that opened it. */
export function SideMenu({ navigation }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [isSignOutVisible, setIsSignOutVisible] = useState(false);
  const [openerRouteName] = useState(() => navigation.getState().routes.at(-2).name);
  const { routeNames } = navigation.getState();

  function closeMenu() {
    // Switching stores has already removed this route.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  function openRoute(routeName) {
    if (routeName === openerRouteName) {
      closeMenu();
      return;
    }
    // Home stays at the bottom of the stack, so Android's back button returns to it.
    const [homeRoute] = navigation.getState().routes;
    const routes = routeName === homeRoute.name ? [homeRoute] : [homeRoute, { name: routeName }];
    navigation.reset({ index: routes.length - 1, routes });
  }

  function renderEntry({ routeName, icon }) {
    return (
      <MenuItem
        key={routeName}
        icon={icon}
        label={t(`menu.${routeName}`)}
        selected={routeName === openerRouteName}
        trailing={routeName === 'Stock' && <LowStockBadge />}
        onPress={() => openRoute(routeName)}
      />
    );
  }

  return (
    <View style={styles.container}>
      <View role="navigation" style={styles.panel(insets.top, insets.bottom)}>
        <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="handled">
          <Row style={styles.brand}>
            <Logo size={LOGO_SIZE} />
            <Text variant="display">{t('common.appName')}</Text>
          </Row>
          <View style={styles.switcher}>
            <StoreSwitcher onDone={closeMenu} />
          </View>
          {MENU_GROUPS.map((entries, groupIndex) => (
            <Fragment key={groupIndex}>
              {groupIndex > 0 && <MenuDivider />}
              {entries.filter((entry) => routeNames.includes(entry.routeName)).map(renderEntry)}
            </Fragment>
          ))}
        </ScrollView>
        <MenuDivider />
        {!routeNames.includes('Settings') && <DisplayMenuItem />}
        <MenuItem
          icon="log-out"
          label={t('menu.signOut')}
          onPress={() => setIsSignOutVisible(true)}
        />
      </View>
      <Pressable
        role="button"
        aria-label={t('menu.close')}
        onPress={closeMenu}
        style={styles.dismissArea}
      />
      <SignOutDialog visible={isSignOutVisible} onClose={() => setIsSignOutVisible(false)} />
    </View>
  );
}

function MenuDivider() {
  return (
    <View style={styles.divider}>
      <Divider />
    </View>
  );
}

function LowStockBadge() {
  const { t } = useTranslation();
  const count = useLowStockCount();
  return count > 0 && <Badge tone="warning" label={t('menu.lowStock', { count })} />;
}

const styles = StyleSheet.create((theme) => ({
  container: { flex: 1, flexDirection: 'row' },
  panel: (topInset, bottomInset) => ({
    width: PANEL_WIDTH,
    maxWidth: '85%',
    paddingTop: topInset,
    paddingBottom: bottomInset + theme.spacing.sm,
    paddingHorizontal: theme.spacing.md,
    backgroundColor: theme.colors.surface,
  }),
  dismissArea: { flex: 1 },
  brand: { paddingVertical: theme.spacing.lg, paddingHorizontal: theme.spacing.md },
  switcher: { paddingBottom: theme.spacing.sm },
  divider: { paddingVertical: theme.spacing.sm, paddingHorizontal: theme.spacing.md },
}));

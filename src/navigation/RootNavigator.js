import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useUnistyles } from 'react-native-unistyles';
import { useServices } from '../context/ServicesContext';
import { useSession } from '../hooks/useSession';
import { useStoreRemovalNotice } from '../hooks/useStoreRemovalNotice';
import { listAccessibleRoutes } from './routeAccess';
import { routes } from './routes';
import { getScreenOptions } from './screenOptions';
import { SideMenu } from './SideMenu';

const Stack = createStackNavigator();

function buildLinkingOptions(scheme, accessibleRoutes) {
  const linkedRoutes = accessibleRoutes.filter((route) => route.path);
  const screens = Object.fromEntries(linkedRoutes.map((route) => [route.name, route.path]));
  return {
    prefixes: [`${scheme}://`],
    config: { initialRouteName: accessibleRoutes[0].name, screens },
  };
}

export function RootNavigator({ onReady }) {
  const { config } = useServices();
  const { isSignedIn, activeStore: store } = useSession();
  const navigationTheme = useNavigationTheme();
  const isMotionReduced = useReducedMotion();
  const accessibleRoutes = listAccessibleRoutes(routes, { isSignedIn, store });
  useStoreRemovalNotice();

  return (
    <NavigationContainer
      theme={navigationTheme}
      linking={buildLinkingOptions(config.scheme, accessibleRoutes)}
      documentTitle={{ enabled: false }}
      onReady={onReady}
    >
      <StatusBar style={navigationTheme.dark ? 'light' : 'dark'} />
      <Stack.Navigator screenOptions={({ route }) => getScreenOptions(route.name, isMotionReduced)}>
        {accessibleRoutes.map(({ name, component, access }) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            // A changed key closes the screen, so none outlives the store that it was opened for.
            navigationKey={['member', 'owner'].includes(access) ? store.id : undefined}
          />
        ))}
        {store && <Stack.Screen name="SideMenu" component={SideMenu} navigationKey={store.id} />}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function useNavigationTheme() {
  const { isDark, colors } = useUnistyles().theme;

  return useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.screen } };
  }, [isDark, colors.screen]);
}

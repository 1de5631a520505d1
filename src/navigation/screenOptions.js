import { Easing } from 'react-native';
import { FILL_STYLE, TRANSITION_DURATION_MS } from '../styles/tokens';
import { MENU_GROUPS } from './menuEntries';

const BACKDROP_OPACITY = 0.55;

const TIMING = {
  animation: 'timing',
  config: { duration: TRANSITION_DURATION_MS, easing: Easing.out(Easing.cubic) },
};

const DEFAULT_OPTIONS = {
  headerShown: false,
  // Without a bounded height, FlashList renders every row.
  cardStyle: FILL_STYLE,
  // A detached screen has no size, which has the same effect.
  detachPreviousScreen: false,
  transitionSpec: { open: TIMING, close: TIMING },
};

function interpolateSideMenuStyle({ current, layouts }) {
  const interpolateProgress = (outputRange) =>
    current.progress.interpolate({ inputRange: [0, 1], outputRange, extrapolate: 'clamp' });

  return {
    cardStyle: { transform: [{ translateX: interpolateProgress([-layouts.screen.width, 0]) }] },
    overlayStyle: { opacity: interpolateProgress([0, BACKDROP_OPACITY]) },
  };
}

const SIDE_MENU_OPTIONS = {
  presentation: 'transparentModal',
  cardOverlayEnabled: true,
  cardStyleInterpolator: interpolateSideMenuStyle,
  gestureEnabled: true,
  gestureDirection: 'horizontal-inverted',
  // A swipe that starts anywhere closes the menu.
  gestureResponseDistance: 1000,
};

// These screens show the menu button, not a back arrow, so an edge swipe must not leave them.
const MENU_DESTINATION_OPTIONS = { gestureEnabled: false };

const OPTIONS_BY_ROUTE_NAME = {
  SideMenu: SIDE_MENU_OPTIONS,
  ...Object.fromEntries(
    MENU_GROUPS.flat().map(({ routeName }) => [routeName, MENU_DESTINATION_OPTIONS]),
  ),
};

export function getScreenOptions(routeName, isMotionReduced) {
  return {
    ...DEFAULT_OPTIONS,
    ...OPTIONS_BY_ROUTE_NAME[routeName],
    ...(isMotionReduced && { animation: 'none' }),
  };
}

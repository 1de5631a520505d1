/** Lists the values of `route.access` that the user may open. `store` is the active store or null. */
function listAccessLevels({ isSignedIn, store }) {
  if (!isSignedIn) {
    return ['signedOut'];
  }
  if (!store) {
    return ['signedIn'];
  }
  return store.role === 'owner' ? ['signedIn', 'member', 'owner'] : ['signedIn', 'member'];
}

/** Returns the name of the route at the bottom of the stack. */
function getRootRouteName({ isSignedIn, store }) {
  if (!isSignedIn) {
    return 'SignIn';
  }
  return store ? 'Home' : 'StoreSetup';
}

/**
 * Lists the routes that the user may open, root route first. No other route is registered with the
 * navigator, so neither a deep link nor a stale stack can reach it.
 */
export function listAccessibleRoutes(routes, account) {
  const accessLevels = listAccessLevels(account);
  const rootRoute = routes.find((route) => route.name === getRootRouteName(account));
  return [
    rootRoute,
    ...routes.filter((route) => route !== rootRoute && accessLevels.includes(route.access)),
  ];
}

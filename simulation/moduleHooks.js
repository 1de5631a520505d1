const APP_DIRECTORY_URLS = ['../src/', '../dev/'].map(
  (path) => new URL(path, import.meta.url).href,
);

function isAppModule(url) {
  return APP_DIRECTORY_URLS.some((directoryUrl) => url?.startsWith(directoryUrl));
}

/** Lets Node load the app's code as Metro does: as ES modules, with `.js` optional in imports. */
async function resolveModule(specifier, context, nextResolve) {
  const lacksExtension =
    isAppModule(context.parentURL) && specifier.startsWith('.') && !specifier.endsWith('.js');
  const resolved = await nextResolve(lacksExtension ? `${specifier}.js` : specifier, context);
  return isAppModule(resolved.url) ? { ...resolved, format: 'module' } : resolved;
}

export { resolveModule as resolve };

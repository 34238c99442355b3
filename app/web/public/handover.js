// The part of the service worker that takes over from the one before it.

// Chromium puts a handover off, for up to five minutes, when a request wakes the old worker. So syncs go around it.
self.addEventListener('install', event => event.addRoutes?.({condition: {urlPattern: '/sync'}, source: 'network'}));

// A page of release 1.0.0 never asks for a new version, so the worker reloads it.
// The browser asks first if that page has an unsaved form.
let replacesFirstRelease = false;

self.addEventListener('install', event =>
  event.waitUntil(
    // No later release has this file.
    caches.match('/registerSW.js', {ignoreSearch: true}).then(found => {
      replacesFirstRelease = Boolean(found);
      return found && self.skipWaiting();
    }),
  ),
);

self.addEventListener('activate', event => {
  if (replacesFirstRelease) {
    // A page loads only after activation, so waiting for it here would never end.
    const reloadAll = pages => pages.forEach(page => page.navigate('/').catch(() => undefined));
    event.waitUntil(
      self.clients
        .claim()
        .then(() => self.clients.matchAll())
        .then(reloadAll),
    );
  }
});

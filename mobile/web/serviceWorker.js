// The build fills in APP_FILES. The server adds PARK_FILES, for the park that it runs.
import { createHandlerBoundToURL, precacheAndRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

precacheAndRoute([...self.APP_FILES, ...self.PARK_FILES]);
registerRoute(
  new NavigationRoute(createHandlerBoundToURL('/index.html'), { denylist: [/^\/(api|park)\//] }),
);

self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));

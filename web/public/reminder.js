/* global self */
// Part of the service worker: a reminder that it showed opens its article.
self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(self.clients.openWindow(event.notification.data));
});

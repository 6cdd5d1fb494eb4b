// Serves the preview's stored files by URL, as a phone serves them by file URI.
self.addEventListener("install", () => self.skipWaiting());
self.addEventListener("message", (event) => event.waitUntil(self.clients.claim()));

self.addEventListener("fetch", (event) => {
  if (!new URL(event.request.url).pathname.startsWith("/preview-files/")) return;
  event.respondWith(
    self.caches.match(event.request.url).then((response) => response ?? new Response(null, { status: 404 })),
  );
});

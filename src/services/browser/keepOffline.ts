/**
 * Caches the whole app for use without a network, and asks the browser never to evict the user's
 * data. A browser may refuse either, as in a private window; the app then runs as a plain page.
 */
export function keepOffline(): void {
  void Promise.allSettled([
    navigator.serviceWorker?.register('/service-worker.js'),
    navigator.storage?.persist(),
  ]);
}

/** Registers the offline cache of the web build. Does nothing without service worker support. */
export const registerServiceWorker = () => navigator.serviceWorker?.register('/sw.js');

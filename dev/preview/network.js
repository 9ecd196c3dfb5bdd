export const network = {
  subscribe(listener) {
    const controller = new AbortController();
    const notifyListener = () => listener(navigator.onLine);
    window.addEventListener('online', notifyListener, controller);
    window.addEventListener('offline', notifyListener, controller);
    notifyListener();
    return () => controller.abort();
  },
};

/**
 * Holds the latest link from outside the app until a navigator subscribes, and delivers it once.
 * A shortcut used on a cold start or while signed out therefore opens after sign-in.
 */
export function createLinkQueue() {
  let pendingLink = null;
  let currentListener = null;

  function deliverLink() {
    if (pendingLink === null || currentListener === null) return;
    const link = pendingLink;
    pendingLink = null;
    currentListener(link);
  }

  return {
    pushLink(link) {
      pendingLink = link;
      deliverLink();
    },
    subscribeToLinks(listener) {
      currentListener = listener;
      deliverLink();
      return () => {
        currentListener = null;
      };
    },
  };
}

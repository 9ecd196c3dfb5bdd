import { AppState } from 'react-native';

export const appLifecycle = {
  /** Calls `listener(isActive)` when the app moves to the front or away from it. */
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
};

import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

// Expo's development tools hold the default tag.
const LOCK_TAG = 'rostrum';

export const keepAwake = {
  acquireLock: () => activateKeepAwakeAsync(LOCK_TAG),
  releaseLock: () => deactivateKeepAwake(LOCK_TAG),
};

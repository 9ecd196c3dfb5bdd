import { accessibility as deviceAccessibility } from '../../src/services/device/accessibility.js';

export const accessibility = {
  ...deviceAccessibility,
  // A browser cannot detect a screen reader, and react-native-web always reports one.
  screenReader: { subscribe: () => () => undefined },
};

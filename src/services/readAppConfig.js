/** Reads the build's settings. Expo inlines each `process.env.EXPO_PUBLIC_*` expression. */
export function readAppConfig() {
  const settings = {
    FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    BASE_URL: process.env.EXPO_PUBLIC_BASE_URL,
    MODEL_PROVIDER_NAME: process.env.EXPO_PUBLIC_MODEL_PROVIDER_NAME,
    BUGSNAG_API_KEY: process.env.EXPO_PUBLIC_BUGSNAG_API_KEY,
  };
  const missingName = Object.keys(settings).find((name) => !settings[name]);
  if (missingName) {
    throw new Error(`Setting EXPO_PUBLIC_${missingName} is required; see docs/configuration.md`);
  }
  return {
    firebase: { apiKey: settings.FIREBASE_API_KEY, projectId: settings.FIREBASE_PROJECT_ID },
    publicBaseUrl: settings.BASE_URL.replace(/\/+$/, ''),
    modelProviderName: settings.MODEL_PROVIDER_NAME,
    bugsnagApiKey: settings.BUGSNAG_API_KEY,
  };
}

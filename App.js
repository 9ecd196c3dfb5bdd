import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import ErrorBoundary from './src/components/common/ErrorBoundary.js';
import { ServicesContext } from './src/contexts/ServicesContext.js';
import SnackbarProvider from './src/design/SnackbarProvider.js';
import { APP_FONTS } from './src/design/fonts.js';
import SessionRoot from './src/navigation/SessionRoot.js';

/** The whole app. `services` holds every adapter, so an entry point decides what is real. */
export default function App({ services }) {
  const [areFontsLoaded, fontError] = useFonts(APP_FONTS);
  // After a font error the app continues in the system font.
  if (!areFontsLoaded && !fontError) return null;
  return (
    <SafeAreaProvider>
      <ErrorBoundary onError={services.crashReporter.reportError}>
        <ServicesContext value={services}>
          <GestureHandlerRootView>
            <SnackbarProvider>
              <StatusBar style="auto" />
              <SessionRoot />
            </SnackbarProvider>
          </GestureHandlerRootView>
        </ServicesContext>
      </ErrorBoundary>
    </SafeAreaProvider>
  );
}

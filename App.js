import { Baloo2_800ExtraBold } from "@expo-google-fonts/baloo-2/800ExtraBold";
import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { configureConnection } from "./src/api/connection";
import { pushTokenApi } from "./src/api/pushTokens";
import { queryClient } from "./src/api/queryClient";
import { persistOptions } from "./src/api/queryPersistence";
import ErrorBoundary from "./src/components/ui/ErrorBoundary";
import ToastHost from "./src/components/ui/ToastHost";
import { ServicesContext } from "./src/context/ServicesContext";
import { ThemeProvider } from "./src/context/ThemeContext";
import AppNavigator from "./src/navigation/AppNavigator";
import { createPushService } from "./src/services/pushService";
import { addSignOutListener, useStoresHydrated } from "./src/store/persistence";
import { DISPLAY_FONT } from "./src/theme/sizes";

/** Returns the root component for the `serverUrl`, `media` and `notifier` of an entry point. */
export function createApp({ serverUrl, media, notifier }) {
  const services = { media, push: createPushService(notifier, pushTokenApi) };
  configureConnection(serverUrl);
  addSignOutListener(services.push.clearNotifications);
  SplashScreen.preventAutoHideAsync();

  return function App() {
    const [isFontLoaded, fontError] = useFonts({ [DISPLAY_FONT]: Baloo2_800ExtraBold });
    const isReady = useStoresHydrated() && Boolean(isFontLoaded || fontError);

    useEffect(() => {
      if (isReady) SplashScreen.hide();
    }, [isReady]);

    if (!isReady) return null;
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <ServicesContext value={services}>
            <ThemeProvider>
              <ErrorBoundary>
                <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
                  <AppNavigator />
                </PersistQueryClientProvider>
              </ErrorBoundary>
              <ToastHost />
            </ThemeProvider>
          </ServicesContext>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}

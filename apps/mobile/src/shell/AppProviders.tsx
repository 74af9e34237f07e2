import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, useState, type PropsWithChildren } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { Provider } from "react-redux";
import { DateFormatterProvider } from "@/formatting/DateFormatterProvider";
import { setUpI18n } from "@/i18n/setUpI18n";
import { ServicesContext } from "@/services/ServicesContext";
import type { Services } from "@/services/types";
import { createStore } from "@/store/createStore";
import { restoreState } from "@/store/restoreState";
import { fontAssets } from "@/theme/fonts";

setUpI18n();
void SplashScreen.preventAutoHideAsync();

/** Holds the splash screen until the stored state is loaded, so that a deep link finds its session. */
export function AppProviders({ services, children }: PropsWithChildren<{ services: Services }>) {
  const [store] = useState(() => createStore(services.tokenStorage));
  const [isRestored, setIsRestored] = useState(false);
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isReady = isRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void store.dispatch(restoreState(services.defaultServerUrl)).finally(() => setIsRestored(true));
  }, [services.defaultServerUrl, store]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <GestureHandlerRootView>
          <KeyboardProvider>
            <DateFormatterProvider>{children}</DateFormatterProvider>
          </KeyboardProvider>
        </GestureHandlerRootView>
      </Provider>
    </ServicesContext>
  );
}

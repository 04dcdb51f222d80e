import { ThemeProvider } from "@react-navigation/native";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { I18nextProvider } from "react-i18next";
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from "react-native-safe-area-context";

import { GestureRoot, KeyboardProvider, ToastHost } from "#components";
import {
  ServicesContext,
  useAppTheme,
  useArePreferencesLoaded,
  UserDataProvider,
  useRefetchTriggers,
  useSession,
} from "#hooks";
import { i18n } from "#locales";
import { fontAssets } from "#styles";

SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen until the fonts, preferences and session have loaded. */
function SessionProvider({ children }) {
  const { isRestored, userId } = useSession();
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const arePreferencesLoaded = useArePreferencesLoaded();
  const isReady =
    isRestored &&
    arePreferencesLoaded &&
    (areFontsLoaded || Boolean(fontError));
  useRefetchTriggers();

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <UserDataProvider key={userId} userId={userId}>
      {children}
    </UserDataProvider>
  );
}

/** Everything that a screen needs around it, apart from a navigator. */
export function AppProviders({ services, children }) {
  const theme = useAppTheme();

  return (
    <GestureRoot>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <ThemeProvider value={theme}>
              <StatusBar style={theme.dark ? "light" : "dark"} />
              <ServicesContext value={services}>
                <SessionProvider>{children}</SessionProvider>
              </ServicesContext>
              <ToastHost />
            </ThemeProvider>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}

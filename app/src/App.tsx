import { hide, preventAutoHideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { ErrorBoundary, type FallbackProps } from "react-error-boundary";
import { I18nextProvider, useTranslation } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { EmptyState } from "./components/ui/EmptyState";
import { Screen } from "./components/ui/Screen";
import { i18n } from "./i18n/i18n";
import { SessionNavigator } from "./navigation/SessionNavigator";
import type { AppServices } from "./services/types";
import { ServicesContext } from "./services/useServices";
import { INITIAL_OVERLAY_STATE, useOverlayStore } from "./stores/overlayStore";
import { usePreferencesStore } from "./stores/preferencesStore";
import { useSessionStore } from "./stores/sessionStore";
import { useAppFonts } from "./theme/useAppFonts";
import { useTheme } from "./theme/useTheme";

void preventAutoHideAsync();

function resetOverlays(): void {
  useOverlayStore.setState(INITIAL_OVERLAY_STATE);
}

/** Keeps the app from reopening a launch link whose screen has just thrown. */
function prepareRestart(): void {
  resetOverlays();
  useSessionStore.setState({ isLaunchLinkUsed: true });
}

function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        tone="danger"
        icon="alert-circle-outline"
        title={t("states.crashTitle")}
        message={t("states.crashMessage")}
        action={{ label: t("states.crashAction"), onPress: resetErrorBoundary }}
      />
    </Screen>
  );
}

export function App({ services }: { services: AppServices }) {
  const { colors, scheme } = useTheme();
  const areFontsReady = useAppFonts();
  const theme = usePreferencesStore((preferences) => preferences.theme);

  useEffect(() => resetOverlays, []);
  useEffect(() => services.setNativeTheme(theme), [services, theme]);
  useEffect(() => {
    if (areFontsReady) hide();
  }, [areFontsReady]);

  if (!areFontsReady) return null;
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <ServicesContext value={services}>
              <StatusBar style={scheme === "dark" ? "light" : "dark"} />
              <ErrorBoundary FallbackComponent={CrashScreen} onReset={prepareRestart}>
                <SessionNavigator />
              </ErrorBoundary>
            </ServicesContext>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

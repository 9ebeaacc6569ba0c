import { focusManager, QueryClientProvider } from "@tanstack/react-query";
import { DarkTheme, Stack, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactNode } from "react";
import { AppState, Platform, View } from "react-native";
import { watchConnectivity } from "@/core/api/connectivity";
import { queryClient } from "@/core/api/query-client";
import { restoreSession } from "@/core/auth/session.store";
import { openWhenReady } from "@/core/notifications/pending-route.store";
import { SessionGate } from "../auth/components/SessionGate";
import { useEntryStage } from "../auth/hooks/useEntryStage";
import { ToastHost } from "../components/feedback/ToastHost";
import { useDeviceServices } from "../hooks/useDeviceServices";
import { useLanguage } from "../hooks/useTexts";
import { palette } from "../theme/theme";
import { SignedInEffects } from "./SignedInEffects";

const navigationTheme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: palette.page },
};

function useDeviceEvents(): void {
  const { push } = useDeviceServices();
  const language = useLanguage();

  useEffect(() => void restoreSession(), []);
  useEffect(() => watchConnectivity(), []);
  useEffect(() => push.onNotification(openWhenReady), [push]);
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) =>
      focusManager.setFocused(state === "active"),
    );
    return () => subscription.remove();
  }, []);
  useEffect(() => {
    if (Platform.OS === "web") document.documentElement.lang = language;
  }, [language]);
}

function Navigator(): ReactNode {
  const stage = useEntryStage();
  return (
    <>
      <Stack
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, children }) => (
          <SessionGate routeName={route.name}>{children}</SessionGate>
        )}
      />
      {stage === "inside" && <SignedInEffects />}
    </>
  );
}

export function AppShell(): ReactNode {
  const { Overlay } = useDeviceServices();
  useDeviceEvents();
  return (
    <QueryClientProvider client={queryClient}>
      <ThemeProvider value={navigationTheme}>
        <StatusBar style="light" />
        <View className="flex-1 items-center bg-ink">
          <View className="w-full max-w-phone flex-1 overflow-hidden bg-page">
            <Navigator />
            <ToastHost />
            {Overlay && <Overlay />}
          </View>
        </View>
      </ThemeProvider>
    </QueryClientProvider>
  );
}

import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import { useEffect, useReducer } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from "react-native-safe-area-context";
import { ErrorBoundary } from "@/components/ErrorBoundary";
import { FONT_ASSETS } from "@/constants/typography";
import { AppearanceProvider } from "@/context/AppearanceProvider";
import { AppProvider } from "@/context/AppProvider";
import type { Services } from "@/context/services";
import { useIsLoaded } from "@/hooks/app/use-lifecycle";
import { useSystem } from "@/hooks/app/use-system";
import { useTheme } from "@/hooks/app/use-theme";
import { useGateStatus } from "@/hooks/pin/use-pin";
import { AppNavigator } from "@/screens/AppNavigator";
import { CrashScreen } from "@/screens/CrashScreen";
import { PinGateScreen } from "@/screens/PinGateScreen";

function AppContent() {
  const system = useSystem();
  const { colorScheme } = useTheme();
  const gateStatus = useGateStatus();
  const [areFontsLoaded, fontError] = useFonts({
    ...FONT_ASSETS,
    ...Ionicons.font,
  });
  // After a font error the system font is used, which is better than an endless splash screen.
  const isReady = useIsLoaded() && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) system.hideSplashScreen();
  }, [isReady, system]);

  if (!isReady) return null;
  return (
    <>
      <StatusBar style={colorScheme === "dark" ? "light" : "dark"} />
      {/* The navigator is unmounted while locked, so no dialog or screen reader gets behind the gate. */}
      <ErrorBoundary fallback={<CrashScreen />}>
        {gateStatus === "open" ?
          <AppNavigator />
        : <PinGateScreen />}
      </ErrorBoundary>
    </>
  );
}

export function App({ services }: { services: Services }) {
  const [launchCount, restartApp] = useReducer((count: number) => count + 1, 0);
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AppProvider
          key={launchCount}
          services={services}
          restartApp={restartApp}
        >
          <AppearanceProvider>
            <AppContent />
          </AppearanceProvider>
        </AppProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });

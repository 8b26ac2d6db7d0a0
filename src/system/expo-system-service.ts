import Constants from "expo-constants";
import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from "expo-haptics";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { openSettings, sendIntent } from "expo-linking";
import { getLocales } from "expo-localization";
import { hideAsync } from "expo-splash-screen";
import { setBackgroundColorAsync } from "expo-system-ui";
import { AccessibilityInfo, Appearance, AppState } from "react-native";
import type { HapticType, SystemService } from "./system-service";

const KEEP_AWAKE_TAG = "bulk-run";

const HAPTIC_PLAYERS: Record<HapticType, () => Promise<void>> = {
  tap: () => impactAsync(ImpactFeedbackStyle.Light),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

/** These effects reject on phones that lack them, which the app cannot remedy. */
function ignoreRejection(effect: Promise<unknown>): void {
  effect.catch(() => undefined);
}

export const expoSystemService: SystemService = {
  appVersion: Constants.expoConfig?.version ?? "",
  getLanguageCodes: () => getLocales().map((locale) => locale.languageCode),
  addAppStateListener: (listener) => {
    const subscription = AppState.addEventListener("change", listener);
    return () => subscription.remove();
  },
  setColorScheme: (theme) =>
    Appearance.setColorScheme(theme === "system" ? "unspecified" : theme),
  setRootBackgroundColor: (color) =>
    ignoreRejection(setBackgroundColorAsync(color)),
  hideSplashScreen: () => ignoreRejection(hideAsync()),
  openAppSettings: () => ignoreRejection(openSettings()),
  openLocationSettings: () =>
    ignoreRejection(sendIntent("android.settings.LOCATION_SOURCE_SETTINGS")),
  playHaptic: (type) => ignoreRejection(HAPTIC_PLAYERS[type]()),
  announceText: (text) =>
    AccessibilityInfo.announceForAccessibilityWithOptions(text, {
      queue: true,
    }),
  keepDisplayAwake: () => {
    ignoreRejection(activateKeepAwakeAsync(KEEP_AWAKE_TAG));
    return () => ignoreRejection(deactivateKeepAwake(KEEP_AWAKE_TAG));
  },
};

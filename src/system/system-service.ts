import type { AppStateStatus } from "react-native";
import type { ThemePreference } from "@/domain/settings";

export type HapticType = "tap" | "success" | "error";

/** Effects on the phone. None of them throws or needs to be awaited. */
export type SystemService = {
  appVersion: string;
  getLanguageCodes: () => (string | null)[];
  addAppStateListener: (
    listener: (state: AppStateStatus) => void
  ) => () => void;
  /** Themes the native parts: the keyboard and headers. */
  setColorScheme: (theme: ThemePreference) => void;
  setRootBackgroundColor: (color: string) => void;
  hideSplashScreen: () => void;
  openAppSettings: () => void;
  openLocationSettings: () => void;
  playHaptic: (type: HapticType) => void;
  announceText: (text: string) => void;
  /** Returns a function that lets the display sleep again. */
  keepDisplayAwake: () => () => void;
};

import { expoSystemService } from "@/system/expo-system-service";
import type { SystemService } from "@/system/system-service";

const doNothing = () => undefined;

/** Replaces the effects that throw or log errors in a browser. */
export const previewSystemService: SystemService = {
  ...expoSystemService,
  setColorScheme: doNothing,
  openAppSettings: doNothing,
  openLocationSettings: doNothing,
  playHaptic: doNothing,
  announceText: doNothing,
  keepDisplayAwake: () => doNothing,
};

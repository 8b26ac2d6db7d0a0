import { NavigationContext } from "@react-navigation/native";
import { use, useEffect } from "react";
import { useAppContext } from "@/context/AppProvider";

export function useSystem() {
  return useAppContext().services.system;
}

/** Has the screen reader speak `text` whenever it changes, unless another screen covers the caller. */
export function useAnnouncement(text: string | null | undefined): void {
  const system = useSystem();
  // Undefined on the PIN gate, which is outside the navigator.
  const navigation = use(NavigationContext);
  useEffect(() => {
    if (text && (navigation?.isFocused() ?? true)) system.announceText(text);
  }, [navigation, system, text]);
}

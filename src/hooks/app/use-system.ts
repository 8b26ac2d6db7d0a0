import { useEffect } from "react";
import { useAppContext } from "@/context/AppProvider";

export function useSystem() {
  return useAppContext().services.system;
}

/** Has the screen reader speak `text` whenever it changes. */
export function useAnnouncement(text: string | null | undefined): void {
  const system = useSystem();
  useEffect(() => {
    if (text) system.announceText(text);
  }, [system, text]);
}

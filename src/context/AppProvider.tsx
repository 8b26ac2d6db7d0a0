import {
  createContext,
  use,
  useEffect,
  useMemo,
  useState,
  type ReactNode,
} from "react";
import { createStores, type Stores } from "./create-stores";
import type { Services } from "./services";
import { startApp } from "./start-app";

type AppContextValue = Stores & {
  services: Services;
  /** Discards all state in memory and loads it again. */
  restartApp: () => void;
};

const AppContext = createContext<AppContextValue | null>(null);

type Props = Pick<AppContextValue, "services" | "restartApp"> & {
  children: ReactNode;
};

export function AppProvider({ services, restartApp, children }: Props) {
  const [stores] = useState(() => createStores(services));
  useEffect(() => startApp(services, stores), [services, stores]);
  const value = useMemo(
    () => ({ ...stores, services, restartApp }),
    [stores, services, restartApp]
  );
  return <AppContext value={value}>{children}</AppContext>;
}

export function useAppContext(): AppContextValue {
  const value = use(AppContext);
  if (!value) throw new Error("useAppContext requires an AppProvider ancestor");
  return value;
}

import AsyncStorage from "@react-native-async-storage/async-storage";
import { Platform } from "react-native";
import type { Services } from "@/context/services";
import { expoCryptoService } from "@/system/expo-crypto-service";
import { expoSystemService } from "@/system/expo-system-service";
import { createFakeBluetoothAccess } from "./fakes/fake-bluetooth-access";
import { createFakeDiffuserLink } from "./fakes/fake-diffuser-link";
import { createPrefixedStore } from "./fakes/prefixed-store";
import { previewSystemService } from "./fakes/preview-system-service";
import { loadScenario } from "./scenarios/load-scenario";
import {
  SCENARIO_NAMES,
  SCENARIOS,
  type ScenarioName,
} from "./scenarios/scenarios";
import {
  createSimulation,
  type SimulationState,
} from "./simulation/simulation";

const SIMULATION_KEY = "dev-simulation/state";
const isBrowser = Platform.OS === "web";

export const simulation = createSimulation();

// The prefixes keep real data on the same phone, and the simulated diffusers, out of the app's reach.
export const services: Services = {
  diffuserLink: createFakeDiffuserLink(simulation),
  bluetoothAccess: createFakeBluetoothAccess(simulation),
  keyValueStore: createPrefixedStore(AsyncStorage, "dev-app/"),
  secureStore: createPrefixedStore(AsyncStorage, "dev-secure/"),
  crypto: expoCryptoService,
  system: isBrowser ? previewSystemService : expoSystemService,
};

export const isPanelHidden =
  isBrowser && new URLSearchParams(location.search).get("panel") === "hidden";

export function switchScenario(name: ScenarioName): Promise<void> {
  return loadScenario(SCENARIOS[name], simulation, services);
}

/** Removes the parameter from the address, so that a reload keeps what was changed. */
function consumeScenarioParameter(): ScenarioName | undefined {
  if (!isBrowser) return undefined;
  const url = new URL(location.href);
  const name = SCENARIO_NAMES.find(
    (candidate) => candidate === url.searchParams.get("scenario")
  );
  url.searchParams.delete("scenario");
  history.replaceState(null, "", url);
  return name;
}

export async function restoreEnvironment(): Promise<void> {
  const requestedScenario = consumeScenarioParameter();
  const storedState = await AsyncStorage.getItem(SIMULATION_KEY);
  simulation.store.subscribe(
    (state) => void AsyncStorage.setItem(SIMULATION_KEY, JSON.stringify(state))
  );

  if (requestedScenario || !storedState)
    await switchScenario(requestedScenario ?? "empty");
  else simulation.store.setState(JSON.parse(storedState) as SimulationState);

  // Playwright injects faults through this handle.
  Object.assign(globalThis, { brumaDev: { simulation, services } });
}

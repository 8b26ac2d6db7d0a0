import { createHash, randomUUID } from "node:crypto";
import { createFakeBluetoothAccess } from "../../dev/fakes/fake-bluetooth-access";
import { createFakeDiffuserLink } from "../../dev/fakes/fake-diffuser-link";
import { loadScenario } from "../../dev/scenarios/load-scenario";
import { listStoredSlots } from "../../dev/simulation/diffuser-memory";
import { createSimulation } from "../../dev/simulation/simulation";
import { createMemoryStore } from "./memory-store";

// expo-crypto's Jest mock returns "" for every digest, so any PIN would match.
const nodeCrypto = {
  digestText: async (text) => createHash("sha256").update(text).digest("hex"),
  createRandomToken: async () => randomUUID(),
};

function createFakeSystem(languageCode) {
  const appStateListeners = new Set();
  const system = {
    appVersion: "1.2.3",
    appStateListeners,
    isDisplayKeptAwake: false,
    getLanguageCodes: () => [languageCode],
    addAppStateListener: (listener) => {
      appStateListeners.add(listener);
      return () => appStateListeners.delete(listener);
    },
    emitAppState: (state) =>
      appStateListeners.forEach((listener) => listener(state)),
    keepDisplayAwake: () => {
      system.isDisplayKeptAwake = true;
      return () => void (system.isDisplayKeptAwake = false);
    },
    setColorScheme: jest.fn(),
    setRootBackgroundColor: jest.fn(),
    hideSplashScreen: jest.fn(),
    openAppSettings: jest.fn(),
    openLocationSettings: jest.fn(),
    playHaptic: jest.fn(),
    announceText: jest.fn(),
  };
  return system;
}

/** A killed process writes nothing more, so its later writes never complete. */
function createKillableStore(store, isKilled) {
  const guardWrite =
    (write) =>
    (...parameters) =>
      isKilled() ? new Promise(() => {}) : write(...parameters);
  return {
    ...store,
    setItem: guardWrite(store.setItem),
    removeItem: guardWrite(store.removeItem),
    multiRemove: guardWrite(store.multiRemove),
  };
}

/** Everything that outlives an app restart: the diffusers, the storage and the phone. */
export async function createEnvironment(
  scenario,
  { languageCode = "en", ...simulationState } = {}
) {
  const simulation = createSimulation();
  const keyValueStore = createMemoryStore();
  const secureStore = createMemoryStore();
  const system = createFakeSystem(languageCode);
  await loadScenario(scenario, simulation, {
    keyValueStore,
    secureStore,
    crypto: nodeCrypto,
  });
  simulation.store.setState(simulationState);

  const { diffusers } = simulation.store.getState();
  const findRecordKey = (index) =>
    [...keyValueStore.items.keys()].findLast((key) =>
      key.startsWith(`diffuser/${diffusers[index].config.id}/`)
    );

  // Every `index` is a diffuser's position in the scenario.
  return {
    simulation,
    keyValueStore,
    secureStore,
    system,
    diffusers,
    ids: diffusers.map(({ config }) => config.id),
    findRecordKey,
    readStoredRecord: (index = 0) =>
      JSON.parse(keyValueStore.items.get(findRecordKey(index)) ?? "null"),
    listDiffuserSlots: (index = 0) => listStoredSlots(diffusers[index].memory),
    listDiffuserTimes: (index = 0) =>
      listStoredSlots(diffusers[index].memory).map(
        ({ start, end }) => `${start}-${end}`
      ),
    listCommands: (opcode, index = 0) =>
      diffusers[index].memory.log.filter((command) =>
        command.startsWith(opcode)
      ),
    isDiffuserOn: (index = 0) => (diffusers[index].memory.powerFlags & 1) === 1,
    setFault: (fault, index = 0) =>
      simulation.setFault(diffusers[index].config.id, fault),

    /** The services of one app process. */
    createProcess: () => {
      let isKilled = false;
      const diffuserLink = createFakeDiffuserLink(simulation);
      return {
        transport: diffuserLink.transport,
        markKilled: () => void (isKilled = true),
        services: {
          diffuserLink,
          system,
          crypto: nodeCrypto,
          bluetoothAccess: createFakeBluetoothAccess(simulation),
          keyValueStore: createKillableStore(keyValueStore, () => isKilled),
          secureStore: createKillableStore(secureStore, () => isKilled),
        },
      };
    },
  };
}

import { createStore } from "zustand/vanilla";
import type { BluetoothStatus } from "@/bluetooth/bluetooth-access";
import { SHORT_LATENCIES, type Latencies } from "./latencies";
import type { Fault, SimulatedDiffuser } from "./simulated-diffuser";

export type SimulationState = {
  /** Each diffuser's memory is mutated in place; `notifyChange` publishes it. */
  diffusers: SimulatedDiffuser[];
  /** Null puts every floor in range. */
  floorInRange: number | null;
  isBluetoothOn: boolean;
  isBluetoothSupported: boolean;
  isLocationOn: boolean;
  permission: "undetermined" | "granted" | "denied";
  latencies: Latencies;
};

export type Simulation = ReturnType<typeof createSimulation>;

/** The world around the app: the diffusers and the phone's radio. It outlives an app restart. */
export function createSimulation(initialState: Partial<SimulationState> = {}) {
  const store = createStore<SimulationState>()(() => ({
    diffusers: [],
    floorInRange: null,
    isBluetoothOn: true,
    isBluetoothSupported: true,
    isLocationOn: true,
    permission: "undetermined",
    latencies: SHORT_LATENCIES,
    ...initialState,
  }));

  const notifyChange = () => store.setState({});
  const findDiffuser = (id: string) =>
    store.getState().diffusers.find(({ config }) => config.id === id);

  return {
    store,
    notifyChange,
    findDiffuser,

    setFault: (id: string, fault: Fault): void => {
      const diffuser = findDiffuser(id);
      if (!diffuser) throw new RangeError(`no simulated diffuser has id=${id}`);
      diffuser.fault = fault;
      notifyChange();
    },

    isInRange: ({ fault, config }: SimulatedDiffuser): boolean =>
      fault !== "outOfRange" &&
      (store.getState().floorInRange ?? config.floor) === config.floor,

    getBluetoothStatus: (): BluetoothStatus => {
      const { permission, isBluetoothOn, isBluetoothSupported } =
        store.getState();
      if (permission !== "granted") return permission;
      if (!isBluetoothSupported) return "unsupported";
      return isBluetoothOn ? "ready" : "off";
    },
  };
}

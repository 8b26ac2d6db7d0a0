import type { Services } from "@/context/services";
import { createDiffuserRepository } from "@/db/diffuser-repository";
import { createPinRepository } from "@/db/pin-repository";
import { storeNewPin } from "@/operations/pin-operations";
import type { Simulation } from "../simulation/simulation";
import { buildSample } from "./sample-diffuser";
import type { Scenario } from "./scenarios";

type ScenarioServices = Pick<
  Services,
  "keyValueStore" | "secureStore" | "crypto"
>;

/** Replaces the simulated diffusers and everything that the app has stored. */
export async function loadScenario(
  { samples, pin, floorInRange }: Scenario,
  simulation: Simulation,
  { keyValueStore, secureStore, crypto }: ScenarioServices
): Promise<void> {
  const pinRepository = createPinRepository(secureStore, keyValueStore);
  await pinRepository.eraseAllData();

  const builtSamples = samples.map(buildSample);
  const records = builtSamples.flatMap(({ record }) => record ?? []);
  await Promise.all(
    records.map(createDiffuserRepository(keyValueStore).saveRecord)
  );
  if (pin) await storeNewPin({ repository: pinRepository, crypto }, pin);

  simulation.store.setState({
    diffusers: builtSamples.map(({ diffuser }) => diffuser),
    floorInRange: floorInRange ?? null,
    isBluetoothOn: true,
    permission: records.length > 0 ? "granted" : "undetermined",
  });
}

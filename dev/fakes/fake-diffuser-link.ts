import { createDiffuserLink } from "@/bluetooth/create-diffuser-link";
import type { Simulation } from "../simulation/simulation";
import { createFakeTransport } from "./fake-transport";

/** The production link over simulated diffusers. `transport` is exposed for inspection. */
export function createFakeDiffuserLink(simulation: Simulation) {
  const transport = createFakeTransport(simulation);
  return { ...createDiffuserLink(transport), transport };
}

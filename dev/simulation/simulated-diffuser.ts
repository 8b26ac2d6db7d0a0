import type { DiffuserConfig } from "./diffuser-config";
import { createDiffuserMemory, type DiffuserMemory } from "./diffuser-memory";

export const FAULTS = [
  "none",
  "slow",
  "outOfRange",
  "dropMidWrite",
  "refuse",
] as const;
export type Fault = (typeof FAULTS)[number];

export type SimulatedDiffuser = {
  config: DiffuserConfig;
  memory: DiffuserMemory;
  fault: Fault;
  /** Replaces the frames of each dump. */
  transformDump?: (frames: number[][]) => number[][];
  /** Sees every frame that the phone writes, after the diffuser has handled it. */
  onWrite?: (bytes: number[]) => void;
};

export function createSimulatedDiffuser(
  config: DiffuserConfig
): SimulatedDiffuser {
  return { config, memory: createDiffuserMemory(config), fault: "none" };
}

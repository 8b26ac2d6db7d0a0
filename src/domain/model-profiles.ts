import bundledProfiles from "@/constants/model-profiles.json";
import type { IntensityStep } from "./intensity";

export type ModelCode = keyof typeof bundledProfiles;

export type ModelProfile = {
  modelCode: ModelCode;
  displayName: string;
  protocolVariant: "standard" | "airversa";
  tankCount: number;
  tankMl: number;
  mlPerWorkHour: number;
  maxSlots: number;
  intensitySteps: IntensityStep[];
  /** Fields whose bundled value has no published source. */
  assumedFields: (
    "tankCount" | "tankMl" | "mlPerWorkHour" | "intensitySteps"
  )[];
};

// JSON imports widen string literals to `string`.
const PROFILES = bundledProfiles as Record<ModelCode, ModelProfile>;

export const MODEL_CODES = Object.values(PROFILES).map(
  (profile) => profile.modelCode
);

export function getModelProfile(modelCode: ModelCode): ModelProfile {
  return PROFILES[modelCode];
}

/** Matches a reported model text, ignoring case and surrounding whitespace. */
export function findModelCode(modelText: string): ModelCode | null {
  const normalizedText = modelText.trim().toLowerCase();
  return (
    MODEL_CODES.find(
      (modelCode) => modelCode.toLowerCase() === normalizedText
    ) ?? null
  );
}

export function listTankNumbers(modelCode: ModelCode): number[] {
  return Array.from(
    { length: getModelProfile(modelCode).tankCount },
    (_, index) => index + 1
  );
}

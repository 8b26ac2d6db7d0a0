import { MODEL_CODES, type ModelCode } from "@/domain/model-profiles";
import type { Advertisement } from "../ble-transport";
import { SERVICE_UUID } from "./constants";

/** Company id 0x5943, little-endian. */
const COMPANY_ID_BYTES = [0x43, 0x59];

const MODEL_BY_NAME_PREFIX: Record<string, ModelCode | null> = {
  SA_: null,
  SE_: null,
  SP_: "ANW",
  A32: "ANW",
  SP2: "ANA",
};

export function isCompatibleAdvertisement({
  name,
  manufacturerData,
  serviceUuids,
}: Advertisement): boolean {
  if (
    COMPANY_ID_BYTES.every(
      (byte, offset) => manufacturerData?.[offset] === byte
    )
  )
    return true;
  // Unrelated devices use this service too, so the name must match as well.
  return (
    serviceUuids.includes(SERVICE_UUID) &&
    Object.keys(MODEL_BY_NAME_PREFIX).some((prefix) => name?.startsWith(prefix))
  );
}

export function inferModelCode(name: string | null): ModelCode | null {
  if (name === null) return null;
  return (
    MODEL_CODES.find((modelCode) => name.includes(modelCode)) ??
    MODEL_BY_NAME_PREFIX[name.slice(0, 3)] ??
    null
  );
}

import type { DiffuserRecord, ReportedValue } from "./diffuser";
import type { IntensityStep } from "./intensity";
import { getModelProfile } from "./model-profiles";

type ProfileValue = {
  value: number;
  source: ReportedValue["source"] | "bundled";
  isEditable: boolean;
};

export type TankProfile = {
  capacityMl: ProfileValue;
  mlPerWorkHour: ProfileValue;
  /** The diffuser counts this tank's oil down, so a refill must be written to it. */
  isTracked: boolean;
  /** The capacity or the rate is still an assumed value. */
  isApproximate: boolean;
};

export function getIntensitySteps(record: DiffuserRecord): IntensityStep[] {
  return (
    record.reportedProfile.intensitySteps ??
    getModelProfile(record.diffuser.modelCode).intensitySteps
  );
}

/** Combines the bundled profile with the values from the diffuser or the user. */
export function getTankProfile(
  record: DiffuserRecord,
  tank: number
): TankProfile {
  const model = getModelProfile(record.diffuser.modelCode);
  const reportedTank = record.reportedProfile.tanks.find(
    (entry) => entry.tank === tank
  );

  function resolveValue(
    field: "tankMl" | "mlPerWorkHour",
    reported: ReportedValue | null | undefined
  ): ProfileValue {
    const source = reported?.source ?? "bundled";
    return {
      value: reported?.value ?? model[field],
      source,
      isEditable: source !== "device" && model.assumedFields.includes(field),
    };
  }

  const capacityMl = resolveValue("tankMl", reportedTank?.capacityMl);
  const mlPerWorkHour = resolveValue(
    "mlPerWorkHour",
    reportedTank?.mlPerWorkHour
  );
  return {
    capacityMl,
    mlPerWorkHour,
    isTracked: capacityMl.source === "device",
    isApproximate: [capacityMl, mlPerWorkHour].some(
      ({ source, isEditable }) => isEditable && source === "bundled"
    ),
  };
}

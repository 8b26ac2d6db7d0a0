import { clamp } from "./clamp";
import type { DiffuserRecord, TankLevel } from "./diffuser";
import { getIntensitySteps, getTankProfile } from "./effective-profile";
import {
  calculateConsumptionMl,
  calculateDailyConsumptionMl,
  calculateRemainingDays,
  type ConsumptionInput,
} from "./oil";
import type { Slot } from "./schedule";
import { getDiffuserTime } from "./week-timeline";

const LOW_OIL_DAYS = 7;

export type TankStatus = {
  tank: number;
  oilPercent: number;
  capacityMl: number;
  remainingMl: number;
  /** Null when no slot uses the tank. */
  remainingDays: number | null;
  isLow: boolean;
  isApproximate: boolean;
};

function getConsumptionInput(
  record: DiffuserRecord,
  tank: number,
  slots: Slot[]
): ConsumptionInput {
  return {
    slots: slots.filter((slot) => slot.tank === tank),
    intensitySteps: getIntensitySteps(record),
    mlPerWorkHour: getTankProfile(record, tank).mlPerWorkHour.value,
  };
}

/** The checkpoint less what the confirmed schedule used since. Unknown power counts as on. */
export function calculateOilPercent(
  record: DiffuserRecord,
  level: TankLevel,
  now: number
): number {
  const { lastPower, utcOffsetMinutes } = record.diffuser;
  if (lastPower === "off") return level.percent;

  const consumedMl = calculateConsumptionMl(
    getConsumptionInput(record, level.tank, record.schedule.slots),
    getDiffuserTime(level.updatedAt, utcOffsetMinutes),
    getDiffuserTime(now, utcOffsetMinutes)
  );
  const capacityMl = getTankProfile(record, level.tank).capacityMl.value;
  return clamp(level.percent - (consumedMl * 100) / capacityMl, 0, 100);
}

/** `projectedSlots` replaces the confirmed schedule for the days left, not for past use. */
export function listTankStatuses(
  record: DiffuserRecord,
  now: number,
  projectedSlots = record.schedule.slots
): TankStatus[] {
  return record.tankLevels.map((level) => {
    const { capacityMl, isApproximate } = getTankProfile(record, level.tank);
    const oilPercent = calculateOilPercent(record, level, now);
    const remainingMl = (oilPercent * capacityMl.value) / 100;
    const remainingDays = calculateRemainingDays(
      remainingMl,
      calculateDailyConsumptionMl(
        getConsumptionInput(record, level.tank, projectedSlots)
      )
    );
    return {
      tank: level.tank,
      oilPercent,
      capacityMl: capacityMl.value,
      remainingMl,
      remainingDays,
      isLow: remainingDays !== null && remainingDays <= LOW_OIL_DAYS,
      isApproximate,
    };
  });
}

/** Orders by days left; tanks that no slot uses come last. */
export function compareByRemainingDays(
  first: TankStatus,
  second: TankStatus
): number {
  const getDays = (status: TankStatus) =>
    status.remainingDays ?? Number.MAX_SAFE_INTEGER;
  return getDays(first) - getDays(second);
}

export function findFirstTankToEmpty(statuses: TankStatus[]): TankStatus {
  return statuses.reduce((first, status) =>
    compareByRemainingDays(status, first) < 0 ? status : first
  );
}

export function calculateNeededMl({
  capacityMl,
  remainingMl,
}: TankStatus): number {
  return Math.round(capacityMl - remainingMl);
}

/** Rounds for display; only an empty tank gives 0. */
export function roundOilPercent(oilPercent: number): number {
  return oilPercent > 0 ? Math.max(1, Math.round(oilPercent)) : 0;
}

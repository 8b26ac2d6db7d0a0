import { millisecondsInHour, millisecondsInWeek } from "date-fns/constants";
import { calculateWorkFraction, type IntensityStep } from "./intensity";
import { getSlotTiming, type Slot } from "./schedule";
import { calculateActiveMs } from "./week-timeline";

/** Absorbs rounding error, so that an exact quotient of 65 does not floor to 64. */
const ROUNDING_TOLERANCE_DAYS = 1e-9;

export type ConsumptionInput = {
  /** The slots of one tank. */
  slots: Slot[];
  intensitySteps: IntensityStep[];
  mlPerWorkHour: number;
};

/** Oil used between two times on the diffuser's clock. */
export function calculateConsumptionMl(
  { slots, intensitySteps, mlPerWorkHour }: ConsumptionInput,
  fromTime: number,
  toTime: number
): number {
  if (toTime <= fromTime) return 0;
  const workMs = slots.reduce(
    (sum, slot) =>
      sum +
      calculateWorkFraction(getSlotTiming(slot, intensitySteps)) *
        calculateActiveMs(slot, fromTime, toTime),
    0
  );
  return (mlPerWorkHour * workMs) / millisecondsInHour;
}

export function calculateDailyConsumptionMl(input: ConsumptionInput): number {
  return calculateConsumptionMl(input, 0, millisecondsInWeek) / 7;
}

/** Whole days until the tank is empty, or null when `dailyConsumptionMl` is 0. */
export function calculateRemainingDays(
  remainingMl: number,
  dailyConsumptionMl: number
): number | null {
  if (dailyConsumptionMl <= 0) return null;
  return Math.floor(remainingMl / dailyConsumptionMl + ROUNDING_TOLERANCE_DAYS);
}

/** A diffuser stores its level in whole millilitres. */
export function convertPercentToWholeMl(
  oilPercent: number,
  capacityMl: number
): number {
  return Math.round((capacityMl * oilPercent) / 100);
}

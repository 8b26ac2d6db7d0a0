import { useState } from "react";
import type { DiffuserRecord } from "@/domain/diffuser";
import {
  applyRefills,
  hasRefillValue,
  type TankRefill,
} from "@/domain/record-updates";
import { listTankStatuses } from "@/domain/tank-status";
import {
  CAPACITY_RANGE_ML,
  parseOptionalDecimal,
  RATE_RANGE_ML_PER_HOUR,
} from "@/domain/text-input";
import { useNow } from "../app/use-lifecycle";

/** A field that is absent has not been touched. */
export type TankInput = {
  oilPercent?: number;
  capacityText?: string;
  rateText?: string;
};

export function useRefillForm(record: DiffuserRecord) {
  const now = useNow();
  const [inputs, setInputs] = useState<Partial<Record<number, TankInput>>>({});

  const entries = record.tankLevels.map(({ tank }) => {
    const input = inputs[tank] ?? {};
    return {
      tank,
      input,
      capacity: parseOptionalDecimal(input.capacityText, CAPACITY_RANGE_ML),
      rate: parseOptionalDecimal(input.rateText, RATE_RANGE_ML_PER_HOUR),
    };
  });

  const refills: TankRefill[] = entries
    .map(({ tank, input, capacity, rate }) => ({
      tank,
      oilPercent: input.oilPercent,
      capacityMl: capacity?.value,
      mlPerWorkHour: rate?.value,
    }))
    .filter(hasRefillValue);
  const invalidTank = entries.find(
    ({ capacity, rate }) => capacity?.error ?? rate?.error
  )?.tank;

  return {
    inputs,
    refills,
    invalidTank,
    hasEdits: refills.length > 0 || invalidTank !== undefined,
    previewStatuses: listTankStatuses(applyRefills(record, refills, now), now),
    changeInput: (tank: number, changes: TankInput) =>
      setInputs((previous) => ({
        ...previous,
        [tank]: { ...previous[tank], ...changes },
      })),
  };
}

import type { TFunction } from "i18next";
import type { ColorName } from "@/constants/colors";
import { roundOilPercent, type TankStatus } from "@/domain/tank-status";
import { joinParts } from "../format-text";

export function formatOilPercent(t: TFunction, oilPercent: number): string {
  return t("common.percent", { value: roundOilPercent(oilPercent) });
}

export function formatRemainingDays(
  t: TFunction,
  { oilPercent, remainingDays }: TankStatus
): string {
  if (oilPercent === 0) return t("oil.empty");
  if (remainingDays === null) return t("oil.unused");
  return remainingDays === 0 ?
      t("oil.lessThanOneDay")
    : t("oil.daysLeft", { count: remainingDays });
}

export function formatOilSummary(t: TFunction, status: TankStatus): string {
  return joinParts([
    formatOilPercent(t, status.oilPercent),
    formatRemainingDays(t, status),
  ]);
}

export function formatTankName(
  t: TFunction,
  tank: number,
  tankCount: number
): string {
  return tankCount > 1 ? t("common.tank", { tank }) : t("oil.label");
}

export function formatSpokenOil(
  t: TFunction,
  status: TankStatus,
  tankName: string = t("oil.label")
): string {
  const isUnused = status.remainingDays === null && status.oilPercent > 0;
  const daysText =
    isUnused ? t("oil.unusedSpoken") : formatRemainingDays(t, status);
  return joinParts(
    [
      `${tankName} ${formatOilPercent(t, status.oilPercent)}`,
      daysText,
      status.isLow && t("oil.low"),
    ],
    ", "
  );
}

export function getOilTextColor(
  status: TankStatus,
  normalColor: ColorName
): ColorName {
  return status.isLow || status.oilPercent === 0 ? "danger" : normalColor;
}

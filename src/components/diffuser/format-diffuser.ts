import { millisecondsInMinute } from "date-fns/constants";
import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import { enUS } from "date-fns/locale/en-US";
import { es } from "date-fns/locale/es";
import type { TFunction } from "i18next";
import type { DiscoveredDiffuser } from "@/bluetooth/diffuser-link";
import type { PowerState } from "@/domain/diffuser";
import { getModelProfile, type ModelCode } from "@/domain/model-profiles";
import type { ScheduleActivity } from "@/domain/week-timeline";
import { formatWeekday } from "../schedule/format-schedule";

export function formatModelName(modelCode: ModelCode): string {
  return getModelProfile(modelCode).displayName;
}

export function formatDiscoveredName(
  t: TFunction,
  { modelCode, advertisedName }: DiscoveredDiffuser
): string {
  return modelCode ?
      formatModelName(modelCode)
    : (advertisedName ?? t("add.genericName"));
}

export function formatLastSeen(
  t: TFunction,
  language: string,
  lastSeenAt: number,
  now: number
): string {
  if (now - lastSeenAt < millisecondsInMinute) return t("detail.lastSeenNow");
  const distance = formatDistanceStrict(lastSeenAt, now, {
    addSuffix: true,
    locale: language === "es" ? es : enUS,
  });
  return t("detail.lastSeen", { distance });
}

export function formatStatusSentence(
  t: TFunction,
  power: PowerState,
  activity: ScheduleActivity
): string {
  if (power === "off") return t("detail.switchedOff");
  if (power === "unknown") return t("detail.powerUnknown");
  if (!("until" in activity))
    return activity.type === "continuous" ?
        t("detail.diffusingAlways")
      : t("detail.noSchedule");

  const { weekday, time, isToday } = activity.until;
  // Spanish says "la 01:00" but "las 14:00", so the hour selects a plural form.
  const values = {
    time,
    count: Number(time.slice(0, 2)),
    weekday: formatWeekday(t, weekday, "short"),
  };
  return t(`detail.${activity.type}${isToday ? "Today" : "Later"}`, values);
}

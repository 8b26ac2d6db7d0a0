import { useMemo } from "react";
import { compareByRemainingDays, listTankStatuses } from "@/domain/tank-status";
import { useNow } from "../app/use-lifecycle";
import { useAllRecords } from "../diffusers/use-records";

/** Every tank of every diffuser, the first to run out first. */
export function useAllTanks() {
  const records = useAllRecords();
  const now = useNow();
  return useMemo(
    () =>
      records
        .flatMap((record) =>
          listTankStatuses(record, now).map((status) => ({
            ...status,
            diffuserId: record.diffuser.id,
          }))
        )
        .sort(compareByRemainingDays),
    [records, now]
  );
}

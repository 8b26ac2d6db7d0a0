import { DiffuserError } from "@/bluetooth/diffuser-error";
import type { OilLevel } from "@/bluetooth/diffuser-link";
import type { DiffuserState } from "@/domain/diffuser";
import { getTankProfile } from "@/domain/effective-profile";
import { convertPercentToWholeMl } from "@/domain/oil";
import {
  applyRefills,
  hasRefillValue,
  type TankRefill,
} from "@/domain/record-updates";
import type { OperationContext } from "./operation-context";
import { readAndStoreState, requireRecord } from "./record-access";

/** A running diffuser can count one millilitre down between the write and the read-back. */
const COUNTDOWN_TOLERANCE_ML = 1;

function isLevelConfirmed(
  state: DiffuserState,
  { tank, oilPercent }: OilLevel
): boolean {
  const oil = state.tanks.find((reading) => reading.tank === tank)?.oil;
  if (!oil) return false;
  const deficitMl =
    convertPercentToWholeMl(oilPercent, oil.capacityMl) - oil.remainingMl;
  return deficitMl >= 0 && deficitMl <= COUNTDOWN_TOLERANCE_ML;
}

/** A tracked tank's level is written to the diffuser, or its next read would undo the refill. */
export async function refillTanks(
  { link, records, connections }: OperationContext,
  id: string,
  refills: TankRefill[]
): Promise<void> {
  const record = requireRecord(records, id);
  const isTracked = (tank: number) => getTankProfile(record, tank).isTracked;
  const trackedLevels = refills.flatMap(({ tank, oilPercent }) =>
    isTracked(tank) && oilPercent !== undefined ? [{ tank, oilPercent }] : []
  );

  if (trackedLevels.length > 0) {
    await connections.runConnected(id, async () => {
      await link.setOilLevel(trackedLevels);
      const state = await readAndStoreState(link, records, id);
      if (!trackedLevels.every((level) => isLevelConfirmed(state, level))) {
        throw new DiffuserError(
          "refused",
          `read-back of id=${id} differs from the written oil level`
        );
      }
    });
  }

  const localRefills = refills
    .map((refill) =>
      isTracked(refill.tank) ? { ...refill, oilPercent: undefined } : refill
    )
    .filter(hasRefillValue);
  if (localRefills.length > 0)
    await records.saveEdit(id, (current) =>
      applyRefills(current, localRefills, Date.now())
    );
}

import { DiffuserError } from "@/bluetooth/diffuser-error";
import { applyPowerState } from "@/domain/record-updates";
import type { OperationContext } from "./operation-context";
import { readAndStoreState } from "./record-access";

/** Requires an open connection to `id`. */
export async function writePower(
  { link, records }: OperationContext,
  id: string,
  isOn: boolean
): Promise<void> {
  if ((await link.readState()).isOn === isOn) return;

  // Stored first, so that the record is right even if the app is killed during the write.
  await records.saveReading(id, (record) =>
    applyPowerState(record, "unknown", Date.now())
  );
  await link.setPower(isOn);
  const state = await readAndStoreState(link, records, id);
  if (state.isOn !== isOn)
    throw new DiffuserError(
      "refused",
      `id=${id} reports isOn=${state.isOn} after the write`
    );
}

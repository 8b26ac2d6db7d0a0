import {
  FACTORY_LOGIN_CODE,
  type DiffuserState,
  type LinkHints,
} from "@/domain/diffuser";
import { convertPercentToWholeMl } from "@/domain/oil";
import type { Slot } from "@/domain/schedule";
import { createCancellationScope } from "./cancellation-scope";
import type { DiffuserConnection, Snapshot } from "./diffuser-connection";
import { DiffuserError } from "./diffuser-error";
import {
  getSystemTime,
  type Clock,
  type ConnectOptions,
  type OilLevel,
} from "./diffuser-link";
import { encodeOil, encodePower } from "./protocol/encode-frame";
import { encodeSlotWrites } from "./protocol/encode-slots";
import { readBack } from "./read-back";

const RECONNECT_DELAY_MS = 1_000;

export type DiffuserSession = ReturnType<typeof createDiffuserSession>;

/** One logical connection, which outlives the reconnects of a read-back. */
export function createDiffuserSession(
  id: string,
  options: ConnectOptions,
  createConnection: () => DiffuserConnection
) {
  const scope = createCancellationScope();
  let connection = createConnection();
  let linkHints: LinkHints = options.linkHints ?? {
    pairCode: "",
    readBackMethod: null,
  };
  /** Null before the first read and after a write that has not been confirmed. */
  let snapshot: Snapshot | null = null;

  async function openConnection(clock: Clock): Promise<Snapshot> {
    scope.assertActive();
    const result = await connection.open(
      id,
      options.loginCode ?? FACTORY_LOGIN_CODE,
      linkHints.pairCode,
      clock
    );
    linkHints = { ...linkHints, pairCode: result.pairCode };
    return result.snapshot;
  }

  async function reopenConnection(clock: Clock): Promise<Snapshot> {
    scope.assertActive();
    await connection.close(
      new DiffuserError("cancelled", `reconnecting to id=${id} for a read-back`)
    );
    await scope.sleep(RECONNECT_DELAY_MS);
    scope.assertActive();
    connection = createConnection();
    return openConnection(clock);
  }

  async function getSnapshot(clock = getSystemTime): Promise<Snapshot> {
    if (snapshot) return snapshot;
    const result = await readBack({
      connection,
      knownMethod: linkHints.readBackMethod,
      clock,
      reconnect: () => reopenConnection(clock),
    });
    linkHints = { ...linkHints, readBackMethod: result.method };
    snapshot = result.snapshot;
    return snapshot;
  }

  return {
    open: async (): Promise<void> => {
      snapshot = await openConnection(getSystemTime);
    },

    readState: async (): Promise<DiffuserState> => {
      const { reading, readAt, utcOffsetMinutes } = await getSnapshot();
      return { ...reading, readAt, utcOffsetMinutes, linkHints };
    },

    writeSchedule: async (slots: Slot[], clock: Clock): Promise<void> => {
      const { slotFrames, profile } = await getSnapshot();
      snapshot = null;
      await connection.sendCommands(
        encodeSlotWrites(slotFrames, slots, profile)
      );
      await getSnapshot(clock);
    },

    setPower: async (isOn: boolean): Promise<void> => {
      const previous = await getSnapshot();
      snapshot = null;
      if (
        await connection.sendPowerCommand(
          encodePower(
            isOn,
            previous.powerFlags,
            previous.profile.protocolVariant
          )
        )
      ) {
        snapshot = { ...previous, reading: { ...previous.reading, isOn } };
      }
    },

    setOilLevel: async (levels: OilLevel[]): Promise<void> => {
      const { oilFrame } = await getSnapshot();
      if (!oilFrame)
        throw new DiffuserError("refused", `id=${id} reported no oil frame`);
      const remainders = levels.map(({ tank, oilPercent }) => {
        const capacityMl = oilFrame.tanks[tank - 1]?.capacityMl;
        if (!capacityMl)
          throw new DiffuserError(
            "refused",
            `id=${id} reported no capacity for tank=${tank}`
          );
        return {
          tank,
          remainingMl: convertPercentToWholeMl(oilPercent, capacityMl),
        };
      });
      snapshot = null;
      await connection.sendCommands([encodeOil(oilFrame.bytes, remainders)]);
    },

    close: (reason: DiffuserError): Promise<void> => {
      scope.cancel(reason);
      return connection.close(reason);
    },
  };
}

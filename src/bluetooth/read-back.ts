import type { LinkHints } from "@/domain/diffuser";
import type { DiffuserConnection, Snapshot } from "./diffuser-connection";
import type { Clock } from "./diffuser-link";

/** Lets a write without response leave the radio before the disconnect. */
const FLUSH_DELAY_MS = 100;

type ReadBackParameters = {
  connection: DiffuserConnection;
  knownMethod: LinkHints["readBackMethod"];
  clock: Clock;
  reconnect: () => Promise<Snapshot>;
};

/** The protocol has no read request: a clock write or a new login starts a dump. */
export async function readBack({
  connection,
  knownMethod,
  clock,
  reconnect,
}: ReadBackParameters): Promise<{
  snapshot: Snapshot;
  method: LinkHints["readBackMethod"];
}> {
  if (knownMethod === "reconnect") {
    await connection.sleep(FLUSH_DELAY_MS);
  } else {
    const snapshot = await connection.requestSnapshot(clock);
    if (snapshot) return { snapshot, method: "clock" };
  }
  // One missed dump does not move a diffuser known to answer the clock to the slower method.
  return {
    snapshot: await reconnect(),
    method: knownMethod === "clock" ? null : "reconnect",
  };
}

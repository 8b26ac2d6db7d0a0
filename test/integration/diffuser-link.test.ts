import { createDiffuserLink } from "@/bluetooth/create-diffuser-link";
import { getSystemTime } from "@/bluetooth/diffuser-link";
import { resolveSlots } from "@/domain/schedule-draft";
import { SIMULATED_MODELS } from "../../dev/simulation/diffuser-config";
import { REALISTIC_LATENCIES } from "../../dev/simulation/latencies";
import { createEnvironment } from "../helpers/environment";
import {
  advanceTime,
  measureSimulatedMs,
  settlePromise,
} from "../helpers/fake-time";
import {
  BEHAVIOR_MODELS,
  createCustomDraft,
  createLobby,
  createSlots,
  FIVE_RANGES,
} from "../helpers/samples";

const FIVE_SLOTS = resolveSlots(createCustomDraft(createSlots(...FIVE_RANGES)));

async function createLink(overrides) {
  const environment = await createEnvironment(
    { samples: [createLobby(overrides)] },
    { latencies: REALISTIC_LATENCIES }
  );
  const link = environment.createProcess().services.diffuserLink;
  const writes = [];
  environment.diffusers[0].onWrite = (bytes) =>
    writes.push({
      hex: Buffer.from(bytes).toString("hex"),
      timestamp: Date.now(),
    });
  return {
    ...environment,
    link,
    writes,
    connect: (options?) =>
      settlePromise(link.connect(environment.ids[0], options)),
  };
}

async function connectLink(overrides) {
  const context = await createLink(overrides);
  await context.connect();
  return context;
}

describe.each(BEHAVIOR_MODELS)("%s", (model) => {
  test("commands are at least 300 ms apart", async () => {
    const { link, writes } = await connectLink({ model });

    await settlePromise(link.writeSchedule(FIVE_SLOTS, getSystemTime));

    const timestamps = writes
      .filter(({ hex }) => /^(8f|2)/.test(hex))
      .map(({ timestamp }) => timestamp);
    expect(
      Math.min(
        ...timestamps
          .slice(1)
          .map((timestamp, index) => timestamp - timestamps[index])
      )
    ).toBeGreaterThanOrEqual(300);
  });

  test("a schedule write also sends the clock that it was given", async () => {
    const { link, listCommands } = await connectLink({ model });

    await settlePromise(
      link.writeSchedule(FIVE_SLOTS, () => new Date(2026, 4, 20, 15, 53, 28))
    );

    expect(listCommands("21").at(-1)).toBe("21031a05140f351c");
  });

  test("an idle connection stays open", async () => {
    const { link, ids } = await connectLink({ model });

    await advanceTime(60_000);

    expect(link.transport.getConnectionId()).toBe(ids[0]);
  });

  test("a slow diffuser still connects", async () => {
    const { link, connect, setFault } = await createLink({ model });
    setFault("slow");

    await connect();

    expect(await link.readSchedule()).toMatchObject([
      { start: "18:00", end: "22:00" },
    ]);
  });

  test("the remembered pair code logs in with one write", async () => {
    const { link, connect, diffusers, listCommands } = await connectLink({
      model,
    });
    const { linkHints } = await link.readState();
    diffusers[0].memory.log = [];

    await connect({ linkHints });

    expect(listCommands("8f")).toHaveLength(1);
  });

  test("a wrong remembered pair code falls back to the others", async () => {
    const { link, connect } = await createLink({ model });

    await connect({
      linkHints: {
        pairCode: model === "AF300 Smart" ? "OK01" : "AA01",
        readBackMethod: null,
      },
    });

    expect((await link.readState()).modelCode).toBe(model);
  });

  test("short, malformed and unknown frames inside a dump change nothing", async () => {
    const { link, connect, diffusers } = await connectLink({ model });
    const expectedState = await link.readState();
    const invalidFrames = [
      [],
      [0x4a, 1],
      [0x4d],
      [0x45],
      [0x47, 1],
      [0x4b, 0, 1],
      [0x7e, 9],
      [0x13],
      [0x8f],
    ];
    diffusers[0].transformDump = (frames) => [...frames, ...invalidFrames];

    await connect();

    expect(await link.readState()).toEqual({
      ...expectedState,
      readAt: Date.now(),
    });
  });

  test("a truncated dump is a failed read", async () => {
    const { connect, diffusers } = await createLink({ model });
    diffusers[0].transformDump = (frames) => frames.slice(0, 12);

    await expect(connect()).rejects.toMatchObject({ errorCode: "noResponse" });
  });

  test("a disconnect leaves no timer", async () => {
    const { link } = await connectLink({ model });

    await link.disconnect();

    expect(jest.getTimerCount()).toBe(0);
  });
});

test.each(SIMULATED_MODELS)(
  "24:00 is read back from %s as 24:00",
  async (model) => {
    const { link } = await connectLink({ model });

    await settlePromise(
      link.writeSchedule(
        resolveSlots(createCustomDraft([], { mode: "allday" })),
        getSystemTime
      )
    );

    expect(await link.readSchedule()).toMatchObject([
      { start: "00:00", end: "24:00" },
    ]);
  }
);

test("a connect to an absent diffuser is cancelled after 10 s", async () => {
  const { link, ids, setFault } = await createLink({});
  setFault("outOfRange");
  let errorCode;

  const elapsedMs = await measureSimulatedMs(() =>
    link.connect(ids[0]).catch((error) => (errorCode = error.errorCode))
  );

  expect([errorCode, elapsedMs, link.transport.getConnectionId()]).toEqual([
    "outOfRange",
    10_000,
    null,
  ]);
});

test("disconnect cancels a pending connect", async () => {
  const { link, ids } = await createLink({});
  const connecting = link.connect(ids[0]);

  await link.disconnect();

  await expect(connecting).rejects.toMatchObject({ errorCode: "cancelled" });
});

test("a third tank is never written", async () => {
  const { link, listCommands } = await connectLink({
    model: "A309",
    config: { tankCount: 3 },
    slots: [{ start: "05:00", end: "06:00", tank: 3 }],
  });

  await settlePromise(link.writeSchedule(FIVE_SLOTS, getSystemTime));

  expect(listCommands("2a03")).toEqual([]);
});

describe("against a scripted transport", () => {
  async function connectScripted(getReply) {
    const { link, ids } = await createLink({});
    const writes = [];
    let notify;
    const transport = {
      ...link.transport,
      connect: async (_, { onNotification }) => void (notify = onNotification),
      write: async (bytes) => {
        writes.push(Buffer.from(bytes).toString("latin1").slice(1));
        const reply = getReply();
        if (reply) notify(Uint8Array.of(0x8f, ...Buffer.from(reply)));
      },
    };
    const error = await settlePromise(
      createDiffuserLink(transport).connect(ids[0])
    ).catch((rejection) => rejection);
    return { errorCode: error.errorCode, writes };
  }

  test("a diffuser with the older command set gets no further write", async () => {
    expect(await connectScripted(() => "OK_V2.0")).toEqual({
      errorCode: "unsupportedModel",
      writes: ["8888"],
    });
  });

  test("a silent diffuser gets each login form twice", async () => {
    const forms = ["8888", "8888OK01", "8888AA01"];

    expect(await connectScripted(() => null)).toEqual({
      errorCode: "noResponse",
      writes: [...forms, ...forms],
    });
  });
});

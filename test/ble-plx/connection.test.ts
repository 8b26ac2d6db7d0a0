import { Platform } from "react-native";
import { createDiffuserLink } from "@/bluetooth/create-diffuser-link";
import {
  advanceTime,
  measureSimulatedMs,
  settlePromise,
} from "../helpers/fake-time";
import { createPermittedStack } from "./ble-stack";
import { getConnectTimeoutCode } from "./fake-ble-manager";

const NEVER = new Promise(() => {});

async function createStack(fakeFields = {}) {
  const { fake, transport } = await createPermittedStack();
  Object.assign(fake, fakeFields);
  const listeners = { onNotification: jest.fn(), onDrop: jest.fn() };
  const connect = () =>
    transport.connect("id", listeners).catch((error) => error.errorCode);
  return {
    fake,
    transport,
    connect,
    ...listeners,
    countCalls: (name) => fake.calls.filter((call) => call === name).length,
  };
}

async function connectStack(fakeFields?) {
  const stack = await createStack(fakeFields);
  await stack.connect();
  return stack;
}

describe("connecting", () => {
  test("services are discovered before subscribing, and only Android requests the MTU", async () => {
    const { fake } = await connectStack();

    expect(fake.calls).toEqual([
      "connect",
      ...(Platform.OS === "android" ? ["requestMtu 128"] : []),
      "discover",
      "listCharacteristics",
      "subscribe",
    ]);
  });

  test("a refused MTU does not fail the connect", async () => {
    const { connect } = await createStack({ errorCodes: { requestMtu: 206 } });

    expect(await connect()).toBeUndefined();
  });

  test.each([getConnectTimeoutCode(), 200, 204])(
    "error %i is out of range, without a retry",
    async (bleErrorCode) => {
      const { connect, countCalls } = await createStack({
        connectOutcomes: [bleErrorCode],
      });

      expect([await connect(), countCalls("connect")]).toEqual([
        "outOfRange",
        1,
      ]);
    }
  );

  test.each([201, 103, 104, 203])(
    "error %i is retried after 500 ms",
    async (bleErrorCode) => {
      const { connect, fake } = await createStack({
        connectOutcomes: [bleErrorCode],
      });

      expect([await measureSimulatedMs(connect), fake.isConnected]).toEqual([
        500,
        true,
      ]);
    }
  );

  test("there is only one retry", async () => {
    const { connect, countCalls } = await createStack({
      connectOutcomes: [201, 201],
    });

    expect([await settlePromise(connect()), countCalls("connect")]).toEqual([
      "outOfRange",
      2,
    ]);
  });

  test.each([302, 404])(
    "error %i is an unsupported device, which is disconnected",
    async (bleErrorCode) => {
      const { connect, fake } = await createStack({
        errorCodes: { listCharacteristics: bleErrorCode },
      });

      expect([await connect(), fake.isConnected]).toEqual([
        "unsupportedModel",
        false,
      ]);
    }
  );

  test("our own cancellation is not reported as out of range", async () => {
    const { connect, transport } = await createStack({
      connectOutcomes: [NEVER],
    });
    const outcome = connect();
    await advanceTime(100);

    await transport.disconnect();

    expect(await outcome).toBe("cancelled");
  });

  test("a connect that succeeds after it was abandoned is closed", async () => {
    const lateSuccess = new Promise((resolve) => setTimeout(resolve, 1_000));
    const { connect, transport, fake } = await createStack({
      connectOutcomes: [lateSuccess],
      ignoresCancellation: true,
    });
    void connect();
    await advanceTime(100);

    await transport.disconnect();
    await advanceTime(2_000);

    expect(fake.isConnected).toBe(false);
  });

  test("the link scans first, and its 10 s deadline cancels the connect natively", async () => {
    const { transport, fake } = await createStack({ connectOutcomes: [NEVER] });

    const elapsedMs = await measureSimulatedMs(() =>
      createDiffuserLink(transport)
        .connect("id")
        .catch(() => {})
    );

    expect(elapsedMs).toBe(10_000);
    expect(fake.calls.map((call) => call.split(" ")[0])).toEqual([
      "stopScan",
      "startScan",
      "stopScan",
      "connect",
      "cancel",
    ]);
  });
});

describe("writing", () => {
  test.each([
    [true, "writeWithResponse 4KpV"],
    [false, "writeWithoutResponse 4KpV"],
  ])(
    "isWritableWithResponse=%s uses %j",
    async (isWritableWithResponse, expectedCall) => {
      const { connect, transport, fake } = await createStack();
      Object.assign(fake.characteristic, {
        isWritableWithResponse,
        isWritableWithoutResponse: !isWritableWithResponse,
      });
      await connect();

      await transport.write(Uint8Array.of(0xe0, 0xaa, 0x55));

      expect(fake.calls.at(-1)).toBe(expectedCall);
    }
  );

  test.each([
    [201, "disconnected"],
    [205, "disconnected"],
    [2, "disconnected"],
    [401, "refused"],
  ])("error %i is %s", async (bleErrorCode, errorCode) => {
    const { transport } = await connectStack({
      errorCodes: { writeWithResponse: bleErrorCode },
    });

    await expect(transport.write(Uint8Array.of(1))).rejects.toMatchObject({
      errorCode,
    });
  });

  test("a write that never completes hits the link's deadline", async () => {
    const { transport } = await createStack({ writeGate: NEVER });

    await expect(
      settlePromise(createDiffuserLink(transport).connect("id"))
    ).rejects.toMatchObject({ errorCode: "noResponse" });
  });
});

describe("while connected", () => {
  test("a notification arrives as bytes", async () => {
    const { fake, onNotification } = await connectStack();

    fake.emitNotification("TQEA");

    expect([...onNotification.mock.calls[0][0]]).toEqual([0x4d, 0x01, 0x00]);
  });

  test.each([
    ["PoweredOn", "disconnected"],
    ["PoweredOff", "bluetoothOff"],
  ])(
    "a drop with the adapter %s is reported as %s",
    async (adapterState, errorCode) => {
      const { fake, onDrop } = await connectStack();
      fake.adapterState = adapterState;

      fake.emitDisconnect();
      await advanceTime(0);

      expect(onDrop.mock.calls).toMatchObject([[{ errorCode }]]);
    }
  );
});

describe("disconnecting", () => {
  test("it unsubscribes and cancels at once, because Android stops timers in the background", async () => {
    const { fake, transport } = await connectStack();

    void transport.disconnect();

    expect(fake.calls.slice(-2)).toEqual(["unsubscribe", "cancel"]);
  });

  test("it is not reported as a drop", async () => {
    const { transport, onDrop } = await connectStack();

    await transport.disconnect();
    await advanceTime(0);

    expect(onDrop).not.toHaveBeenCalled();
  });

  test("it leaves no listener or timer", async () => {
    const { fake, transport } = await connectStack();

    await transport.disconnect();

    expect([
      fake.listeners.monitor.size,
      fake.listeners.disconnect.size,
      jest.getTimerCount(),
    ]).toEqual([0, 0, 0]);
  });
});

import { Linking, PermissionsAndroid, Platform } from "react-native";
import { advanceTime, settlePromise } from "../helpers/fake-time";
import { createBleStack, createPermittedStack } from "./ble-stack";

test("before a request the status is undetermined and no manager is created", async () => {
  const { access, getManager } = createBleStack();

  expect(await access.getStatus()).toBe("undetermined");
  expect(getManager).not.toHaveBeenCalled();
});

test.each([
  ["PoweredOn", "ready"],
  ["PoweredOff", "off"],
  ["Unsupported", "unsupported"],
  ["Unauthorized", "denied"],
])("adapter state %s is status %s", async (state, status) => {
  const { access, fake } = await createPermittedStack();
  fake.adapterState = state;

  expect(await access.getStatus()).toBe(status);
});

test.each(["Unknown", "Resetting"])(
  "adapter state %s waits for the next state",
  async (state) => {
    const { access, fake } = await createPermittedStack();
    fake.adapterState = state;
    const status = access.getStatus();

    await advanceTime(2_000);
    fake.setAdapterState("PoweredOn");

    expect(await status).toBe("ready");
  }
);

test("an adapter that never settles counts as off", async () => {
  const { access, fake } = await createPermittedStack();
  fake.adapterState = "Resetting";

  expect(await settlePromise(access.getStatus())).toBe("off");
});

test("a state change reaches the status listener", async () => {
  const { access, fake } = await createPermittedStack();
  const listener = jest.fn();
  access.addStatusListener(listener);

  fake.setAdapterState("PoweredOff");

  expect(listener.mock.calls).toEqual([["off"]]);
});

if (Platform.OS === "ios") {
  test("the request waits for as long as the system prompt is open", async () => {
    const { access, fake } = createBleStack();
    fake.adapterState = "Unknown";
    const status = access.requestPermission();

    await advanceTime(60_000);
    fake.setAdapterState("PoweredOn");

    expect(await status).toBe("ready");
  });

  test("an accepted explanation is remembered across a restart", async () => {
    const { keyValueStore } = await createPermittedStack();

    expect(await createBleStack({ keyValueStore }).access.getStatus()).toBe(
      "ready"
    );
  });
} else {
  test.each([
    [
      31,
      [
        "android.permission.BLUETOOTH_SCAN",
        "android.permission.BLUETOOTH_CONNECT",
      ],
    ],
    [30, ["android.permission.ACCESS_FINE_LOCATION"]],
  ])("API level %i requests %j", async (apiLevel, expectedPermissions) => {
    await createBleStack({ apiLevel }).access.requestPermission();

    expect(PermissionsAndroid.requestMultiple.mock.calls).toEqual([
      [expectedPermissions],
    ]);
  });

  test("a refused request is denied although the adapter is on", async () => {
    const { access, permissions } = createBleStack();
    permissions.userAnswer = false;

    expect(await access.requestPermission()).toBe("denied");
  });

  test("Bluetooth is enabled through the system intent", async () => {
    const sendIntent = jest.spyOn(Linking, "sendIntent").mockResolvedValue();

    await createBleStack().access.requestEnable();

    expect(sendIntent).toHaveBeenCalledWith(
      "android.bluetooth.adapter.action.REQUEST_ENABLE"
    );
  });
}

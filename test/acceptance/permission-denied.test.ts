import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { SCENARIOS } from "../../dev/scenarios/scenarios";
import { launchApp, pressControl, waitForText } from "../helpers/app-driver";

async function openAdd(simulationState) {
  const app = await launchApp(SCENARIOS.empty, simulationState);
  await pressControl("Add diffuser");
  return app;
}

test.each([
  [{ permission: "denied" }, "Bluetooth access is turned off"],
  [{ permission: "undetermined" }, "Let Bruma find your diffusers"],
  [{ permission: "granted", isBluetoothOn: false }, "Bluetooth is off"],
  [
    { permission: "granted", isBluetoothSupported: false },
    "Bluetooth isn’t available",
  ],
  [{ permission: "granted", isLocationOn: false }, "Location is off"],
])(
  "with %j, Add explains %j and starts no scan",
  async (simulationState, title) => {
    const app = await openAdd(simulationState);

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(app.getTransport().isScanning()).toBe(false);
  }
);

test("a denied permission offers the system settings", async () => {
  const app = await openAdd({ permission: "denied" });

  await pressControl("Open settings");

  expect(app.system.openAppSettings).toHaveBeenCalledTimes(1);
});

test("only Android offers a button that turns Bluetooth on", async () => {
  await openAdd({ permission: "granted", isBluetoothOn: false });

  expect(
    screen.queryAllByRole("button", { name: "Turn on Bluetooth" })
  ).toHaveLength(Platform.OS === "android" ? 1 : 0);
});

test("the scan starts once Bluetooth is turned on", async () => {
  const app = await openAdd({ permission: "granted", isBluetoothOn: false });

  await app.setSimulation({ isBluetoothOn: true });
  await waitForText("A309");

  expect(screen.getByText("Looking for diffusers")).toBeOnTheScreen();
});

import { screen } from "@testing-library/react-native";
import { createLobby } from "../helpers/samples";
import {
  getRowLabel,
  launchApp,
  pressControl,
  waitForText,
  waitMs,
} from "../helpers/app-driver";

const SAMPLES = [
  createLobby({ name: "Bar", model: "HLS450+" }),
  createLobby({ name: "Gym" }),
  createLobby({ model: "A305M" }),
];

async function startAllOff(faults = [], simulationState?) {
  const app = await launchApp(SAMPLES, simulationState);
  for (const [index, fault] of faults.entries())
    await app.setFault(fault, index);
  await pressControl("All off");
  return app;
}

test.each([
  [["none", "outOfRange"], "2 of 3 updated; 1 out of range"],
  [["refuse", "outOfRange"], "1 of 3 updated; 1 out of range; 1 failed"],
  [["dropMidWrite"], "2 of 3 updated; 1 failed"],
  [["slow"], "3 of 3 updated"],
  [[], "3 of 3 updated"],
])("with faults %j the report reads %j", async (faults, report) => {
  await startAllOff(faults);

  await waitForText("Done");

  expect(screen.getByText(report)).toBeOnTheScreen();
});

test("only the reachable diffusers are switched off", async () => {
  const app = await startAllOff(["none", "outOfRange"]);

  await waitForText("Done");

  expect([0, 1, 2].map(app.isDiffuserOn)).toEqual([false, true, false]);
});

test("the report names each diffuser with its outcome", async () => {
  await startAllOff(["none", "outOfRange"]);

  await waitForText("Done");

  expect(screen.getByLabelText("Gym, Out of range")).toBeOnTheScreen();
  expect(screen.getByLabelText("Bar, Off")).toBeOnTheScreen();
});

test("a diffuser already in the requested state is updated without a write", async () => {
  const app = await launchApp(SAMPLES);

  await pressControl("All on");
  await waitForText("3 of 3 updated");

  expect(app.listCommands("2d")).toEqual([]);
});

test("an unconfirmed write leaves the power unknown", async () => {
  await startAllOff(["dropMidWrite"]);
  await waitForText("Done");

  await pressControl("Done");

  expect(getRowLabel("Bar")).toContain("Unknown");
});

test("Stop cancels a pending connect and counts the rest as not tried", async () => {
  await startAllOff(["none", "outOfRange"]);
  await waitForText("Connecting to Gym");

  await pressControl("Stop");

  expect(screen.getByText("2 of 3 updated; 1 not tried")).toBeOnTheScreen();
});

test("the display stays awake only while the run is in progress", async () => {
  const app = await startAllOff();
  expect(app.system.isDisplayKeptAwake).toBe(true);

  await waitForText("Done");

  expect(app.system.isDisplayKeptAwake).toBe(false);
});

test.each([
  [{ isBluetoothOn: false }, "Bluetooth is off"],
  [{ permission: "denied" }, "Bluetooth access is turned off"],
])(
  "with %j the run does not start and shows %j",
  async (simulationState, title) => {
    const app = await startAllOff([], simulationState);

    await waitMs(1_000);

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(app.keyValueStore.items.has("bulk-run/0")).toBe(false);
  }
);

test("Bluetooth going off ends the run without blaming a diffuser", async () => {
  const app = await startAllOff(["none", "outOfRange"]);
  await waitForText("Connecting to Gym");

  await app.setSimulation({ isBluetoothOn: false });
  await waitForText("Done");

  expect(screen.getByText("2 of 3 updated; 1 not tried")).toBeOnTheScreen();
});

test("a run waits for the return from Android's enable dialog", async () => {
  const app = await startAllOff([], { isBluetoothOn: false });

  await app.emitAppState("background");
  await app.setSimulation({ isBluetoothOn: true });
  await app.emitAppState("active");
  await waitForText("Done");

  expect(screen.getByText("3 of 3 updated")).toBeOnTheScreen();
});

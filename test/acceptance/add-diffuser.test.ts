import { fireEvent, screen } from "@testing-library/react-native";
import { CUSTOM_LOGIN_CODE, SCENARIOS } from "../../dev/scenarios/scenarios";
import {
  getControl,
  getRow,
  getRowLabel,
  goBack,
  launchApp,
  listTexts,
  openDetail,
  pressControl,
  selectDiscovered,
  typeText,
  waitForText,
  waitMs,
} from "../helpers/app-driver";
import { createLobby } from "../helpers/samples";

async function openScan(scenario = SCENARIOS.empty, simulationState = {}) {
  const app = await launchApp(scenario, {
    permission: "granted",
    ...simulationState,
  });
  await pressControl("Add diffuser");
  return app;
}

async function openNaming(title = "A305M", scenario?) {
  const app = await openScan(scenario);
  await selectDiscovered(title);
  await waitForText("Ready to add");
  return app;
}

async function submitName(name) {
  await typeText("Name", name);
  await pressControl("Save");
}

async function submitLoginCode(loginCode) {
  await waitForText("Enter the diffuser’s code");
  await typeText("Login code", loginCode);
  await pressControl("Connect");
}

test("an added diffuser is listed with its model and oil level", async () => {
  await launchApp(SCENARIOS.empty);
  await pressControl("Add diffuser");
  await pressControl("Allow Bluetooth");
  await selectDiscovered("A305M");
  await waitForText("Ready to add");

  await submitName("Lobby");

  expect(getRowLabel("Lobby")).toBe(
    "Lobby, A305M, On, In range, Oil 80%, not in use"
  );
});

test("adding writes no schedule", async () => {
  const app = await openNaming("A305M", [{ model: "A305M" }]);

  await submitName("Lobby");

  expect(app.listCommands("2a")).toEqual([]);
});

test("a scan that finds nothing says so after 10 s", async () => {
  await openScan([]);

  await waitMs(9_900);
  expect(
    screen.queryByText("No diffusers nearby — stand close and retry")
  ).toBeNull();
  await waitMs(100);
  expect(
    screen.getByText("No diffusers nearby — stand close and retry")
  ).toBeOnTheScreen();
});

describe("scan results", () => {
  const samples = [
    { model: "A313", config: { rssi: -90 } },
    { model: "A316", config: { rssi: -50, floor: 1 } },
  ];
  const listModels = () => listTexts().filter((text) => /^A31\d$/.test(text));

  test("the strongest signal is listed first", async () => {
    await openScan(samples);

    await waitForText("A316");

    expect(listModels()).toEqual(["A316", "A313"]);
  });

  test("a late result moves no row once the list has been touched", async () => {
    const app = await openScan(samples, { floorInRange: 0 });
    await waitForText("A313");
    fireEvent(getRow("A313"), "touchStart");

    await app.setSimulation({ floorInRange: null });
    await waitForText("A316");

    expect(listModels()).toEqual(["A313", "A316"]);
  });

  test("a saved diffuser is marked as added", async () => {
    await openScan([createLobby()]);

    await waitForText("Added");

    expect(getRow("Lobby")).toBeDisabled();
  });
});

test("an unknown model cannot be saved", async () => {
  await openScan();

  await selectDiscovered("SA_ZX900");
  await waitForText("Unsupported model");

  expect(screen.queryByLabelText("Name")).toBeNull();
});

test("a diffuser's own login code is kept for later connections", async () => {
  const app = await openScan();
  await selectDiscovered("SA_Locked");
  await submitLoginCode(CUSTOM_LOGIN_CODE);
  await waitForText("Ready to add");
  await submitName("Lobby");

  await app.restartApp();
  await openDetail();

  expect(screen.getByText("Connected")).toBeOnTheScreen();
});

test("a wrong login code is reported", async () => {
  await openScan();
  await selectDiscovered("SA_Locked");

  await submitLoginCode("0000");
  await waitForText("Enter the diffuser’s code");

  expect(
    screen.getByText("The diffuser didn’t accept that code.")
  ).toBeOnTheScreen();
});

test("a diffuser that reports no level starts at the level that the user picks", async () => {
  await openNaming("AF300 Smart");
  expect(getControl("Full", "radio")).toBeChecked();

  await pressControl("50%", "radio");
  await submitName("Lobby");

  expect(getRowLabel("Lobby")).toContain("Oil 50%");
});

test.each([
  ["   ", "Give it a name so you can tell it apart."],
  ["x".repeat(41), "Use 40 characters or fewer."],
])("the name %j is refused with its reason", async (name, message) => {
  await openNaming();

  await submitName(name);

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test("a name with markup is displayed literally", async () => {
  const name = "{{name}} $t(list.add) $& <b>";
  await openNaming();

  await submitName(name);

  expect(screen.getByText(`Added ${name}`)).toBeOnTheScreen();
});

test("leaving with a typed name asks first", async () => {
  await openNaming();
  await typeText("Name", "Lobby");

  await goBack();

  expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
});

test("Add another keeps the space", async () => {
  await openNaming();
  await typeText("Space (optional)", "Spa");
  await submitName("Sauna");

  await pressControl("Add another");
  await selectDiscovered("A316");
  await waitForText("Ready to add");

  expect(screen.getByLabelText("Space (optional)")).toHaveDisplayValue("Spa");
});

test("the 501st diffuser is refused before any scan", async () => {
  await openScan(
    Array.from({ length: 500 }, (_, index) =>
      createLobby({ name: `Room ${index}` })
    )
  );

  expect(
    screen.getByText(
      "Bruma holds up to 500 diffusers. Forget one to add another."
    )
  ).toBeOnTheScreen();
});

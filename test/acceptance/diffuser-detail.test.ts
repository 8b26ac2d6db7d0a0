import { fireEvent, screen } from "@testing-library/react-native";
import { replaceStoredSlots } from "../../dev/simulation/diffuser-memory";
import {
  applyChange,
  getControl,
  getRow,
  goBack,
  launchApp,
  openDetail,
  pressControl,
  pressRow,
  typeText,
  waitForText,
  waitMs,
} from "../helpers/app-driver";
import { createLobby, createSlots, FOREIGN_SLOT } from "../helpers/samples";

async function launchOnDetail(overrides?) {
  const app = await launchApp([createLobby(overrides)]);
  await openDetail();
  return app;
}

async function launchOutOfRange() {
  const app = await launchApp([createLobby()], { floorInRange: 9 });
  await pressRow("Lobby");
  await waitForText("Lobby is out of range. Move closer and try again.");
  return app;
}

// The fake clock starts on a Tuesday at 10:45.
test.each([
  [{ slots: createSlots("09:00-14:00") }, "Diffusing until 14:00"],
  [
    { slots: createSlots("20:00-22:00"), weekdays: 0b0010000 },
    "Resting, starts Fri 20:00",
  ],
  [{ slots: createSlots("20:00-22:00") }, "Resting, starts at 20:00"],
  [{ slots: createSlots("00:00-24:00") }, "Diffusing around the clock"],
  [{ isOn: false }, "Switched off"],
  [{ slots: [] }, "No schedule yet"],
])("with %j the status reads %j", async (overrides, sentence) => {
  await launchOnDetail(overrides);

  expect(screen.getByText(sentence)).toBeOnTheScreen();
});

test("the saved state is shown before the connection opens", async () => {
  await launchApp([createLobby()]);

  await pressRow("Lobby");

  expect(screen.getByText("Connecting…")).toBeOnTheScreen();
  expect(screen.getByText("18:00–22:00")).toBeOnTheScreen();
});

test("another phone's schedule is shown, not overwritten by the cached one", async () => {
  const app = await launchApp([createLobby()]);
  replaceStoredSlots(app.diffusers[0].config, app.diffusers[0].memory, [
    FOREIGN_SLOT,
  ]);

  await openDetail();

  expect(screen.getByText("05:00–06:30")).toBeOnTheScreen();
  expect(app.listCommands("2a")).toEqual([]);
});

test("a third tank is mentioned as unmanaged", async () => {
  await launchOnDetail({ model: "A309", config: { tankCount: 3 } });

  expect(screen.getByText(/more tanks than Bruma manages/)).toBeOnTheScreen();
});

describe("power", () => {
  test("the toggle switches the diffuser off", async () => {
    const app = await launchOnDetail();

    await pressControl("Power", "switch");
    await waitForText("Switched off");

    expect(app.isDiffuserOn()).toBe(false);
  });

  test("a double tap writes once", async () => {
    const app = await launchOnDetail();
    const toggle = getControl("Power", "switch");

    await applyChange(() => [fireEvent.press(toggle), fireEvent.press(toggle)]);
    await waitMs(3_000);

    expect(app.listCommands("2d")).toEqual(["2d08"]);
  });

  test("a refused switch keeps the confirmed state and says so", async () => {
    const app = await launchOnDetail();
    await app.setFault("refuse");

    await pressControl("Power", "switch");
    await waitForText("Lobby didn’t accept the change. Try again.");

    expect(getControl("Power", "switch")).toBeChecked();
  });
});

describe("connection", () => {
  test("it closes on leaving detail", async () => {
    const app = await launchOnDetail();

    await goBack();

    expect(app.getTransport().getConnectionId()).toBeNull();
  });

  test("it stays open under the editor", async () => {
    const app = await launchOnDetail();

    await pressControl("Edit schedule");
    await waitMs(20_000);

    expect(app.getTransport().getConnectionId()).toBe(app.ids[0]);
  });

  test("it closes in the background", async () => {
    const app = await launchOnDetail();

    await app.emitAppState("background");

    expect(app.getTransport().getConnectionId()).toBeNull();
  });

  test("it reopens on return", async () => {
    const app = await launchOnDetail();

    await app.visitBackground(5_000);
    await waitForText("Connected");

    expect(app.listCommands("21")).toHaveLength(2);
  });

  test("a lost connection is reported", async () => {
    const app = await launchOnDetail();

    await app.setFault("outOfRange");

    expect(
      screen.getByText(
        "The connection to Lobby was lost. Move closer and try again."
      )
    ).toBeOnTheScreen();
  });

  test("Retry connects to a diffuser that is back in range", async () => {
    const app = await launchOutOfRange();
    await app.setSimulation({ floorInRange: null });

    await pressControl("Retry");
    await waitForText("Connected");

    expect(screen.queryByText(/out of range/)).toBeNull();
  });

  test("a changed login code can be entered", async () => {
    await launchApp([createLobby({ config: { loginCode: "4321" } })]);
    await pressRow("Lobby");
    await waitForText("Enter code");

    await pressControl("Enter code");
    await typeText("Login code", "4321");
    await pressControl("Connect");
    await waitForText("Connected");

    expect(screen.queryByText("Enter code")).toBeNull();
  });
});

test("Rename works out of range", async () => {
  const app = await launchOutOfRange();

  await pressControl("Rename");
  await typeText("Name", "  Atrium ");
  await pressControl("Save");
  await app.restartApp();

  expect(getRow("Atrium")).toBeOnTheScreen();
});

test("Forget works out of range and removes the record", async () => {
  const app = await launchOutOfRange();

  await pressControl("Forget");
  await pressControl("Forget diffuser");

  expect(screen.getByText("No diffusers yet")).toBeOnTheScreen();
  expect(app.readStoredRecord()).toBeNull();
});

test("Forget leaves the schedule on the diffuser", async () => {
  const app = await launchOnDetail();

  await pressControl("Forget");
  await pressControl("Forget diffuser");

  expect(app.listDiffuserTimes()).toEqual(["18:00-22:00"]);
});

test("opening another diffuser does not interrupt a switch", async () => {
  const app = await launchApp([
    createLobby({ model: "HLS450+" }),
    createLobby({ name: "Gym" }),
  ]);
  await openDetail();
  await pressControl("Power", "switch");

  await goBack();
  await openDetail("Gym");

  expect(app.readStoredRecord().diffuser.lastPower).toBe("off");
});

test("a failed switch is no longer shown once the diffuser has been read again", async () => {
  const app = await launchOnDetail();
  await app.setFault("dropMidWrite");
  await pressControl("Power", "switch");
  await waitForText(/was lost/);

  await app.visitBackground(1_000);
  await waitForText("Connected");

  expect(screen.queryByText(/was lost/)).toBeNull();
});

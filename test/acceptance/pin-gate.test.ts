import { screen } from "@testing-library/react-native";
import { TEST_PIN } from "../../dev/scenarios/scenarios";
import {
  enterPin,
  getRow,
  getTimeCell,
  launchApp,
  openDetail,
  openEditor,
  pressControl,
  setTime,
  waitMs,
} from "../helpers/app-driver";
import { createLobby } from "../helpers/samples";

const SCENARIO = { samples: [createLobby()], pin: TEST_PIN };
const isGateShown = () => screen.queryByText("Enter your PIN") !== null;

async function launchUnlocked() {
  const app = await launchApp(SCENARIO);
  await enterPin(TEST_PIN);
  return app;
}

test("a cold start shows the gate and nothing behind it", async () => {
  await launchApp(SCENARIO);

  expect(isGateShown()).toBe(true);
  expect(
    screen.queryByText("Lobby", { includeHiddenElements: true })
  ).toBeNull();
});

test("the correct PIN leads to the list", async () => {
  await launchUnlocked();

  expect(getRow("Lobby")).toBeOnTheScreen();
});

test.each([
  [59_000, false],
  [60_000, true],
  [-1_000, true],
])(
  "after %i ms in the background the gate is shown: %s",
  async (elapsedMs, isExpected) => {
    const app = await launchUnlocked();

    await app.visitBackground(elapsedMs);

    expect(isGateShown()).toBe(isExpected);
  }
);

test("time spent inactive does not count towards the gate", async () => {
  const app = await launchUnlocked();

  await app.emitAppState("inactive");
  jest.setSystemTime(Date.now() + 120_000);
  await app.emitAppState("active");

  expect(isGateShown()).toBe(false);
});

test("nothing connects or scans behind the gate", async () => {
  const app = await launchUnlocked();
  await openDetail();
  app.diffusers[0].memory.log = [];

  await app.visitBackground(60_000);
  await waitMs(2_000);

  expect(app.diffusers[0].memory.log).toEqual([]);
  expect(app.getTransport().isScanning()).toBe(false);
});

test("the gate removes an open Forget dialog", async () => {
  const app = await launchUnlocked();
  await openDetail();
  await pressControl("Forget");

  await app.visitBackground(60_000);

  expect(
    screen.queryByText("Forget Lobby?", { includeHiddenElements: true })
  ).toBeNull();
});

test("schedule edits survive the gate", async () => {
  const app = await launchUnlocked();
  await openEditor();
  await setTime(1, "start", "07:30");

  await app.visitBackground(60_000);
  await enterPin(TEST_PIN);
  await openEditor();

  expect(getTimeCell(1, "start")).toHaveTextContent("07:30");
});

test("a reinstall with the old Keychain record starts empty and without a PIN", async () => {
  const app = await launchApp(SCENARIO);
  app.keyValueStore.items.clear();

  await app.restartApp();

  expect(screen.getByText("No diffusers yet")).toBeOnTheScreen();
  expect(app.secureStore.items.size).toBe(0);
});

test.each(["secureStore", "keyValueStore"])(
  "a failed read of %s keeps the app locked until Retry succeeds",
  async (storeName) => {
    const app = await launchApp(SCENARIO);
    app[storeName].faults.isUnreadable = true;
    await app.restartApp();
    expect(screen.getByText("Couldn’t check your PIN")).toBeOnTheScreen();

    app[storeName].faults.isUnreadable = false;
    await pressControl("Retry");

    expect(isGateShown()).toBe(true);
  }
);

describe("Forgot your PIN?", () => {
  async function confirmOnce() {
    const app = await launchApp(SCENARIO);
    await pressControl("Forgot your PIN?");
    await pressControl("Continue");
    return app;
  }

  test("one confirmation erases nothing", async () => {
    const app = await confirmOnce();

    expect(app.readStoredRecord().diffuser.name).toBe("Lobby");
  });

  test("the second confirmation erases the app's data and the PIN", async () => {
    const app = await confirmOnce();

    await pressControl("Erase everything");

    expect(screen.getByText("No diffusers yet")).toBeOnTheScreen();
    expect(app.keyValueStore.items.size + app.secureStore.items.size).toBe(0);
  });

  test("a failure to erase the data keeps the PIN", async () => {
    const app = await confirmOnce();
    app.keyValueStore.faults.isFull = true;

    await pressControl("Erase everything");
    await app.restartApp();

    expect(isGateShown()).toBe(true);
  });
});

import { screen } from "@testing-library/react-native";
import {
  getRow,
  getTimeCell,
  launchApp,
  openDetail,
  openEditor,
  pressControl,
  pressRow,
  selectDiscovered,
  selectSegment,
  setTime,
  typeText,
  waitForText,
  waitMs,
} from "../helpers/app-driver";
import { createLobby } from "../helpers/samples";

const STORAGE_FAILED =
  "Couldn’t save on this phone. Free up some space and try again.";
const SAMPLES = [createLobby(), createLobby({ name: "Gym", model: "A313" })];

const RECORD_FAULTS = {
  corrupt: (store, key) =>
    store.items.set(key, '{"formatVersion":1,"diffuser":'),
  invalid: (store, key) =>
    store.items.set(key, store.items.get(key).replace('"A316"', '"A999"')),
  newer: (store, key) =>
    store.items.set(
      key,
      store.items.get(key).replace('"formatVersion":1', '"formatVersion":2')
    ),
  unreadable: (store, key) => (store.faults.unreadableKey = key),
};

describe.each(Object.keys(RECORD_FAULTS))("a %s record", (fault) => {
  async function launchWithFault() {
    const app = await launchApp(SAMPLES);
    const key = app.findRecordKey(0);
    RECORD_FAULTS[fault](app.keyValueStore, key);
    const storedText = app.keyValueStore.items.get(key);
    await app.restartApp();
    return {
      isUntouched: () => app.keyValueStore.items.get(key) === storedText,
    };
  }

  test("the other records load and the list says that one could not be read", async () => {
    await launchWithFault();

    expect(getRow("Gym")).toBeOnTheScreen();
    expect(screen.getByText("1 diffuser couldn’t be read")).toBeOnTheScreen();
  });

  test("it stays untouched when its diffuser is added again", async () => {
    const { isUntouched } = await launchWithFault();

    await pressControl("Add diffuser");
    await selectDiscovered("A316");
    await waitForText("Ready to add");
    await typeText("Name", "Lobby");
    await pressControl("Save");

    expect(getRow("Lobby")).toBeOnTheScreen();
    expect(isUntouched()).toBe(true);
  });
});

test("a failed load writes nothing and can be retried", async () => {
  const app = await launchApp(SAMPLES);
  const storedItems = new Map(app.keyValueStore.items);
  app.keyValueStore.faults.isUnreadable = true;
  await app.restartApp();
  expect(screen.getByText("Couldn’t open your diffusers")).toBeOnTheScreen();

  app.keyValueStore.faults.isUnreadable = false;
  await pressControl("Retry");

  expect(getRow("Lobby")).toBeOnTheScreen();
  expect(app.keyValueStore.items).toEqual(storedItems);
});

test("settings from a newer version stay untouched while new choices are kept", async () => {
  const app = await launchApp([]);
  const newerText = '{"formatVersion":2,"theme":"sepia"}';
  app.keyValueStore.items.set("settings/0", newerText);
  await app.restartApp();

  await pressControl("Settings");
  await selectSegment("Español");
  await app.restartApp();

  expect(screen.getByText("Difusores")).toBeOnTheScreen();
  expect(app.keyValueStore.items.get("settings/0")).toBe(newerText);
});

describe("on a full disk", () => {
  async function launchFull() {
    const app = await launchApp(SAMPLES);
    app.keyValueStore.faults.isFull = true;
    return app;
  }

  test("a rename fails visibly and keeps the typed text", async () => {
    await launchFull();
    await pressRow("Lobby");
    await pressControl("Rename");

    await typeText("Name", "Atrium");
    await pressControl("Save");

    expect(screen.getByText(STORAGE_FAILED)).toBeOnTheScreen();
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Atrium");
  });

  test("a schedule that cannot be stored is not written, and its draft is kept", async () => {
    const app = await launchFull();
    await openEditor();
    await setTime(1, "start", "07:00");

    await pressControl("Save");
    await waitMs(2_000);

    expect(app.listCommands("2a")).toEqual([]);
    expect(screen.getByText(STORAGE_FAILED)).toBeOnTheScreen();
    expect(getTimeCell(1, "start")).toHaveTextContent("07:00");
  });

  test("a confirmed switch is stored by Retry once there is space", async () => {
    const app = await launchFull();
    await openDetail();
    await pressControl("Power", "switch");
    await waitForText("Switched off");

    app.keyValueStore.faults.isFull = false;
    await pressControl("Retry");

    expect(app.readStoredRecord().diffuser.lastPower).toBe("off");
  });

  test("a setting fails visibly", async () => {
    await launchFull();
    await pressControl("Settings");

    await selectSegment("Dark");

    expect(screen.getByText(STORAGE_FAILED)).toBeOnTheScreen();
  });
});

import { screen } from "@testing-library/react-native";
import { TEST_PIN } from "../../dev/scenarios/scenarios";
import { enterPin, launchApp, pressControl } from "../helpers/app-driver";

async function openSettings(pin?) {
  const app = await launchApp({ samples: [], pin });
  if (pin) await enterPin(pin);
  await pressControl("Settings");
  return app;
}

const togglePinLock = () => pressControl("PIN lock", "switch");

async function setNewPin(firstEntry, secondEntry = firstEntry) {
  const app = await openSettings();
  await togglePinLock();
  await enterPin(firstEntry);
  await enterPin(secondEntry);
  return app;
}

test("a new PIN with leading zeros opens the gate after a restart", async () => {
  const app = await setNewPin("0042");

  await app.restartApp();
  await enterPin("0042");

  expect(screen.getByText("No diffusers yet")).toBeOnTheScreen();
});

test("the PIN is stored only as a salted hash", async () => {
  const app = await setNewPin("0042");

  const storedRecord = JSON.parse(app.secureStore.items.get("pin"));
  expect(Object.keys(storedRecord).sort()).toEqual([
    "failedAttempts",
    "formatVersion",
    "installId",
    "lockedUntil",
    "pinHash",
    "pinSalt",
  ]);
  expect(storedRecord.pinHash).toMatch(/^[0-9a-f]{64}$/);
});

test("two different entries set no PIN", async () => {
  const app = await setNewPin("1234", "1235");

  expect(
    screen.getByText("The two PINs didn’t match. Start again.")
  ).toBeOnTheScreen();
  expect(app.secureStore.items.size).toBe(0);
});

test("changing the PIN takes the current one, then the new one twice", async () => {
  const app = await openSettings(TEST_PIN);

  await pressControl("Change PIN");
  for (const pin of [TEST_PIN, "1111", "1111"]) await enterPin(pin);
  await app.restartApp();
  await enterPin("1111");

  expect(screen.getByText("No diffusers yet")).toBeOnTheScreen();
});

test("the current PIN turns the lock off", async () => {
  const app = await openSettings(TEST_PIN);

  await togglePinLock();
  await enterPin(TEST_PIN);
  await app.restartApp();

  expect(screen.getByText("No diffusers yet")).toBeOnTheScreen();
});

test("a wrong PIN in Settings counts on the gate's counter", async () => {
  const app = await openSettings(TEST_PIN);

  await togglePinLock();
  await enterPin("0000");
  await app.restartApp();
  await enterPin("0000");

  expect(screen.getByText("Wrong PIN. 3 tries left.")).toBeOnTheScreen();
});

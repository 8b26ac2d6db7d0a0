import { screen } from "@testing-library/react-native";
import { SCENARIOS, TEST_PIN } from "../../dev/scenarios/scenarios";
import { enterPin, getControl, launchApp, waitMs } from "../helpers/app-driver";

async function enterWrongPins(attemptCount) {
  const app = await launchApp(SCENARIOS["pin-enabled"]);
  for (let attempt = 0; attempt < attemptCount; attempt += 1)
    await enterPin("0000");
  return app;
}

const readCountdown = () =>
  /Try again in (\d+:\d\d)/.exec(
    screen.getByText(/Too many wrong PINs/).children.join("")
  )[1];

test("five wrong PINs lock the input for 60 s", async () => {
  await enterWrongPins(5);

  await waitMs(59_500);
  expect(getControl("1")).toBeDisabled();
  await waitMs(750);
  expect(getControl("1")).toBeEnabled();
});

test("four wrong PINs leave one try", async () => {
  await enterWrongPins(4);

  expect(screen.getByText("Wrong PIN. 1 try left.")).toBeOnTheScreen();
});

test("a wrong PIN plays the error haptic", async () => {
  const app = await enterWrongPins(1);

  expect(app.system.playHaptic).toHaveBeenLastCalledWith("error");
});

test("wrong PINs 5 to 10 lock for 60, 120, 240, 480, 900 and 900 s, across restarts", async () => {
  const app = await enterWrongPins(4);
  const countdowns = [];

  for (let attempt = 5; attempt <= 10; attempt += 1) {
    await enterPin("0000");
    await app.restartApp();
    countdowns.push(readCountdown());
    await app.restartApp(900_000);
  }

  expect(countdowns).toEqual([
    "1:00",
    "2:00",
    "4:00",
    "8:00",
    "15:00",
    "15:00",
  ]);
});

test("a correct PIN resets the count", async () => {
  const app = await enterWrongPins(4);
  await enterPin(TEST_PIN);
  await app.restartApp();

  await enterPin("0000");

  expect(screen.getByText("Wrong PIN. 4 tries left.")).toBeOnTheScreen();
});

test("a clock moved back does not lengthen the lock", async () => {
  const app = await enterWrongPins(5);

  await app.restartApp(-86_400_000);
  await waitMs(60_500);

  expect(getControl("1")).toBeEnabled();
});

test("an attempt that cannot be stored reveals no result", async () => {
  const app = await enterWrongPins(0);
  app.secureStore.faults.isFull = true;

  await enterPin(TEST_PIN);

  expect(
    screen.getByText("Couldn’t reach this phone’s secure storage. Try again.")
  ).toBeOnTheScreen();
});

test("a clock moved back after a lock has ended shows a countdown of at most the penalty", async () => {
  const app = await enterWrongPins(5);
  await waitMs(61_000);

  await app.visitBackground(-86_400_000);

  expect(readCountdown()).toBe("1:00");
});

import { screen } from "@testing-library/react-native";
import { SCENARIOS } from "../../dev/scenarios/scenarios";
import {
  getRowLabel,
  launchApp,
  openDetail,
  pressControl,
  waitForText,
} from "../helpers/app-driver";
import { createLobby, createSlots } from "../helpers/samples";

// Level 10 of the A309 is 30/60, a work fraction of 0.33; the nearest of the AF300 is level 2, 30/50.
const SOURCE = createLobby({
  model: "A309",
  intensityLevel: 10,
  slots: [{ start: "09:00", end: "14:00", tank: 2 }],
});
const TARGET = createLobby({
  model: "AF300 Smart",
  name: "Gym",
  intensityLevel: 4,
});

async function selectTarget(source = SOURCE) {
  const app = await launchApp([source, TARGET]);
  await openDetail();
  await pressControl("Copy schedule to…");
  await pressControl(/^Gym,/, "checkbox");
  return app;
}

test("one schedule reaches a whole space in three taps from detail", async () => {
  const app = await launchApp(SCENARIOS.hotel);
  await openDetail("Bar");

  await pressControl("Copy schedule to…");
  await pressControl("All in Floor 0", "checkbox");
  await pressControl("Copy to 6 diffusers");
  await waitForText("6 of 6 updated");

  expect([0, 1, 2, 3, 4, 5, 6].map(app.listDiffuserTimes)).toEqual(
    Array(7).fill(["08:00-20:00"])
  );
});

test("the adapted level and tank are shown before writing", async () => {
  await selectTarget();

  expect(
    screen.getByText("AF300 Smart · Intensity 2 of 4 Tank 1 instead of tank 2")
  ).toBeOnTheScreen();
});

test("another model gets the nearest level and tank 1", async () => {
  const app = await selectTarget();

  await pressControl("Copy to 1 diffuser");
  await waitForText("1 of 1 updated");

  expect(app.listDiffuserSlots(1)).toMatchObject([
    { tank: 1, start: "09:00", end: "14:00", level: 2 },
  ]);
});

test("a diffuser that is not reached keeps the copy as a pending schedule", async () => {
  const app = await selectTarget();
  await app.setFault("outOfRange", 1);

  await pressControl("Copy to 1 diffuser");
  await waitForText("0 of 1 updated; 1 out of range");
  await app.restartApp();

  expect(getRowLabel("Gym")).toContain("Schedule not saved");
});

test("an invalid schedule cannot be copied", async () => {
  await launchApp([
    createLobby({ slots: createSlots("09:00-14:00", "13:00-15:00") }),
    TARGET,
  ]);
  await openDetail();

  await pressControl("Copy schedule to…");

  expect(
    screen.getByText("This schedule can’t be copied yet")
  ).toBeOnTheScreen();
});

import { screen } from "@testing-library/react-native";
import {
  getRowLabel,
  launchApp,
  openDetail,
  openEditor,
  setTime,
} from "../helpers/app-driver";
import { createLobby, createSlots } from "../helpers/samples";

/** 100 ml, a work fraction of 0.25, 4 ml per work hour, 8 hours on 7 days. */
function createSample(overrides = {}) {
  const config = { capacityMl: 100, mlPerWorkHour: 4, levels: [[15, 45]] };
  return createLobby({
    config,
    intensityLevel: 1,
    oilPercents: [50],
    slots: createSlots("12:00-20:00"),
    ...overrides,
  });
}

test("detail shows 6 days left for 50 ml at 8 ml a day", async () => {
  await launchApp([createSample()]);

  await openDetail();

  expect(screen.getByText("6 days left")).toBeOnTheScreen();
});

test.each([
  [{}, "50% · 6 days left"],
  [{ oilPercents: [9] }, "9% · 1 day left"],
  [{ oilPercents: [7] }, "7% · Less than 1 day"],
  [{ oilPercents: [0] }, "0% · Empty"],
  [{ slots: [] }, "50% · —"],
])("with %j the list shows %j", async (overrides, summary) => {
  await launchApp([createSample(overrides)]);

  expect(screen.getByText(summary)).toBeOnTheScreen();
});

test("the editor's forecast follows the draft", async () => {
  await launchApp([createSample()]);
  await openEditor();

  await setTime(1, "end", "16:00");

  expect(screen.getByText("Oil: 12 days left")).toBeOnTheScreen();
});

test("the row of a two-tank diffuser shows the used tank that empties first", async () => {
  await launchApp([
    createSample({
      model: "A309",
      oilPercents: [5, 50],
      slots: [{ start: "12:00", end: "20:00", tank: 2 }],
    }),
  ]);

  expect(getRowLabel("Lobby")).toContain("Oil 50%, 6 days left");
});

test("a level reported by the diffuser replaces the estimate", async () => {
  const app = await launchApp([createSample()]);
  app.diffusers[0].memory.remainingMl = [24];

  await openDetail();

  expect(screen.getByLabelText("Oil 24%, 3 days left, Low")).toBeOnTheScreen();
});

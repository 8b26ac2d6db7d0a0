import { screen } from "@testing-library/react-native";
import {
  launchApp,
  openEditor,
  pressControl,
  saveSchedule,
  selectSegment,
} from "../helpers/app-driver";
import { createLobby, createSlots } from "../helpers/samples";

async function saveSlotPerTank() {
  // A work fraction of 0.25 at 2 ml/h, and 400 ml in each tank.
  const config = {
    levels: [
      [10, 90],
      [15, 45],
    ],
  };
  const app = await launchApp([
    createLobby({
      model: "A309",
      config,
      slots: createSlots("12:00-17:00", "18:00-22:00"),
    }),
  ]);
  await openEditor();
  await pressControl("Slot 2, Tank 2", "radio");
  await saveSchedule();
  return app;
}

test("each slot is written to its own tank only", async () => {
  const app = await saveSlotPerTank();

  expect(app.listDiffuserSlots()).toMatchObject([
    { tank: 1, index: 1, start: "12:00" },
    { tank: 2, index: 2, start: "18:00" },
  ]);
});

test("the read-back shows tank 2's slot as tank 2's", async () => {
  await saveSlotPerTank();

  expect(screen.getByText("12:00–17:00 · Tank 1")).toBeOnTheScreen();
  expect(screen.getByText("18:00–22:00 · Tank 2")).toBeOnTheScreen();
});

test("each tank shows its own days left", async () => {
  await saveSlotPerTank();

  expect(screen.getByLabelText("Tank 1 80%, 160 days left")).toBeOnTheScreen();
  expect(screen.getByLabelText("Tank 2 80%, 200 days left")).toBeOnTheScreen();
});

test("a preset mode has one tank picker", async () => {
  const app = await launchApp([createLobby({ model: "A309" })]);
  await openEditor();

  await selectSegment("Daytime");
  await pressControl("Tank 2", "radio");
  await saveSchedule();

  expect(app.listDiffuserSlots()).toMatchObject([
    { tank: 2, start: "08:00", end: "20:00" },
  ]);
});

test("a single-tank model has no tank picker", async () => {
  await launchApp([createLobby()]);

  await openEditor();

  expect(screen.queryByRole("radio", { name: /Tank/ })).toBeNull();
});

import { screen } from "@testing-library/react-native";
import {
  launchApp,
  openDetail,
  openEditor,
  pressControl,
  saveSchedule,
  selectSegment,
  setSlot,
  toggleWeekdays,
} from "../helpers/app-driver";
import { createLobby } from "../helpers/samples";

async function saveWorkWeekAndRestart() {
  const app = await launchApp([createLobby({ model: "HLS450+", slots: [] })]);
  await openEditor();
  await selectSegment("Custom");
  await setSlot(1, "18:00", "22:00");
  await pressControl("Add slot");
  await setSlot(2, "09:00", "14:00");
  await toggleWeekdays("Saturday", "Sunday");
  await pressControl("Increase: Intensity");
  await saveSchedule();
  await app.restartApp();
  return app;
}

test("the diffuser's log holds the schedule, sorted by start time", async () => {
  const app = await saveWorkWeekAndRestart();

  expect(app.listCommands("2a")).toEqual([
    "2a01020100010309000e003e0002000f0064",
    "2a010201000203120016003e0002000f0064",
  ]);
});

test("reopening detail reads back the same values", async () => {
  await saveWorkWeekAndRestart();

  await openDetail();

  for (const text of [
    "Custom · Mon–Fri",
    "09:00–14:00",
    "18:00–22:00",
    "Intensity 2 of 4",
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

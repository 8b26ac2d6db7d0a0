import { screen } from "@testing-library/react-native";
import { PALETTES } from "@/constants/colors";
import {
  getControl,
  getTimeCell,
  launchApp,
  openEditor,
  pressControl,
  setTime,
  waitMs,
} from "../helpers/app-driver";
import { createLobby, createSlots } from "../helpers/samples";

async function moveSecondSlotStart(time) {
  const app = await launchApp([
    createLobby({
      slots: createSlots("09:00-14:00", "14:30-15:00", "20:00-21:00"),
    }),
  ]);
  await openEditor();
  await setTime(2, "start", time);
  return app;
}

test("overlapping slots block Save", async () => {
  const app = await moveSecondSlotStart("13:00");

  await pressControl("Save");
  await waitMs(2_000);

  expect(getControl("Save")).toBeDisabled();
  expect(app.listCommands("2a")).toEqual([]);
});

test("both overlapping slots are highlighted, and no other", async () => {
  await moveSecondSlotStart("13:00");

  const highlight = { borderColor: PALETTES.light.danger };
  expect(getTimeCell(1, "start")).toHaveStyle(highlight);
  expect(getTimeCell(2, "start")).toHaveStyle(highlight);
  expect(getTimeCell(3, "start")).not.toHaveStyle(highlight);
});

test("the overlap is explained in words", async () => {
  await moveSecondSlotStart("13:00");

  expect(
    screen.getByText("Slots 1 and 2 overlap from 13:00 to 14:00")
  ).toBeOnTheScreen();
});

test("slots that touch can be saved", async () => {
  await moveSecondSlotStart("14:00");

  expect(getControl("Save")).toBeEnabled();
});

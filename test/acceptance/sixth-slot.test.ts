import { screen } from "@testing-library/react-native";
import {
  getControl,
  launchApp,
  openEditor,
  pressControl,
} from "../helpers/app-driver";
import { createLobby, createSlots, FIVE_RANGES } from "../helpers/samples";

test("with five slots the add control is disabled with a note", async () => {
  await launchApp([createLobby()]);
  await openEditor();

  for (let count = 1; count < 5; count += 1) await pressControl("Add slot");

  expect(getControl("Add slot")).toBeDisabled();
  expect(screen.getByText("Maximum 5 slots")).toBeOnTheScreen();
});

test("removing a slot enables the add control again", async () => {
  await launchApp([createLobby({ slots: createSlots(...FIVE_RANGES) })]);
  await openEditor();

  await pressControl("Remove slot 3");

  expect(getControl("Add slot")).toBeEnabled();
});

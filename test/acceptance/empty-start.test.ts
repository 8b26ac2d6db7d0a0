import { screen } from "@testing-library/react-native";
import { SCENARIOS } from "../../dev/scenarios/scenarios";
import { getControl, launchApp } from "../helpers/app-driver";

test("a fresh install shows the empty list with Add", async () => {
  await launchApp(SCENARIOS.empty);

  expect(screen.getByText("No diffusers yet")).toBeOnTheScreen();
  expect(getControl("Add diffuser")).toBeEnabled();
});

test("a fresh install asks for no PIN", async () => {
  await launchApp(SCENARIOS.empty);

  expect(screen.queryByText("Enter your PIN")).toBeNull();
});

test("a fresh install does not request Bluetooth permission", async () => {
  const app = await launchApp(SCENARIOS.empty);

  expect(app.simulation.store.getState().permission).toBe("undetermined");
});

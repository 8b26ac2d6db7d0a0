import { screen } from "@testing-library/react-native";
import { getRow, launchApp, pressControl } from "../helpers/app-driver";
import { createLobby } from "../helpers/samples";

test("a render error offers Restart, which returns to the saved list", async () => {
  const app = await launchApp([createLobby()]);
  Object.defineProperty(app.system, "appVersion", {
    get: () => {
      throw new Error("injected render fault");
    },
  });
  // React logs the error that the boundary caught.
  jest.spyOn(console, "error").mockImplementationOnce(() => {});
  await pressControl("Settings");
  await pressControl("About and compatible models");
  expect(screen.getByText("Something went wrong")).toBeOnTheScreen();

  await pressControl("Restart");

  expect(getRow("Lobby")).toBeOnTheScreen();
});

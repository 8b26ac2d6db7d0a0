import { screen } from "@testing-library/react-native";
import { PALETTES } from "@/constants/colors";
import { MODEL_CODES } from "@/domain/model-profiles";
import {
  launchApp,
  pressControl,
  pressRow,
  selectSegment,
  waitForText,
} from "../helpers/app-driver";
import { createLobby } from "../helpers/samples";

async function chooseSpanishAndDark() {
  const app = await launchApp([createLobby()]);
  await pressControl("Settings");
  await selectSegment("Dark");
  await selectSegment("Español");
  return app;
}

test("the labels switch to Spanish on a dark theme at once", async () => {
  await chooseSpanishAndDark();

  expect(screen.getByText("Bloqueo con PIN")).toHaveStyle({
    color: PALETTES.dark.text,
  });
});

test("the choice survives a restart", async () => {
  const app = await chooseSpanishAndDark();

  await app.restartApp();

  expect(screen.getByText("Difusores")).toHaveStyle({
    color: PALETTES.dark.text,
  });
});

test("the theme reaches the native parts", async () => {
  const app = await chooseSpanishAndDark();

  expect(app.system.setColorScheme).toHaveBeenLastCalledWith("dark");
  expect(app.system.setRootBackgroundColor).toHaveBeenLastCalledWith(
    PALETTES.dark.background
  );
});

test.each([
  ["es", "Aún no hay difusores"],
  ["fr", "No diffusers yet"],
])("a first run on a phone in %j shows %j", async (languageCode, text) => {
  await launchApp([], { languageCode });

  expect(screen.getByText(text)).toBeOnTheScreen();
});

test("weekday names follow the language", async () => {
  await launchApp([createLobby({ weekdays: 0b0011111 })], {
    languageCode: "es",
  });

  await pressRow("Lobby");

  expect(screen.getByText("A medida · lun–vie")).toBeOnTheScreen();
});

test("dates follow the language", async () => {
  const app = await launchApp([createLobby()], {
    languageCode: "es",
    floorInRange: 9,
  });
  await app.restartApp(3 * 3_600_000);

  await pressRow("Lobby");
  await waitForText(/Visto/);

  expect(
    screen.getByText(/Visto por última vez hace 3 horas\./)
  ).toBeOnTheScreen();
});

test("About shows the version and the nine models", async () => {
  await launchApp([]);
  await pressControl("Settings");

  await pressControl("About and compatible models");

  expect(screen.getByText("Version 1.2.3")).toBeOnTheScreen();
  expect(screen.getAllByText(/^\d tanks?$/)).toHaveLength(MODEL_CODES.length);
});

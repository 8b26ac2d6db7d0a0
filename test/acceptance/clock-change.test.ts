import { screen } from "@testing-library/react-native";
import {
  goBack,
  launchApp,
  openDetail,
  pressControl,
  waitForText,
} from "../helpers/app-driver";
import { createLobby } from "../helpers/samples";

const DAY_MS = 86_400_000;

/** Madrid moves from UTC+2 to UTC+1 on 25 October 2026. */
async function launchAfterClockChange() {
  jest.setSystemTime(Date.parse("2026-10-24T12:00:00+02:00"));
  const app = await launchApp([createLobby(), createLobby({ name: "Gym" })]);
  await app.visitBackground(DAY_MS);
  return app;
}

test("the list says how many diffusers run on the old time", async () => {
  await launchAfterClockChange();

  expect(
    screen.getByText("2 diffusers are running on the old time")
  ).toBeOnTheScreen();
});

test("one run sets every outdated clock to local time", async () => {
  const app = await launchAfterClockChange();

  await pressControl("Update clocks");
  await waitForText("2 of 2 updated");
  await pressControl("Done");

  expect(
    app.diffusers.map(({ memory }) => Math.round(memory.clockOffsetMs / 60_000))
  ).toEqual([60, 60]);
  expect(screen.queryByText(/old time/)).toBeNull();
});

test("an ordinary connect updates that diffuser's clock", async () => {
  await launchAfterClockChange();

  await openDetail();
  await goBack();

  expect(
    screen.getByText("1 diffuser is running on the old time")
  ).toBeOnTheScreen();
});

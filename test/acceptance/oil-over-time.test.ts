import { screen } from "@testing-library/react-native";
import {
  launchApp,
  openDetail,
  openEditor,
  pressControl,
  renderApp,
  saveSchedule,
  setTime,
  waitForText,
} from "../helpers/app-driver";
import { createLobby, createSlots } from "../helpers/samples";
import { createEnvironment } from "../helpers/environment";

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;

/** A 100 ml tank that only the app's estimate counts down, at 1 ml for each scheduled hour. */
async function launchEstimated(range, oilPercent, overrides = {}) {
  const sample = createLobby({
    model: "A323",
    config: { tracksOil: false, levels: [[15, 45]] },
    intensityLevel: 1,
    slots: createSlots(range),
    oilPercents: [oilPercent],
    ...overrides,
  });
  const environment = await createEnvironment({ samples: [sample] });
  const record = environment.readStoredRecord();
  record.reportedProfile.tanks = [
    {
      tank: 1,
      capacityMl: { value: 100, source: "user" },
      mlPerWorkHour: { value: 4, source: "user" },
    },
  ];
  environment.keyValueStore.items.set(
    environment.findRecordKey(0),
    JSON.stringify(record)
  );
  return renderApp(environment);
}

async function switchPowerAt(app, isoTime, expectedText) {
  await app.restartApp(Date.parse(isoTime) - Date.now());
  await openDetail();
  await pressControl("Power", "switch");
  await waitForText(expectedText);
}

test("a diffuser switched off for 14 days uses no oil", async () => {
  const app = await launchEstimated("12:00-16:00", 80, { isOn: false });

  await app.restartApp(14 * DAY_MS);

  expect(screen.getByText("80% · 20 days left")).toBeOnTheScreen();
});

test("a new schedule does not rewrite past use", async () => {
  const app = await launchEstimated("12:00-14:00", 100);
  await app.restartApp(14 * DAY_MS);

  await openEditor();
  await setTime(1, "end", "20:00");
  await saveSchedule();

  expect(screen.getByLabelText("Oil 72%, 9 days left")).toBeOnTheScreen();
});

test("switching off outside the schedule every night still counts a full week", async () => {
  jest.setSystemTime(Date.parse("2026-05-11T07:00:00+02:00"));
  const app = await launchEstimated("08:00-20:00", 100);

  for (let day = 11; day < 18; day += 1) {
    await switchPowerAt(app, `2026-05-${day}T21:00:00+02:00`, "Off");
    await switchPowerAt(app, `2026-05-${day + 1}T07:00:00+02:00`, "On");
  }

  expect(screen.getByText("16%")).toBeOnTheScreen();
});

test.each([1, 14])(
  "opening the app %i times in a week gives the same level",
  async (openCount) => {
    const app = await launchEstimated("09:00-13:00", 100);

    for (let count = 0; count < openCount; count += 1)
      await app.restartApp((7 * DAY_MS) / openCount);

    expect(screen.getByText(/^72% · /)).toBeOnTheScreen();
  }
);

test("the app's estimate agrees with a diffuser's own countdown", async () => {
  const app = await launchApp([
    createLobby({
      intensityLevel: 20,
      weekdays: 0b0011111,
      oilPercents: [100],
      slots: createSlots("09:00-17:00"),
    }),
  ]);
  await app.restartApp(21 * DAY_MS);
  expect(screen.getByText(/^79% · /)).toBeOnTheScreen();

  await openDetail();

  expect(screen.getByText("79%")).toBeOnTheScreen();
});

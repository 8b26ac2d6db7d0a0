import { screen } from "@testing-library/react-native";
import {
  getRowLabel,
  launchApp,
  listTexts,
  moveSlider,
  openDetail,
  pressControl,
  pressRow,
  selectSegment,
  typeText,
  waitForText,
} from "../helpers/app-driver";
import { createLobby } from "../helpers/samples";

async function launchOnRefill(overrides?, simulationState?) {
  const app = await launchApp([createLobby(overrides)], simulationState);
  await pressRow("Lobby");
  await pressControl("Refill / reset oil");
  return app;
}

async function saveLevel() {
  await pressControl("Save level");
  await waitForText("Oil level saved");
}

test("a refill on a diffuser that tracks oil survives a reconnect", async () => {
  const app = await launchOnRefill();
  await pressControl("Full", "radio");
  await saveLevel();

  await app.restartApp();
  await openDetail();

  expect(screen.getByText("100%")).toBeOnTheScreen();
});

test.each([
  [0, 0],
  [37, 370],
])("%i %% is written as %i ml", async (oilPercent, expectedMl) => {
  const app = await launchOnRefill();

  await moveSlider("Oil level", oilPercent);
  await saveLevel();

  expect(app.diffusers[0].memory.remainingMl).toEqual([expectedMl]);
});

test("the volume and the days left follow the control", async () => {
  await launchOnRefill({
    config: { capacityMl: 100, mlPerWorkHour: 4, levels: [[15, 45]] },
    intensityLevel: 1,
  });

  await pressControl("50%", "radio");

  expect(screen.getByText("50 of 100 ml · 12 days left")).toBeOnTheScreen();
});

test("refilling tank 2 leaves tank 1 alone", async () => {
  const app = await launchOnRefill({ model: "A309" });

  await selectSegment("Tank 2");
  await pressControl("Full", "radio");
  await saveLevel();

  expect(app.diffusers[0].memory.remainingMl).toEqual([400, 500]);
});

test.each(["outOfRange", "refuse"])(
  "with fault %s a tracked refill is not saved and says so",
  async (fault) => {
    const app = await launchOnRefill();
    await app.setFault(fault);

    await pressControl("Full", "radio");
    await pressControl("Save level");
    await waitForText("Oil level not saved");

    expect(app.readStoredRecord().tankLevels[0].percent).toBe(80);
  }
);

describe("a diffuser that does not track oil", () => {
  const launchUntracked = (simulationState?) =>
    launchOnRefill({ model: "AF300 Smart" }, simulationState);

  test("a refill needs no connection", async () => {
    const app = await launchUntracked({ floorInRange: 9 });

    await pressControl("Full", "radio");
    await saveLevel();
    await app.restartApp();

    expect(getRowLabel("Lobby")).toContain("Oil 100%");
  });

  test("the tank size and a rate with a decimal comma replace the rough estimate", async () => {
    await launchUntracked();

    await typeText("Tank size (ml)", " 150 ");
    await typeText("Oil use (ml per hour of misting)", "1,6");
    await saveLevel();

    // 120 ml at 1.6 ml/h × 30/80 × 4 h.
    expect(screen.getByText("50 days left")).toBeOnTheScreen();
    expect(screen.queryByText(/Rough estimate/)).toBeNull();
  });

  test("a rate outside the limits is refused with the limits", async () => {
    await launchUntracked();

    await typeText("Oil use (ml per hour of misting)", "0");
    await pressControl("Save level");

    expect(
      screen.getByText("Enter a number from 0.01 to 100.")
    ).toBeOnTheScreen();
  });
});

describe("refill list", () => {
  const config = { capacityMl: 100, mlPerWorkHour: 4, levels: [[15, 45]] };
  const createRoom = (name, oilPercent) =>
    createLobby({ name, config, intensityLevel: 1, oilPercents: [oilPercent] });

  async function launchOnRefillList() {
    const app = await launchApp([
      createRoom("Bar", 90),
      createRoom("Gym", 28),
      createRoom("Spa", 8),
    ]);
    await pressControl("Open refill list");
    return app;
  }

  test.each([
    [28, 1],
    [32, 0],
  ])(
    "at %i ml and 4 ml a day the list has %i banner",
    async (oilPercent, bannerCount) => {
      await launchApp([createRoom("Bar", oilPercent)]);

      expect(
        screen.queryAllByText("1 tank runs out within 7 days")
      ).toHaveLength(bannerCount);
    }
  );

  test("all tanks are ordered by days left, with the millilitres needed", async () => {
    await launchOnRefillList();

    expect(
      listTexts().filter((text) => /^(Bar|Gym|Spa|Needs .*)$/.test(text))
    ).toEqual([
      "Spa",
      "Needs 92 ml",
      "Gym",
      "Needs 72 ml",
      "Bar",
      "Needs 10 ml",
    ]);
  });

  test("Filled writes a full tank and confirms it on the row", async () => {
    const app = await launchOnRefillList();

    await pressControl("Filled: Spa");
    await waitForText("Saved as full");

    expect(app.diffusers[2].memory.remainingMl).toEqual([100]);
  });

  test("Filled shows a failure on the row", async () => {
    const app = await launchOnRefillList();
    await app.setFault("outOfRange", 2);

    await pressControl("Filled: Spa");
    await waitForText("Oil level not saved");

    expect(
      screen.getByText("Spa is out of range. Move closer and try again.")
    ).toBeOnTheScreen();
  });
});

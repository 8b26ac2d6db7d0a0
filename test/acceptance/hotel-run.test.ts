import { screen } from "@testing-library/react-native";
import { SCENARIOS, TEST_PIN } from "../../dev/scenarios/scenarios";
import {
  enterPin,
  goBack,
  launchApp,
  openDetail,
  pressControl,
  pressRow,
  waitForText,
  waitUntil,
} from "../helpers/app-driver";
import { createLobby } from "../helpers/samples";

const NEARBY_DONE = "The nearby diffusers are done";

test("closing all six floors ends in one report of 40 of 40", async () => {
  const app = await launchApp(SCENARIOS.hotel);
  await pressControl("All off");

  for (let floor = 1; floor < 6; floor += 1) {
    await waitForText(NEARBY_DONE);
    await pressControl("Stop");
    await app.setSimulation({ floorInRange: floor });
    await pressControl(/^Retry \d+$/);
  }
  await waitForText("Done");

  expect(screen.getByText("40 of 40 updated")).toBeOnTheScreen();
  expect(app.diffusers.filter((_, index) => app.isDiffuserOn(index))).toEqual(
    []
  );
});

test("the nearby diffusers go first, wherever they are in the list", async () => {
  await launchApp(SCENARIOS.hotel, { floorInRange: 5 });

  await pressControl("All off");
  await waitForText(NEARBY_DONE);
  await pressControl("Stop");

  expect(screen.getByText("6 of 40 updated; 34 not tried")).toBeOnTheScreen();
});

describe("an unfinished run", () => {
  const samples = [
    createLobby({ name: "Bar" }),
    createLobby({ name: "Gym", config: { floor: 1 } }),
    createLobby({ config: { floor: 1 } }),
  ];
  const REPORT = "1 of 3 updated; 2 not tried";

  async function reachUndiscovered(pin?) {
    const app = await launchApp({ samples, pin, floorInRange: 0 });
    if (pin) await enterPin(pin);
    await pressControl("All off");
    await waitForText(NEARBY_DONE);
    return app;
  }

  async function leaveUnfinished() {
    const app = await reachUndiscovered();
    await goBack();
    return app;
  }

  test("the background stops it and keeps its results", async () => {
    const app = await reachUndiscovered();

    await app.visitBackground(5_000);

    expect(screen.getByText(REPORT)).toBeOnTheScreen();
  });

  test("it survives the PIN gate as a banner", async () => {
    const app = await reachUndiscovered(TEST_PIN);

    await app.visitBackground(60_000);
    await enterPin(TEST_PIN);

    expect(screen.getByText(REPORT)).toBeOnTheScreen();
  });

  test("after a restart, Continue runs only what remains", async () => {
    const app = await reachUndiscovered();
    await app.restartApp();
    await app.setSimulation({ floorInRange: null });

    await pressControl("Continue");
    await waitForText("3 of 3 updated");

    expect(app.listCommands("21", 0)).toHaveLength(1);
  });

  test("a dismissed banner stays dismissed", async () => {
    const app = await leaveUnfinished();

    await pressControl("Dismiss");
    await app.restartApp();

    expect(screen.queryByText("Continue")).toBeNull();
  });

  test.each([
    [11, 1],
    [12, 0],
  ])("after %i hours there is %i banner", async (hourCount, bannerCount) => {
    const app = await leaveUnfinished();

    await app.restartApp(hourCount * 3_600_000);

    expect(screen.queryAllByText("Continue")).toHaveLength(bannerCount);
  });

  test("a new run replaces it", async () => {
    const app = await leaveUnfinished();
    await app.setSimulation({ floorInRange: null });

    await pressControl("All on");
    await waitForText("3 of 3 updated");
    await pressControl("Done");

    expect(screen.queryByText("Continue")).toBeNull();
  });

  test("forgetting a diffuser takes it out", async () => {
    await leaveUnfinished();

    await pressRow("Gym");
    await pressControl("Forget");
    await pressControl("Forget diffuser");

    expect(screen.getByText("1 of 2 updated; 1 not tried")).toBeOnTheScreen();
  });

  test("switching a diffuser by hand takes it out", async () => {
    const app = await leaveUnfinished();
    await app.setSimulation({ floorInRange: null });

    await openDetail("Gym");
    await pressControl("Power", "switch");
    await waitUntil(() => !app.isDiffuserOn(1));
    await goBack();

    expect(screen.getByText("1 of 2 updated; 1 not tried")).toBeOnTheScreen();
  });
});

import { screen } from "@testing-library/react-native";
import { SCENARIOS } from "../../dev/scenarios/scenarios";
import {
  applyChange,
  getRowLabel,
  launchApp,
  listTexts,
  pressControl,
  pressRow,
  typeText,
  waitForText,
  waitMs,
} from "../helpers/app-driver";
import { createLobby } from "../helpers/samples";

const createRooms = (count) =>
  Array.from({ length: count }, (_, index) =>
    createLobby({ name: `Room ${index}` })
  );

describe("range", () => {
  test("a diffuser that the scan saw is in range", async () => {
    await launchApp([createLobby()]);

    await waitMs(1_000);

    expect(getRowLabel("Lobby")).toContain("In range");
  });

  test("a diffuser is out of range only once a whole scan has missed it", async () => {
    await launchApp([createLobby()], { floorInRange: 9 });
    await waitMs(9_000);
    expect(getRowLabel("Lobby")).toContain("Checking…");

    await waitMs(1_000);

    expect(getRowLabel("Lobby")).toContain("Out of range");
  });

  test("without permission the list neither scans nor prompts", async () => {
    const app = await launchApp([createLobby()], {
      permission: "undetermined",
    });

    await waitMs(1_000);

    expect(getRowLabel("Lobby")).toContain("Not checked");
    expect(app.simulation.store.getState().permission).toBe("undetermined");
  });

  test("pull-to-refresh scans again", async () => {
    const app = await launchApp([createLobby()], { floorInRange: 9 });
    await waitForText("Out of range");
    await app.setSimulation({ floorInRange: null });

    await applyChange(
      screen.root.findAll((node) => node.props.onRefresh)[0].props.onRefresh
    );
    await waitMs(1_000);

    expect(getRowLabel("Lobby")).toContain("In range");
  });

  test("the list never connects", async () => {
    const app = await launchApp([createLobby()]);

    await waitMs(11_000);

    expect(app.diffusers[0].memory.log).toEqual([]);
  });
});

describe("spaces", () => {
  const samples = [
    createLobby({ name: "Bar", spaceLabel: "Café" }),
    createLobby({ name: "Gym", spaceLabel: "Spa" }),
    createLobby({ spaceLabel: "cafe" }),
  ];

  test("labels that differ in case or accents form one section", async () => {
    await launchApp(samples);

    expect(
      listTexts().filter((text) => /^(caf.|spa|bar|gym|lobby)$/i.test(text))
    ).toEqual(["Café", "Bar", "Lobby", "Spa", "Gym"]);
  });

  test("a space is switched off by itself", async () => {
    const app = await launchApp(samples);

    await pressControl("Turn off Café");
    await waitForText("2 of 2 updated");

    expect([0, 1, 2].map(app.isDiffuserOn)).toEqual([false, true, false]);
  });

  test("naming offers the existing labels", async () => {
    const app = await launchApp(samples);
    await pressRow("Bar");
    await pressControl("Rename");

    await pressControl("Use space Spa", "radio");
    await pressControl("Save");

    expect(app.readStoredRecord().diffuser.spaceLabel).toBe("Spa");
  });
});

describe("search", () => {
  test.each([
    [8, 0],
    [9, 1],
  ])("%i diffusers have %i search field", async (diffuserCount, fieldCount) => {
    await launchApp(createRooms(diffuserCount));

    expect(screen.queryAllByLabelText("Search diffusers")).toHaveLength(
      fieldCount
    );
  });

  test("it ignores case and accents", async () => {
    await launchApp(SCENARIOS.hotel);

    await typeText("Search diffusers", " SAÚNA ");

    expect(screen.getByText("Sauna lounge")).toBeOnTheScreen();
    expect(screen.queryByText("Bar")).toBeNull();
  });

  test("it says when nothing matches", async () => {
    await launchApp(SCENARIOS.hotel);

    await typeText("Search diffusers", "roof");

    expect(
      screen.getByText("No diffuser, space or model matches “roof”.")
    ).toBeOnTheScreen();
  });
});

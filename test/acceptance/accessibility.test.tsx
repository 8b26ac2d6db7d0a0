import { render, screen } from "@testing-library/react-native";
import { Dimensions, Pressable } from "react-native";
import { SCENARIOS } from "../../dev/scenarios/scenarios";
import {
  enterPin,
  getRowLabel,
  launchApp,
  openDetail,
  openEditor,
  pressControl,
  pressRow,
  selectDiscovered,
  setTime,
  waitForText,
  waitMs,
} from "../helpers/app-driver";
import { createLobby } from "../helpers/samples";

/** Native controls whose role the platform supplies. */
const NATIVE_CONTROL_TYPES = [
  "TextInput",
  "RCTSwitch",
  "AndroidSwitch",
  "RNCSegmentedControl",
  "RNCSlider",
];

function listControlsWithoutRoleOrLabel() {
  return screen.root
    .findAll(
      (node) =>
        typeof node.type === "string" &&
        (NATIVE_CONTROL_TYPES.includes(node.type) || node.props.onClick)
    )
    .filter(({ type, props }) => {
      const hasRole =
        NATIVE_CONTROL_TYPES.includes(type) ||
        props.role ||
        props.accessibilityRole;
      return !hasRole || !(props.accessibilityLabel || props["aria-label"]);
    })
    .map(({ type }) => type);
}

async function openFromDetail(label, name = "Living room") {
  await pressRow(name);
  await pressControl(label);
}

const SCREEN_PATHS = {
  list: async () => {},
  naming: async () => {
    await pressControl("Add diffuser");
    await waitForText("Added");
    await pressControl(/^AF300 Smart, \w+ signal/);
    await waitForText("Ready to add");
  },
  "login code": async () => {
    await pressControl("Add diffuser");
    await selectDiscovered("SA_Locked");
    await waitForText("Enter the diffuser’s code");
  },
  "time grid": async () => {
    await openFromDetail("Edit schedule");
    await pressRow("Slot 1 end");
  },
  "slot overrides": async () => {
    await openFromDetail("Edit schedule");
    await pressControl("Days and intensity of slot 1");
  },
  refill: () => openFromDetail("Refill / reset oil", "Hallway"),
  copy: () => openFromDetail("Copy schedule to…"),
  rename: () => openFromDetail("Rename"),
  forget: () => openFromDetail("Forget"),
  "bulk run": () => pressControl("All off"),
  settings: () => pressControl("Settings"),
};

describe.each([1, 2])("at font scale %i", (fontScale) => {
  beforeEach(() =>
    Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } })
  );

  test.each(Object.keys(SCREEN_PATHS))(
    "every control on the %s screen has a role and a label",
    async (name) => {
      await launchApp(SCENARIOS.home);

      await SCREEN_PATHS[name]();

      expect(listControlsWithoutRoleOrLabel()).toEqual([]);
    }
  );
});

test("every control on the PIN gate has a role and a label", async () => {
  await launchApp(SCENARIOS["pin-enabled"]);

  expect(listControlsWithoutRoleOrLabel()).toEqual([]);
});

test("every control on the refill list has a role and a label", async () => {
  await launchApp(SCENARIOS.hotel);

  await pressControl("Open refill list");

  expect(listControlsWithoutRoleOrLabel()).toEqual([]);
});

test("the audit reports a control without a label", () => {
  render(<Pressable role="button" onPress={() => {}} />);

  expect(listControlsWithoutRoleOrLabel()).toHaveLength(1);
});

test("a list row is one full sentence", async () => {
  await launchApp(SCENARIOS.home);

  await waitMs(1_000);

  expect(getRowLabel("Bedroom")).toBe(
    "Bedroom, Upstairs, ANW (Scenta XL), Off, In range, Oil 58%, 251 days left"
  );
});

test("the week chart has a text equivalent", async () => {
  await launchApp([createLobby({ weekdays: 0b1 })]);

  await openDetail();

  expect(screen.getByRole("img")).toHaveAccessibleName(
    /^Week\. Monday: 18:00 to 22:00\. Tuesday: resting\./
  );
});

test("the intensity slider has a spoken value", async () => {
  await launchApp([createLobby({ model: "HLS450+" })]);

  await openEditor();

  expect(screen.getByLabelText("Intensity")).toHaveAccessibilityValue({
    text: "Intensity 2 of 4, 15 s on, 100 s off",
  });
});

test.each([
  ["Connected", SCENARIOS.home, () => openDetail("Hallway")],
  [
    "Wrong PIN. 4 tries left.",
    SCENARIOS["pin-enabled"],
    () => enterPin("0000"),
  ],
  [
    "3 of 3 updated",
    SCENARIOS.home,
    () => pressControl("All on").then(() => waitForText("Done")),
  ],
  [
    "Slots 1 and 2 overlap from 13:00 to 14:00",
    SCENARIOS.home,
    () => openEditor("Living room").then(() => setTime(2, "start", "13:00")),
  ],
])("%j is announced", async (text, scenario, performSteps) => {
  const app = await launchApp(scenario);

  await performSteps();

  expect(app.system.announceText).toHaveBeenCalledWith(text);
});

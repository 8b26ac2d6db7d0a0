import { fireEvent, screen } from "@testing-library/react-native";
import { replaceStoredSlots } from "../../dev/simulation/diffuser-memory";
import {
  applyChange,
  getControl,
  getTimeCell,
  goBack,
  launchApp,
  moveSlider,
  openEditor,
  pressControl,
  pressRow,
  saveSchedule,
  selectSegment,
  setSlot,
  setTime,
  toggleWeekdays,
  waitForText,
  waitMs,
} from "../helpers/app-driver";
import {
  createLobby,
  createSlots,
  FIVE_RANGES,
  FOREIGN_SLOT,
} from "../helpers/samples";

async function launchOnEditor(overrides?) {
  const app = await launchApp([createLobby(overrides)]);
  await openEditor();
  return app;
}

test.each([
  ["Daytime", "08:00-20:00"],
  ["24 h", "00:00-23:59"],
])(
  "mode %s is written as %s and read back as that mode",
  async (mode, expectedTimes) => {
    const app = await launchOnEditor();

    await selectSegment(mode);
    await saveSchedule();

    expect(app.listDiffuserTimes()).toEqual([expectedTimes]);
    expect(screen.getByText(`${mode} · Every day`)).toBeOnTheScreen();
  }
);

test("a preset mode shows no slots", async () => {
  await launchOnEditor();

  await selectSegment("Daytime");

  expect(screen.queryByRole("button", { name: /^Slot 1/ })).toBeNull();
});

test("switching mode and back keeps the custom slots", async () => {
  await launchOnEditor();

  await selectSegment("24 h");
  await selectSegment("Custom");

  expect(getTimeCell(1, "start")).toHaveTextContent("18:00");
});

test("an end time offers 24:00", async () => {
  await launchOnEditor();

  await pressRow("Slot 1 end");
  await pressControl("24:00 · end of day", "radio");

  expect(getTimeCell(1, "end")).toHaveTextContent("24:00");
});

test("the slider sets the intensity", async () => {
  const app = await launchOnEditor();

  await moveSlider("Intensity", 17);
  await saveSchedule();

  expect(app.listDiffuserSlots()).toMatchObject([{ level: 17 }]);
});

test("with no weekday the editor offers to switch the diffuser off instead", async () => {
  const app = await launchOnEditor({ weekdays: 0b1 });
  await toggleWeekdays("Monday");
  expect(getControl("Save")).toBeDisabled();

  await pressControl("Switch off instead");
  await waitForText("Switched off");

  expect(app.isDiffuserOn()).toBe(false);
});

test("Save leaves the power off and says so", async () => {
  const app = await launchOnEditor({ isOn: false });

  await toggleWeekdays("Sunday");
  await saveSchedule();

  expect(app.isDiffuserOn()).toBe(false);
  expect(
    screen.getByText(/won’t run until you switch it on/)
  ).toBeOnTheScreen();
});

test("a double tap on Save writes once", async () => {
  const app = await launchOnEditor();
  await toggleWeekdays("Sunday");
  const saveButton = getControl("Save");

  await applyChange(() => [
    fireEvent.press(saveButton),
    fireEvent.press(saveButton),
  ]);
  await waitMs(5_000);

  expect(app.listCommands("2a")).toHaveLength(1);
  expect(app.listCommands("21")).toHaveLength(2);
});

test("the reconnect of a read-back is not shown as a lost connection", async () => {
  const app = await launchOnEditor({ model: "HLS450+" });
  await toggleWeekdays("Sunday");
  app.system.announceText.mockClear();

  await saveSchedule();

  expect(app.system.announceText.mock.calls).toEqual([
    ["Schedule saved and confirmed by the diffuser"],
  ]);
});

describe("leaving", () => {
  test("without edits it asks nothing", async () => {
    await launchOnEditor();

    await goBack();

    expect(getControl("Edit schedule")).toBeOnTheScreen();
  });

  test.each([
    ["Keep editing", "07:00"],
    ["Discard", "18:00"],
  ])("with edits, %j leaves the start at %s", async (choice, expectedTime) => {
    await launchOnEditor();
    await setTime(1, "start", "07:00");
    await goBack();

    await pressControl(choice);
    if (choice === "Discard") await pressControl("Edit schedule");

    expect(getTimeCell(1, "start")).toHaveTextContent(expectedTime);
  });
});

describe("when the read arrives after the editor has opened", () => {
  async function openEditorBeforeRead() {
    const app = await launchApp([createLobby()]);
    replaceStoredSlots(app.diffusers[0].config, app.diffusers[0].memory, [
      FOREIGN_SLOT,
    ]);
    await pressRow("Lobby");
    await pressControl("Edit schedule");
  }

  test("an untouched draft follows the diffuser", async () => {
    await openEditorBeforeRead();

    await waitMs(3_000);

    expect(getTimeCell(1, "start")).toHaveTextContent("05:00");
  });

  test("an edited draft is kept", async () => {
    await openEditorBeforeRead();
    await setTime(1, "start", "17:00");

    await waitMs(3_000);

    expect(getTimeCell(1, "start")).toHaveTextContent("17:00");
  });

  test("saving an edited draft asks before replacing the other phone's slot", async () => {
    await openEditorBeforeRead();
    await setTime(1, "start", "17:00");

    await pressControl("Save");
    await waitMs(3_000);

    expect(screen.getByText("Changed on another phone")).toBeOnTheScreen();
  });
});

describe("overrides", () => {
  test("a shop saves Mon–Fri 09:00–20:00 with Sat 10:00–14:00", async () => {
    const app = await launchOnEditor({
      weekdays: 0b0011111,
      slots: createSlots("09:00-20:00"),
    });
    await pressControl("Add slot");
    await setSlot(2, "10:00", "14:00");

    await pressControl("Days and intensity of slot 2");
    await toggleWeekdays(
      ...[
        "Saturday",
        "Monday",
        "Tuesday",
        "Wednesday",
        "Thursday",
        "Friday",
      ].map((name) => `Slot 2, ${name}`)
    );
    await saveSchedule();

    expect(app.listDiffuserSlots()).toMatchObject([
      { start: "09:00", end: "20:00", weekdays: 0x3e },
      { start: "10:00", end: "14:00", weekdays: 0x40 },
    ]);
  });

  test("a slot can have its own intensity", async () => {
    const app = await launchOnEditor({
      slots: createSlots("09:00-14:00", "18:00-22:00"),
    });

    await pressControl("Days and intensity of slot 2");
    await moveSlider("Slot 2, Intensity", 9);
    await saveSchedule();

    expect(app.listDiffuserSlots()).toMatchObject([{ level: 2 }, { level: 9 }]);
  });
});

describe("split at midnight", () => {
  test("Fri and Sat 20:00–03:00 continues on Sat and Sun", async () => {
    const app = await launchOnEditor({ weekdays: 0b0110000 });
    await setSlot(1, "20:00", "03:00");

    await pressControl("Split at midnight");
    await saveSchedule();

    expect(app.listDiffuserSlots()).toMatchObject([
      { start: "00:00", end: "03:00", weekdays: 0x41 },
      { start: "20:00", end: "23:59", weekdays: 0x60 },
    ]);
  });

  test("with five slots it says why it cannot split", async () => {
    await launchOnEditor({ slots: createSlots(...FIVE_RANGES) });

    await setSlot(5, "20:00", "00:30");

    expect(
      screen.getByText(
        /can’t be split at midnight because all 5 slots are in use/
      )
    ).toBeOnTheScreen();
    expect(screen.queryByText("Split at midnight")).toBeNull();
  });
});

import {
  changeMemory,
  failSave,
  goBack,
  LIVING_ROOM,
  openDetail,
  openEditor,
  openFromDetail,
} from "../steps";

async function openWithMemory(preview, changes) {
  await preview.openScenario("home");
  await changeMemory(preview, changes);
  await preview.openDetail("Living room");
}

function createSlotFrames(firstSlotFields) {
  const createFrame = (tank, index) => [
    0x4a,
    tank,
    2,
    1,
    0,
    index,
    ...(tank === 1 && index === 1 ? firstSlotFields : Array(12).fill(0)),
  ];
  return [1, 2].map((tank) =>
    [1, 2, 3, 4, 5].map((index) => createFrame(tank, index))
  );
}

const OVERNIGHT_CUSTOM_TIMING = createSlotFrames([
  3, 21, 7, 2, 0, 0x60, 1, 1, 0, 20, 1, 44,
]);

export const DETAIL_AND_EDITOR_STATES = {
  "detail-diffusing-two-tanks": openDetail,
  "detail-rough-estimate": (preview) => openDetail(preview, "Hallway"),
  "detail-off": (preview) => openDetail(preview, "Bedroom"),
  "detail-resting-custom-timing": (preview) =>
    openWithMemory(preview, { slotFrames: OVERNIGHT_CUSTOM_TIMING }),
  "detail-no-schedule": (preview) =>
    openWithMemory(preview, {
      slotFrames: createSlotFrames(Array(12).fill(0)),
    }),
  "detail-low-and-empty": (preview) =>
    openWithMemory(preview, { remainingMl: [6, 0] }),
  "detail-connecting": async (preview) => {
    await preview.openScenario("home");
    await preview.setFault(LIVING_ROOM, "outOfRange");
    await preview.findRow("Living room").click();
  },
  "detail-out-of-range": async (preview) => {
    await DETAIL_AND_EDITOR_STATES["detail-connecting"](preview);
    await preview.advanceTime(11_000);
    await preview.waitForText(preview.t("detail.outOfRangeHelp"));
  },
  "detail-bluetooth-off": async (preview) => {
    await openDetail(preview);
    await preview.setSimulation({ isBluetoothOn: false });
  },
  "detail-switching": async (preview) => {
    await openDetail(preview);
    await preview.setFault(LIVING_ROOM, "slow");
    await preview.pressControl(preview.t("power.label"), "switch");
  },
  "detail-saved": async (preview) => {
    await openEditor(preview, "Bedroom");
    await preview.pressControl(preview.t("weekdays.long.sun"), "checkbox");
    await preview.pressControl(preview.t("common.save"));
    await preview.waitForText(preview.t("detail.scheduleSaved"));
  },
  "detail-unsaved-draft": async (preview) => {
    await failSave(preview);
    await goBack(preview);
  },
  "detail-discard-draft": async (preview) => {
    await DETAIL_AND_EDITOR_STATES["detail-unsaved-draft"](preview);
    await preview.pressControl(preview.t("common.discard"));
  },
  "detail-rename": (preview) => openFromDetail(preview, "detail.rename"),
  "detail-forget": (preview) => openFromDetail(preview, "detail.forget"),
  "editor-custom-tank-picker": openEditor,
  "editor-daytime": (preview) => openEditor(preview, "Hallway"),
  "editor-all-day": async (preview) => {
    await openEditor(preview);
    await preview.selectSegment(preview.t("schedule.mode.allday"));
  },
  "editor-time-grid": async (preview) => {
    await openEditor(preview, "Bedroom");
    await preview.openTimeGrid(1, "end");
  },
  "editor-five-slots": async (preview) => {
    await openEditor(preview);
    for (let count = 0; count < 3; count += 1)
      await preview.pressControl(preview.t("schedule.addSlot"));
  },
  "editor-overlap": async (preview) => {
    await openEditor(preview);
    await preview.setTime(2, "start", "13:00");
  },
  "editor-end-before-start": async (preview) => {
    await openEditor(preview, "Bedroom");
    await preview.setTime(1, "end", "03:00");
  },
  "editor-slot-overrides": async (preview) => {
    await openEditor(preview);
    await preview.pressControl(
      preview.t("schedule.slotOptions", { number: 2 })
    );
    await preview.pressControl(
      `${preview.t("schedule.slotName", { number: 2 })}, ${preview.t("weekdays.long.sat")}`,
      "checkbox"
    );
  },
  "editor-no-weekday": async (preview) => {
    await openEditor(preview);
    for (const key of ["mon", "tue", "wed", "thu", "fri"])
      await preview.pressControl(preview.t(`weekdays.long.${key}`), "checkbox");
  },
  "editor-saving": async (preview) => {
    await openEditor(preview);
    await preview.setFault(LIVING_ROOM, "slow");
    await preview.pressControl(preview.t("common.save"));
  },
  "editor-not-saved": failSave,
  "editor-changed-elsewhere": async (preview) => {
    await failSave(preview);
    await preview.setFault(LIVING_ROOM, "none");
    await changeMemory(preview, { slotFrames: OVERNIGHT_CUSTOM_TIMING });
    await preview.pressControl(preview.t("common.retry"));
    await preview.waitForText(preview.t("pending.conflictTitle"));
  },
  "editor-discard": async (preview) => {
    await DETAIL_AND_EDITOR_STATES["editor-overlap"](preview);
    await goBack(preview);
  },
};

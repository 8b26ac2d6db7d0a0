import {
  changeMemory,
  HALLWAY,
  LIVING_ROOM,
  openFromDetail,
  stopHotelRun,
} from "../steps";

async function submitRefill(preview, fault) {
  await openFromDetail(preview, "detail.refill");
  await preview.pressControl(preview.t("oil.full"), "radio");
  await preview.setFault(LIVING_ROOM, fault);
  await preview.pressControl(preview.t("refill.save"));
}

export const OPERATION_STATES = {
  "refill-two-tanks": (preview) => openFromDetail(preview, "detail.refill"),
  "refill-one-tank": (preview) =>
    openFromDetail(preview, "detail.refill", "Bedroom"),
  "refill-size-and-rate": async (preview) => {
    await openFromDetail(preview, "detail.refill", "Hallway");
    await preview.typeText(preview.t("refill.capacity"), "250");
    await preview.typeText(preview.t("refill.rate"), "500");
    await preview.pressControl(preview.t("refill.save"));
  },
  "refill-saving": (preview) => submitRefill(preview, "slow"),
  "refill-not-saved": async (preview) => {
    await submitRefill(preview, "dropMidWrite");
    await preview.waitForText(preview.t("refill.notSaved"));
  },
  "refill-list": async (preview) => {
    await preview.openScenario("hotel");
    await preview.pressControl(preview.t("refillList.open"));
    const buttons = preview.page.getByRole("button", {
      name: preview.t("refillList.markFilled", { name: "" }),
    });
    await buttons.nth(3).click();
    await buttons.nth(0).click();
    await preview.advanceTime(25_000);
  },
  "copy-selection": async (preview) => {
    await openFromDetail(preview, "detail.copySchedule");
    await preview.pressControl(
      preview.t("copy.selectSpace", { name: "Downstairs" }),
      "checkbox"
    );
  },
  "copy-invalid": async (preview) => {
    await preview.openScenario("home");
    const createFrame = (tank, index) => [
      0x4a,
      tank,
      2,
      1,
      0,
      index,
      3,
      9,
      0,
      12,
      0,
      0x7f,
      0,
      1,
      0,
      0,
      0,
      0,
    ];
    await changeMemory(preview, {
      slotFrames: [1, 2].map((tank) =>
        [1, 2, 3, 4, 5].map((index) => createFrame(tank, index))
      ),
    });
    await preview.openDetail("Living room");
    await preview.pressControl(preview.t("detail.copySchedule"));
  },
  "bulk-running": async (preview) => {
    await preview.openScenario("home");
    await preview.setFault(HALLWAY, "slow");
    await preview.pressControl(preview.t("list.allOff"));
    await preview.waitForText(
      preview.t("bulk.connecting", { name: "Hallway" })
    );
  },
  "bulk-nearby-done": async (preview) => {
    await preview.openScenario("home");
    await preview.setFault(HALLWAY, "outOfRange");
    await preview.pressControl(preview.t("list.allOff"));
    await preview.waitForText(preview.t("bulk.nearbyDone"));
  },
  "bulk-partial": async (preview) => {
    await OPERATION_STATES["bulk-nearby-done"](preview);
    await preview.advanceTime(11_000);
    await preview.waitForText(preview.t("bulk.moveCloser"));
  },
  "bulk-all-updated": async (preview) => {
    await preview.openScenario("home");
    await preview.pressControl(preview.t("list.allOn"));
    await preview.waitForText(preview.t("bulk.allDone"));
  },
  "bulk-stopped": stopHotelRun,
  "bulk-bluetooth-off": async (preview) => {
    await preview.openScenario("home");
    await preview.setSimulation({ isBluetoothOn: false });
    await preview.pressControl(preview.t("list.allOff"));
  },
};

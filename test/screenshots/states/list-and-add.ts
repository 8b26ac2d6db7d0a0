import {
  changeMemory,
  failSave,
  goBack,
  HALLWAY,
  openAdd,
  openNaming,
  reloadWithItem,
  stopHotelRun,
} from "../steps";

export const LIST_AND_ADD_STATES = {
  "list-empty": (preview) => preview.openScenario("empty"),
  "list-populated": async (preview) => {
    await preview.openScenario("home");
    await preview.setFault(HALLWAY, "outOfRange");
    await preview.page.reload();
    await preview.waitForText(preview.t("range.inRange"));
    await preview.advanceTime(11_000);
  },
  "list-checking-range": async (preview) => {
    await preview.openScenario("home");
    await preview.setSimulation({ floorInRange: 9 });
    await preview.page.reload();
    await preview.waitForText(preview.t("range.checking"));
  },
  "list-hotel-low-oil": async (preview) => {
    await preview.openScenario("hotel");
    await preview.waitForText(preview.t("range.inRange"));
  },
  "list-unsaved-draft": async (preview) => {
    await failSave(preview);
    await goBack(preview);
    await goBack(preview);
  },
  "list-bluetooth-off": async (preview) => {
    await preview.openScenario("home");
    await preview.setSimulation({ isBluetoothOn: false });
  },
  "list-no-search-result": async (preview) => {
    await preview.openScenario("hotel");
    await preview.page.getByRole("searchbox").fill("Rooftop");
  },
  "list-unreadable-record": async (preview) => {
    await preview.openScenario("home");
    await reloadWithItem(preview, "dev-app/diffuser/damaged/1", "{");
    await preview.waitForText(preview.t("list.unreadableMessage"));
  },
  "list-load-failure": async (preview) => {
    await preview.openScenario("home");
    await preview.page.addInitScript(() =>
      Object.assign(Storage.prototype, { key: null })
    );
    await preview.page.reload();
    await preview.waitForText(preview.t("list.loadFailedTitle"));
  },
  "list-save-failure": async (preview) => {
    await preview.openScenario("home");
    await changeMemory(preview, { remainingMl: [4, 400] });
    await preview.page.evaluate(
      () =>
        void (globalThis.brumaDev.services.keyValueStore.setItem = () =>
          Promise.reject(new Error("disk full")))
    );
    await preview.openDetail("Living room");
    await goBack(preview);
  },
  "list-add-another": async (preview) => {
    await openNaming(preview);
    await preview.typeText(
      preview.t("naming.name"),
      "The long gallery by the winter garden"
    );
    await preview.pressControl(preview.t("common.save"));
    await preview.waitForText(preview.t("list.addAnother"));
  },
  "list-continue-run": async (preview) => {
    await stopHotelRun(preview);
    await preview.pressControl(preview.t("common.done"));
  },
  "list-old-clock": async (preview) => {
    await preview.openScenario("home");
    await preview.page.clock.setSystemTime(
      new Date("2026-10-26T10:00:00+01:00")
    );
    await preview.page.reload();
    await preview.waitForText(preview.t("list.oldClockMessage"));
  },
  "add-permission": (preview) =>
    openAdd(preview, { permission: "undetermined" }),
  "add-denied": (preview) => openAdd(preview, { permission: "denied" }),
  "add-bluetooth-off": (preview) => openAdd(preview, { isBluetoothOn: false }),
  "add-no-hardware": (preview) =>
    openAdd(preview, { isBluetoothSupported: false }),
  "add-location-off": async (preview) => {
    await preview.openScenario("empty");
    await preview.setSimulation({ permission: "granted", isLocationOn: false });
    await preview.pressControl(preview.t("list.add"));
  },
  "add-scanning": async (preview) => {
    await openAdd(preview);
    await preview.findRow("A316").waitFor();
  },
  "add-results": async (preview) => {
    await openAdd(preview);
    await preview.advanceTime(11_000);
    await preview.waitForText(preview.t("add.choose"));
  },
  "add-none-found": async (preview) => {
    await preview.openScenario("empty");
    await preview.setSimulation({ permission: "granted", floorInRange: 9 });
    await preview.pressControl(preview.t("list.add"));
    await preview.advanceTime(11_000);
    await preview.waitForText(preview.t("add.noneFound"));
  },
  "add-connecting": async (preview) => {
    await LIST_AND_ADD_STATES["add-scanning"](preview);
    await preview.setSimulation({ floorInRange: 9 });
    await preview.findRow("A316").click();
  },
  "add-connect-failed": async (preview) => {
    await LIST_AND_ADD_STATES["add-connecting"](preview);
    await preview.advanceTime(11_000);
    await preview.waitForText(preview.t("add.connectFailed"));
  },
  "add-login-code": async (preview) => {
    await openAdd(preview);
    await preview.findRow("SA_Locked").click();
    await preview.waitForText(preview.t("loginCode.title"));
  },
  "add-unsupported-model": async (preview) => {
    await openAdd(preview);
    await preview.findRow("SA_ZX900").click();
    await preview.waitForText(preview.t("errors.unsupportedModel"));
  },
  "add-naming": openNaming,
  "add-name-error": async (preview) => {
    await openNaming(preview);
    await preview.pressControl(preview.t("common.save"));
  },
};

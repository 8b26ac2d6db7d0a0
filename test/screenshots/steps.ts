/** Positions in the `home` scenario. */
export const LIVING_ROOM = 0;
export const HALLWAY = 1;

export async function openAdd(preview, simulationChanges = {}) {
  await preview.openScenario("home");
  await preview.setSimulation(simulationChanges);
  await preview.pressControl(preview.t("list.add"));
}

export async function openNaming(preview) {
  await openAdd(preview);
  await preview.findRow("AF300 Smart").click();
  await preview.waitForText(preview.t("naming.found"));
}

export async function openDetail(preview, name = "Living room") {
  await preview.openScenario("home");
  await preview.openDetail(name);
}

export async function openFromDetail(preview, key, name?) {
  await openDetail(preview, name);
  await preview.pressControl(preview.t(key));
}

export const openEditor = (preview, name?) =>
  openFromDetail(preview, "detail.editSchedule", name);

export async function failSave(preview) {
  await openEditor(preview);
  await preview.setTime(1, "start", "07:30");
  await preview.setFault(LIVING_ROOM, "dropMidWrite");
  await preview.pressControl(preview.t("common.save"));
  await preview.waitForText(preview.t("pending.notSaved"));
}

export const goBack = (preview) =>
  preview.page.getByLabel(/back$/i).filter({ visible: true }).last().click();

/** Assigns to the memory of the first simulated diffuser. */
export const changeMemory = (preview, changes) =>
  preview.page.evaluate(
    (memory) =>
      void Object.assign(
        globalThis.brumaDev.simulation.store.getState().diffusers[0].memory,
        memory
      ),
    changes
  );

export async function reloadWithItem(preview, key, value) {
  await preview.page.evaluate(
    (item) => localStorage.setItem(...item),
    [key, value]
  );
  await preview.page.reload();
}

export async function openSettings(preview, pin?) {
  await preview.openScenario(pin ? "pin-enabled" : "home");
  if (pin) await preview.enterPin(pin);
  await preview.pressControl(preview.t("settings.title"));
}

export async function stopHotelRun(preview) {
  await preview.openScenario("hotel");
  await preview.pressControl(preview.t("list.allOff"));
  await preview.waitForText(preview.t("bulk.scanning"));
  await preview.advanceTime(20_000);
  await preview.waitForText(preview.t("bulk.nearbyDone"));
  await preview.pressControl(preview.t("bulk.stop"));
  await preview.waitForText(preview.t("bulk.moveCloser"));
}

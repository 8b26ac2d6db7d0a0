import { TEST_PIN } from "../../../dev/scenarios/scenarios";
import { openSettings, reloadWithItem } from "../steps";

export const RENDER_FAULT_MESSAGE = "injected render fault";

async function enterWrongPins(preview, attemptCount) {
  await preview.openScenario("pin-enabled");
  for (let attempt = 0; attempt < attemptCount; attempt += 1)
    await preview.enterPin("0000");
}

async function togglePinLock(preview, pin?) {
  await openSettings(preview, pin);
  await preview.pressControl(preview.t("settings.pinLock"), "switch");
}

export const PIN_AND_SETTINGS_STATES = {
  "pin-gate": async (preview) => {
    await preview.openScenario("pin-enabled");
    await preview.enterPin("24");
  },
  "pin-wrong": (preview) => enterWrongPins(preview, 1),
  "pin-locked": (preview) => enterWrongPins(preview, 5),
  "pin-forgot": async (preview) => {
    await preview.openScenario("pin-enabled");
    await preview.pressControl(preview.t("pin.forgot"));
  },
  "pin-erase": async (preview) => {
    await PIN_AND_SETTINGS_STATES["pin-forgot"](preview);
    await preview.pressControl(preview.t("common.continue"));
  },
  "pin-set": togglePinLock,
  "pin-confirm": async (preview) => {
    await togglePinLock(preview);
    await preview.enterPin("1234");
  },
  "pin-mismatch": async (preview) => {
    await PIN_AND_SETTINGS_STATES["pin-confirm"](preview);
    await preview.enterPin("1235");
  },
  "pin-change": async (preview) => {
    await openSettings(preview, TEST_PIN);
    await preview.pressControl(preview.t("pin.title.change"));
  },
  "pin-turn-off": (preview) => togglePinLock(preview, TEST_PIN),
  "pin-secure-store-failure": async (preview) => {
    await preview.openScenario("pin-enabled");
    await reloadWithItem(preview, "dev-secure/pin", "{");
    await preview.waitForText(preview.t("pin.unreadableTitle"));
  },
  settings: (preview) => openSettings(preview, TEST_PIN),
  about: async (preview) => {
    await openSettings(preview);
    await preview.pressControl(preview.t("settings.about"));
  },
  "app-unexpected-error": async (preview) => {
    await openSettings(preview);
    await preview.page.evaluate((message) => {
      Object.defineProperty(globalThis.brumaDev.services.system, "appVersion", {
        get: () => {
          throw new Error(message);
        },
      });
    }, RENDER_FAULT_MESSAGE);
    await preview.pressControl(preview.t("settings.about"));
  },
};

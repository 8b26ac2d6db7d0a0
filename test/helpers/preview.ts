import { expect, test as baseTest } from "@playwright/test";
import { createI18n } from "../../src/locales/i18n";

/** A Tuesday morning. */
const START_TIME = new Date("2026-05-19T10:45:00+02:00");

/** Drives the browser preview by role and label, in the language of the browser. */
function createPreview(page, language) {
  const { t } = createI18n(language);
  const findControl = (name, role = "button") =>
    page
      .getByRole(role, { name, exact: true })
      .filter({ visible: true })
      .last();
  const findRow = (name) =>
    page.getByRole("button", { name: new RegExp(`^${name},`) }).first();

  const preview = {
    page,
    t,
    findControl,
    findRow,
    pressControl: (name, role?) => findControl(name, role).click(),
    typeText: (label, text) => findControl(label, "textbox").fill(text),
    waitForText: (text) =>
      expect(
        page.getByText(text).filter({ visible: true }).first()
      ).toBeVisible(),
    selectSegment: (label) => page.getByTestId(label).click(),
    advanceTime: (durationMs) => page.clock.runFor(durationMs),

    openScenario: async (scenario) => {
      await page.clock.install({ time: START_TIME });
      await page.goto(`/?scenario=${scenario}&panel=hidden`);
      await page.getByRole("heading").first().waitFor();
    },

    setSimulation: (changes) =>
      page.evaluate(
        (state) => globalThis.brumaDev.simulation.store.setState(state),
        changes
      ),

    /** `index` is the diffuser's position in the scenario. */
    setFault: (index, fault) =>
      page.evaluate(
        ([diffuserIndex, diffuserFault]) => {
          const { simulation } = globalThis.brumaDev;
          simulation.setFault(
            simulation.store.getState().diffusers[diffuserIndex].config.id,
            diffuserFault
          );
        },
        [index, fault]
      ),

    openDetail: async (name) => {
      await findRow(name).click();
      await preview.waitForText(
        new RegExp(`^${t("detail.connection.connected")}$`)
      );
    },

    openTimeGrid: (number, field) =>
      page
        .getByRole("button", {
          name: t(
            field === "start" ? "schedule.slotStart" : "schedule.slotEnd",
            { number, time: "" }
          ),
        })
        .click(),

    setTime: async (number, field, time) => {
      await preview.openTimeGrid(number, field);
      await preview.pressControl(
        t("schedule.hourOption", { value: time.slice(0, 2) }),
        "radio"
      );
      await preview.pressControl(
        t("schedule.minuteOption", { value: time.slice(3) }),
        "radio"
      );
    },

    enterPin: async (pin) => {
      await preview.waitForEmptyPin();
      for (const digit of pin) await preview.pressControl(digit);
    },
    waitForEmptyPin: () =>
      page.getByLabel(t("pin.progress", { digitCount: 0 })).waitFor(),
  };
  return preview;
}

/** Provides `preview`, and fails a test in which the page logs an error other than `allowedError`. */
export const test = baseTest.extend({
  allowedError: [null, { option: true }],
  preview: async ({ page, locale, allowedError }, provide) => {
    const errors = [];
    page.on("pageerror", (error) => errors.push(error.message));
    page.on(
      "console",
      (message) => message.type() === "error" && errors.push(message.text())
    );
    await provide(createPreview(page, locale.slice(0, 2)));
    expect(
      errors.filter((error) => !(allowedError && error.includes(allowedError)))
    ).toEqual([]);
  },
});

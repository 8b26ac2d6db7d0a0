import { expect } from "@playwright/test";
import { PALETTES } from "../../src/constants/colors";
import { test } from "../helpers/preview";
import { DETAIL_AND_EDITOR_STATES } from "./states/detail-and-editor";
import { LIST_AND_ADD_STATES } from "./states/list-and-add";
import { OPERATION_STATES } from "./states/operations";
import {
  PIN_AND_SETTINGS_STATES,
  RENDER_FAULT_MESSAGE,
} from "./states/pin-and-settings";

const STATES = {
  ...LIST_AND_ADD_STATES,
  ...DETAIL_AND_EDITOR_STATES,
  ...OPERATION_STATES,
  ...PIN_AND_SETTINGS_STATES,
};
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];
const TRANSITION_MS = 350;

const formatRgb = (hex) =>
  `rgb(${[...Buffer.from(hex.slice(1), "hex")].join(", ")})`;

for (const locale of ["en", "es"]) {
  test.describe(locale, () => {
    test.use({
      locale,
      colorScheme: "dark",
      allowedError: RENDER_FAULT_MESSAGE,
    });

    for (const [name, reachState] of Object.entries(STATES)) {
      test(`${name} renders without an error`, async ({ preview, page }) => {
        await reachState(preview);

        // The theme changes once, on an idle page: Chromium drops a change that coincides with a render.
        for (const colorScheme of ["dark", "light"]) {
          await page.emulateMedia({ colorScheme });
          await expect(page.locator("body")).toHaveCSS(
            "background-color",
            formatRgb(PALETTES[colorScheme].background)
          );
          for (const viewport of VIEWPORTS) {
            await page.setViewportSize(viewport);
            await page.waitForTimeout(TRANSITION_MS);
            await page.screenshot({
              path: `screenshots/${locale}-${colorScheme}-${viewport.width}/${name}.png`,
            });
          }
        }
      });
    }
  });
}

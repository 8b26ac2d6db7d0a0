import { expect } from "@playwright/test";
import { TEST_PIN } from "../../dev/scenarios/scenarios";
import { test } from "../helpers/preview";

test("a saved schedule is read back from the diffuser after a reload", async ({
  preview,
  page,
}) => {
  await preview.open("empty");
  await preview.press("Add diffuser");
  await preview.press("Allow Bluetooth");
  await preview.findRow("A305M").click();
  await preview.type("Name", "Lobby");
  await preview.press("Save");
  await preview.openDetail("Lobby");
  await preview.press("Edit schedule");
  await preview.selectSegment("Custom");
  await preview.setTime(1, "start", "09:00");
  await preview.setTime(1, "end", "14:00");
  await preview.press("Add slot");
  await preview.setTime(2, "end", "22:00");
  await preview.setTime(2, "start", "18:00");
  await preview.press("Saturday", "checkbox");
  await preview.press("Sunday", "checkbox");
  await preview.press("Save");
  await preview.waitForText("Schedule saved and confirmed by the diffuser");

  await page.reload();
  await preview.openDetail("Lobby");

  await expect(page.getByText("Custom · Mon–Fri")).toBeVisible();
  await expect(page.getByText("09:00–14:00")).toBeVisible();
  await expect(page.getByText("18:00–22:00")).toBeVisible();
});

test("a reload keeps what was changed after loading a scenario", async ({
  preview,
  page,
}) => {
  await preview.open("home");
  await preview.press("All off");
  await preview.waitForText("3 of 3 updated");

  await page.reload();

  await expect(preview.findRow("Living room")).toHaveAccessibleName(/, Off,/);
});

test("the test PIN opens the gate", async ({ preview }) => {
  await preview.open("pin-enabled");

  await preview.enterPin(TEST_PIN);

  await expect(preview.findRow("Hallway")).toBeVisible();
});

test("the control panel switches the scenario", async ({ preview, page }) => {
  await page.goto("/");

  await preview.press("Simulator panel");
  await preview.press("Scenario: hotel");

  await expect(preview.findRow("Bar")).toBeVisible();
});

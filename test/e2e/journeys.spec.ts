import { expect } from "@playwright/test";
import { TEST_PIN } from "../../dev/scenarios/scenarios";
import { test } from "../helpers/preview";

test("a saved schedule is read back from the diffuser after a reload", async ({
  preview,
  page,
}) => {
  await preview.openScenario("empty");
  await preview.pressControl("Add diffuser");
  await preview.pressControl("Allow Bluetooth");
  await preview.findRow("A305M").click();
  await preview.typeText("Name", "Lobby");
  await preview.pressControl("Save");
  await preview.openDetail("Lobby");
  await preview.pressControl("Edit schedule");
  await preview.selectSegment("Custom");
  await preview.setTime(1, "start", "09:00");
  await preview.setTime(1, "end", "14:00");
  await preview.pressControl("Add slot");
  await preview.setTime(2, "end", "22:00");
  await preview.setTime(2, "start", "18:00");
  await preview.pressControl("Saturday", "checkbox");
  await preview.pressControl("Sunday", "checkbox");
  await preview.pressControl("Save");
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
  await preview.openScenario("home");
  await preview.pressControl("All off");
  await preview.waitForText("3 of 3 updated");

  await page.reload();

  await expect(preview.findRow("Living room")).toHaveAccessibleName(/, Off,/);
});

test("the test PIN opens the gate", async ({ preview }) => {
  await preview.openScenario("pin-enabled");

  await preview.enterPin(TEST_PIN);

  await expect(preview.findRow("Hallway")).toBeVisible();
});

test("the control panel switches the scenario", async ({ preview, page }) => {
  await page.goto("/");

  await preview.pressControl("Simulator panel");
  await preview.pressControl("Scenario: hotel");

  await expect(preview.findRow("Bar")).toBeVisible();
});

import { screen } from "@testing-library/react-native";
import { replaceStoredSlots } from "../../dev/simulation/diffuser-memory";
import {
  getRowLabel,
  getTimeCell,
  goBack,
  launchApp,
  openDetail,
  openEditor,
  pressControl,
  setTime,
  waitForText,
  waitUntil,
} from "../helpers/app-driver";
import { createLobby, createSlots, FOREIGN_SLOT } from "../helpers/samples";

const NOT_SAVED = "Not saved to diffuser — retry";
const SAVED = "Schedule saved and confirmed by the diffuser";

/** Changes both slots, so that a drop after the first frame leaves a mix. */
async function failSave(fault = "dropMidWrite") {
  const app = await launchApp([
    createLobby({ slots: createSlots("09:00-14:00", "18:00-22:00") }),
  ]);
  await openEditor();
  await setTime(1, "start", "07:00");
  await setTime(2, "end", "23:00");
  await app.setFault(fault);
  await pressControl("Save");
  await waitForText(NOT_SAVED);
  await app.setFault("none");
  return app;
}

const waitUntilResolved = (app) =>
  waitUntil(() => !app.readStoredRecord().schedule.dirty);

test.each(["dropMidWrite", "refuse", "outOfRange"])(
  "fault %s keeps the draft, shows the error and sets dirty",
  async (fault) => {
    const app = await failSave(fault);

    expect(screen.getByText(NOT_SAVED)).toBeOnTheScreen();
    expect(getTimeCell(1, "start")).toHaveTextContent("07:00");
    expect(app.readStoredRecord().schedule.dirty).toBe(true);
  }
);

test("Retry in the editor completes the save", async () => {
  const app = await failSave();

  await pressControl("Retry");
  await waitForText(SAVED);

  expect(app.listDiffuserTimes()).toEqual(["07:00-14:00", "18:00-23:00"]);
});

test("the list marks the pending schedule after a restart", async () => {
  const app = await failSave();

  await app.restartApp();

  expect(getRowLabel("Lobby")).toContain("Schedule not saved");
});

test("a read neither wipes the pending schedule nor retries it", async () => {
  const app = await failSave();
  await app.restartApp();

  await openEditor();

  expect(getTimeCell(2, "end")).toHaveTextContent("23:00");
  expect(app.listDiffuserTimes()).toEqual(["07:00-14:00", "18:00-22:00"]);
});

test("Retry on detail completes the save", async () => {
  const app = await failSave();
  await goBack();

  await pressControl("Retry saving");
  await waitForText(SAVED);

  expect(app.listDiffuserTimes()).toEqual(["07:00-14:00", "18:00-23:00"]);
});

test.each([
  ["Restore earlier schedule", ["09:00-14:00", "18:00-22:00"]],
  ["Discard without restoring", ["07:00-14:00", "18:00-22:00"]],
])("after a half-written save, %j leaves %j", async (choice, expectedTimes) => {
  const app = await failSave();
  await goBack();
  await pressControl("Discard");

  await pressControl(choice);
  await waitUntilResolved(app);

  expect(app.listDiffuserTimes()).toEqual(expectedTimes);
});

test("Discard offers no restore when the diffuser holds the earlier schedule", async () => {
  await failSave("refuse");
  await goBack();

  await pressControl("Discard");

  expect(screen.queryByText("Restore earlier schedule")).toBeNull();
});

describe("after another phone has written a schedule", () => {
  async function retryAfterForeignWrite() {
    const app = await failSave();
    replaceStoredSlots(app.diffusers[0].config, app.diffusers[0].memory, [
      FOREIGN_SLOT,
    ]);
    await app.restartApp();
    await openDetail();
    await pressControl("Retry saving");
    await waitForText("Changed on another phone");
    return app;
  }

  test("Retry writes nothing before the user decides", async () => {
    const app = await retryAfterForeignWrite();

    expect(app.listDiffuserTimes()).toEqual(["05:00-06:30"]);
  });

  test.each([
    ["Replace with mine", ["07:00-14:00", "18:00-23:00"]],
    ["Keep this schedule", ["05:00-06:30"]],
  ])("%j leaves %j", async (choice, expectedTimes) => {
    const app = await retryAfterForeignWrite();

    await pressControl(choice);
    await waitUntilResolved(app);

    expect(app.listDiffuserTimes()).toEqual(expectedTimes);
  });
});

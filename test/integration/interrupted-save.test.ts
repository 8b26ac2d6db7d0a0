import { createEnvironment } from "../helpers/environment";
import { advanceUntil, settlePromise } from "../helpers/fake-time";
import { launchHeadlessApp } from "../helpers/headless-app";
import {
  BEHAVIOR_MODELS,
  createCustomDraft,
  createLobby,
  createSlots,
  FIVE_RANGES,
} from "../helpers/samples";

const DRAFT = createCustomDraft(createSlots(...FIVE_RANGES));
const OLD_SLOTS = [
  ...createSlots("12:00-13:00", "14:00-15:00"),
  { start: "18:00", end: "22:00" },
];

/** Saves `DRAFT` and interrupts it after the phone's write number `frameCount`. Returns null if the save ends first. */
async function interruptSave(model, interruption, frameCount) {
  const slots = OLD_SLOTS.map((slot, index) => ({
    ...slot,
    tank: model === "A309" && index > 0 ? 2 : 1,
  }));
  const environment = await createEnvironment({
    samples: [createLobby({ model, slots })],
  });
  const app = await launchHeadlessApp(environment);
  let writeCount = 0;
  let result;

  environment.diffusers[0].onWrite = () => {
    writeCount += 1;
    if (writeCount !== frameCount) return;
    if (interruption === "kill") app.killApp();
    else app.transport.dropConnection();
  };
  void app.saveDraft(DRAFT).then((saveResult) => (result = saveResult));
  await advanceUntil(
    () => result || (interruption === "kill" && writeCount >= frameCount)
  );
  app.killApp();
  environment.diffusers[0].onWrite = undefined;
  return writeCount < frameCount ? null : { environment, result, frameCount };
}

async function* interruptAfterEachFrame(model, interruption) {
  for (let frameCount = 1; ; frameCount += 1) {
    const outcome = await interruptSave(model, interruption, frameCount);
    if (!outcome) return expect(frameCount).toBeGreaterThan(FIVE_RANGES.length);
    yield outcome;
  }
}

describe.each(
  [...BEHAVIOR_MODELS, "A309"].flatMap((model) =>
    ["drop", "kill"].map((interruption) => [model, interruption])
  )
)("%s, %s after each frame", (model, interruption) => {
  test("the draft stays stored and no success is claimed", async () => {
    for await (const {
      environment,
      result,
      frameCount,
    } of interruptAfterEachFrame(model, interruption)) {
      const { schedule, pendingSchedule } = environment.readStoredRecord();

      expect({
        frameCount,
        isSuccess: result?.isSuccess ?? false,
        dirty: schedule.dirty,
        draft: pendingSchedule?.draft,
      }).toEqual({ frameCount, isSuccess: false, dirty: true, draft: DRAFT });
    }
  });

  test("Retry ends with the diffuser holding exactly the draft", async () => {
    for await (const { environment, frameCount } of interruptAfterEachFrame(
      model,
      interruption
    )) {
      const app = await launchHeadlessApp(environment);

      const { isSuccess } = await settlePromise(
        app.saveDraft(app.getRecord().pendingSchedule.draft)
      );

      expect({
        frameCount,
        isSuccess,
        dirty: app.getRecord().schedule.dirty,
        times: environment.listDiffuserTimes(),
      }).toEqual({
        frameCount,
        isSuccess: true,
        dirty: false,
        times: FIVE_RANGES,
      });
      app.killApp();
    }
  });
});

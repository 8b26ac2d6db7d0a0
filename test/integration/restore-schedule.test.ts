import { createEnvironment } from "../helpers/environment";
import { settlePromise } from "../helpers/fake-time";
import { launchHeadlessApp } from "../helpers/headless-app";
import {
  createCustomDraft,
  createLobby,
  createSlots,
} from "../helpers/samples";

test("an interrupted restore keeps the earlier slots, even after the diffuser confirmed the draft", async () => {
  const environment = await createEnvironment({ samples: [createLobby()] });
  const app = await launchHeadlessApp(environment);
  // The one changed frame arrives before the drop, so the next connect reads the whole draft.
  environment.setFault("dropMidWrite");
  await settlePromise(
    app.saveDraft(createCustomDraft(createSlots("07:00-08:00")))
  );

  await settlePromise(app.commands.restoreBaseSchedule(environment.ids[0]));

  expect(environment.readStoredRecord().pendingSchedule).toMatchObject({
    baseSlots: [{ start: "18:00", end: "22:00" }],
    hasUnreadWrite: true,
  });
});

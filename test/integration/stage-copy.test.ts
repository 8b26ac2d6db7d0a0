import { createScheduleTemplate } from "@/domain/schedule-copy";
import { createEnvironment } from "../helpers/environment";
import { advanceTime } from "../helpers/fake-time";
import { launchHeadlessApp } from "../helpers/headless-app";
import { createLobby } from "../helpers/samples";

const TARGET_COUNT = 20;

async function createApp() {
  const environment = await createEnvironment({
    samples: Array.from({ length: TARGET_COUNT + 1 }, () => createLobby()),
  });
  const app = await launchHeadlessApp(environment);

  async function startCopy() {
    void app.bulkActions.runBulkOperation(environment.ids.slice(1), {
      type: "copySchedule",
      template: createScheduleTemplate(app.getRecord()),
    });
    await advanceTime(0);
  }
  return { environment, app, startCopy };
}

test("starting a copy publishes the records once, because the list recalculates on each change", async () => {
  const { app, startCopy } = await createApp();
  const listener = jest.fn();
  app.stores.recordStore.subscribe(listener);

  await startCopy();

  expect(listener).toHaveBeenCalledTimes(1);
});

test("when storage fails partway, memory holds exactly the copies that were stored", async () => {
  const { environment, app, startCopy } = await createApp();
  const { items, faults } = environment.keyValueStore;
  jest.spyOn(items, "set").mockImplementation((key, value) => {
    faults.isFull = key === environment.findRecordKey(3);
    return Map.prototype.set.call(items, key, value);
  });

  await startCopy();

  const listDirtyIndexes = (getRecord) =>
    [...environment.ids.keys()].filter(
      (index) => getRecord(index).schedule.dirty
    );
  expect(listDirtyIndexes(app.getRecord)).toEqual([1, 2, 3]);
  expect(listDirtyIndexes(environment.readStoredRecord)).toEqual([1, 2, 3]);
});

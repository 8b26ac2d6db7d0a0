import { readFileSync } from "node:fs";
import path from "node:path";
import { createEnvironment } from "../helpers/environment";
import { launchHeadlessApp } from "../helpers/headless-app";

/** Written by the release that introduced format 1. Never edit it; add a fixture for each new format. */
const FIXTURE = JSON.parse(
  readFileSync(path.join(__dirname, "../fixtures/format-1.json"), "utf8")
);
const FIXTURE_PIN = "0042";

async function launchOnFixture() {
  const environment = await createEnvironment({ samples: [] });
  for (const storeName of ["keyValueStore", "secureStore"]) {
    for (const [key, value] of Object.entries(FIXTURE[storeName])) {
      environment[storeName].items.set(
        key,
        typeof value === "string" ? value : JSON.stringify(value)
      );
    }
  }
  return (await launchHeadlessApp(environment)).stores;
}

test("every diffuser record of format 1 opens whole", async () => {
  const storedRecords = Object.entries(FIXTURE.keyValueStore).flatMap(
    ([key, value]) => (key.startsWith("diffuser/") ? [value] : [])
  );

  const { records } = (await launchOnFixture()).recordStore.getState();

  expect(storedRecords).toHaveLength(3);
  expect(
    Object.values(records).map((record) => ({ formatVersion: 1, ...record }))
  ).toEqual(storedRecords);
});

test("the settings of format 1 open", async () => {
  expect((await launchOnFixture()).settingsStore.getState().settings).toEqual({
    theme: "dark",
    language: "es",
  });
});

test("the unfinished run of format 1 opens whole", async () => {
  expect((await launchOnFixture()).bulkRunStore.getState().run).toEqual(
    FIXTURE.keyValueStore["bulk-run/0"].run
  );
});

test("the PIN of format 1 opens the gate", async () => {
  const { actions } = (await launchOnFixture()).pinStore.getState();

  expect(await actions.unlockGate(FIXTURE_PIN)).toBe("correct");
});

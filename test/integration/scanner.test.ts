import { createEnvironment } from "../helpers/environment";
import {
  advanceTime,
  measureSimulatedMs,
  settlePromise,
} from "../helpers/fake-time";
import { createLobby } from "../helpers/samples";

const IGNORE_RESULTS = { onDiscover: () => {} };

async function createLink() {
  const environment = await createEnvironment({ samples: [createLobby()] });
  return {
    ...environment,
    link: environment.createProcess().services.diffuserLink,
  };
}

async function useScanStarts(link, startCount) {
  for (let count = 0; count < startCount; count += 1)
    await settlePromise(link.scan(100, IGNORE_RESULTS));
}

test("a sixth start within 30 s waits for the quota instead of failing", async () => {
  const { link } = await createLink();
  await useScanStarts(link, 5);

  const elapsedMs = await measureSimulatedMs(() =>
    link.scan(1_000, IGNORE_RESULTS)
  );

  expect(elapsedMs).toBeGreaterThan(30_000);
});

test("a low-priority scan leaves the last starts to a scan that the user waits for", async () => {
  const { link } = await createLink();
  await useScanStarts(link, 3);
  void link.scan(1_000, { ...IGNORE_RESULTS, isLowPriority: true });
  await advanceTime(100);
  expect(link.transport.isScanning()).toBe(false);

  expect(await measureSimulatedMs(() => link.scan(1_000, IGNORE_RESULTS))).toBe(
    1_000
  );
});

test("a request that joins a running scan gets the recent results at once", async () => {
  const { link, ids } = await createLink();
  void link.scan(10_000, IGNORE_RESULTS);
  await advanceTime(1_000);
  const onDiscover = jest.fn();

  void link.scan(10_000, { onDiscover });

  expect(onDiscover).toHaveBeenCalledWith(
    expect.objectContaining({ id: ids[0], modelCode: "A316" })
  );
});

test("the scan of a cancelled connect does not stop a later scan", async () => {
  const { link, ids } = await createLink();
  link.connect(ids[0]).catch(() => {});
  await advanceTime(10);
  await link.disconnect();

  expect(await settlePromise(link.scan(3_000, IGNORE_RESULTS))).toBe(
    "completed"
  );
});

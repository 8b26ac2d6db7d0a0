import {
  array,
  assert,
  asyncProperty,
  boolean,
  constantFrom,
  integer,
  record,
} from "fast-check";
import { listRemainingIds } from "@/domain/bulk-run";
import { createScheduleTemplate } from "@/domain/schedule-copy";
import { validateDraft } from "@/domain/schedule-validation";
import { replaceStoredSlots } from "../../dev/simulation/diffuser-memory";
import { FAULTS } from "../../dev/simulation/simulated-diffuser";
import { createEnvironment } from "../helpers/environment";
import { advanceTime } from "../helpers/fake-time";
import { launchHeadlessApp } from "../helpers/headless-app";
import {
  BEHAVIOR_MODELS,
  createCustomDraft,
  createLobby,
  createSlots,
  FIVE_RANGES,
  FOREIGN_SLOT,
} from "../helpers/samples";

/** The last diffuser starts unsaved. */
const SAMPLES = [
  ...BEHAVIOR_MODELS.map((model) => createLobby({ model })),
  { model: "A309" },
];
const DRAIN_MS = 180_000;

/** Each starts an action without awaiting it, so that the next one overlaps it. */
const USER_ACTIONS = {
  add: async ({ app, id, index, expectedIds }) => {
    if (app.getRecord(index)) return;
    const inspection = await app.stores.discoveryStore
      .getState()
      .actions.inspectDiffuser(id, "8888");
    if (!inspection.isSuccess || app.getRecord(index)) return;
    const result = await app.commands.addDiffuser({
      id,
      name: "Lobby",
      spaceLabel: null,
      loginCode: "8888",
      oilPercent: 100,
      state: inspection.value,
    });
    if (result.isSuccess) expectedIds.add(id);
  },
  forget: async ({ app, id, expectedIds }) => {
    if ((await app.commands.forgetDiffuser(id)).isSuccess)
      expectedIds.delete(id);
  },
  save: async ({ app, environment, index, count, flag, violations }) => {
    if (!app.getRecord(index)) return;
    const ranges = FIVE_RANGES.slice(0, count);
    const result = await app.saveDraft(
      createCustomDraft(createSlots(...ranges)),
      index,
      flag
    );
    if (
      result.isSuccess &&
      environment.listDiffuserTimes(index).join() !== ranges.join()
    )
      violations.push("a save claimed success falsely");
  },
  power: async ({ app, environment, id, index, flag, violations }) => {
    if (!app.getRecord(index)) return;
    const result = await app.commands.switchPower(id, flag);
    if (result.isSuccess && environment.isDiffuserOn(index) !== flag)
      violations.push("a switch claimed success falsely");
  },
  refill: ({ app, id, index, count }) =>
    app.getRecord(index) &&
    app.commands.refillTanks(id, [{ tank: 1, oilPercent: count * 20 }]),
  openDetail: ({ app, id, index }) =>
    app.getRecord(index) && app.stores.connections.retainConnection(id),
  leaveDetail: ({ app }) => app.stores.connections.releaseConnection(),
  checkRanges: ({ app, flag }) =>
    app.stores.rangeStore
      .getState()
      .actions.checkRanges({ isLowPriority: flag }),
  bulkPower: ({ app, expectedIds, flag }) =>
    app.bulkActions.runBulkOperation([...expectedIds], {
      type: "setPower",
      isOn: flag,
    }),
  bulkCopy: ({ app, index, expectedIds }) => {
    const template =
      app.getRecord(index) && createScheduleTemplate(app.getRecord(index));
    return (
      template &&
      validateDraft(template.draft).length === 0 &&
      app.bulkActions.runBulkOperation([...expectedIds], {
        type: "copySchedule",
        template,
      })
    );
  },
  continueRun: ({ app }) =>
    app.getRun() &&
    listRemainingIds(app.getRun()).length > 0 &&
    app.bulkActions.continueRun(),
  stopRun: ({ app }) => app.bulkActions.stopRun(),
};

const OUTSIDE_EVENTS = {
  background: ({ environment }) =>
    environment.system.emitAppState("background"),
  foreground: ({ environment }) => environment.system.emitAppState("active"),
  linkFault: ({ environment, index, count }) =>
    environment.setFault(FAULTS[count - 1], index),
  drop: ({ app }) => app.transport.dropConnection(),
  bluetooth: ({ environment, flag }) =>
    environment.simulation.store.setState({ isBluetoothOn: flag }),
  storageFailure: ({ environment, flag }) =>
    (environment.keyValueStore.faults.isFull = flag),
  otherPhone: ({ app, environment, id, index }) => {
    // A diffuser takes one connection, so another phone can write only while this one is away.
    if (app.transport.getConnectionId() === id) return;
    const { config, memory } = environment.diffusers[index];
    replaceStoredSlots(config, memory, [FOREIGN_SLOT]);
    memory.powerFlags ^= 1;
  },
};

const STEPS = array(
  record({
    name: constantFrom(
      ...Object.keys(USER_ACTIONS),
      ...Object.keys(OUTSIDE_EVENTS),
      "save",
      "power",
      "foreground",
      "restart"
    ),
    index: integer({ min: 0, max: SAMPLES.length - 1 }),
    count: integer({ min: 1, max: 5 }),
    flag: boolean(),
    delayMs: constantFrom(0, 50, 400, 900, 1_500, 4_000, 12_000),
  }),
  { minLength: 10, maxLength: 30 }
);

/** Keeps what each diffuser held when the app last finished reading it. */
function trackReports(environment, app, reports) {
  app.stores.recordStore.subscribe(({ records }, previous) => {
    environment.ids.forEach((id, index) => {
      const [current, earlier] = [records[id], previous.records[id]];
      if (!current) return;
      const isNewRead =
        current.schedule.syncedAt !== earlier?.schedule.syncedAt;
      const report = reports.get(id) ?? {};
      if (isNewRead) report.times = environment.listDiffuserTimes(index).sort();
      if (
        isNewRead ||
        current.diffuser.lastPower !== earlier?.diffuser.lastPower
      )
        report.power = environment.isDiffuserOn(index) ? "on" : "off";
      reports.set(id, report);
    });
  });
}

/** The fake transport itself throws on a second connection, which fails the run. */
async function runSequence(steps) {
  const environment = await createEnvironment({ samples: SAMPLES });
  const expectedIds = new Set(environment.ids.slice(0, -1));
  const violations = [];
  const actions = [];
  const reports = new Map();
  let app = await launchHeadlessApp(environment);
  trackReports(environment, app, reports);

  for (const step of steps) {
    const parameters = {
      ...step,
      id: environment.ids[step.index],
      app,
      environment,
      expectedIds,
      violations,
    };
    if (step.name === "restart") {
      app.killApp();
      actions.length = 0;
      reports.clear();
      app = await launchHeadlessApp(environment);
      trackReports(environment, app, reports);
    } else if (OUTSIDE_EVENTS[step.name]) {
      OUTSIDE_EVENTS[step.name](parameters);
    } else if (app.stores.lifecycleStore.getState().isForeground) {
      const action = { name: step.name, isPending: true };
      actions.push(action);
      void Promise.resolve(USER_ACTIONS[step.name](parameters)).then(
        () => (action.isPending = false)
      );
    }
    await advanceTime(step.delayMs);

    const isRadioActive =
      app.transport.getConnectionId() !== null || app.transport.isScanning();
    if (!app.stores.lifecycleStore.getState().isForeground && isRadioActive)
      violations.push("the radio is active in the background");
  }

  app.stores.connections.releaseConnection();
  await advanceTime(DRAIN_MS);
  return {
    environment,
    app,
    expectedIds,
    violations,
    reports,
    pendingActions: actions.filter(({ isPending }) => isPending),
  };
}

function assertProperty(seed, checkOutcome) {
  const runAndCheck = async (steps) => {
    jest.clearAllTimers();
    await checkOutcome(await runSequence(steps));
  };
  return assert(asyncProperty(STEPS, runAndCheck), {
    seed,
    numRuns: Number(process.env.RANDOM_SEQUENCE_COUNT ?? 200),
  });
}

test("no success is claimed falsely, and the radio is idle in the background", () =>
  assertProperty(1, ({ violations }) => expect(violations).toEqual([])));

test("every action ends, and no connection, scan, timer or listener is left behind", () =>
  assertProperty(2, ({ environment, app, pendingActions }) => {
    const radioState = {
      connectionId: app.transport.getConnectionId(),
      isScanning: app.transport.isScanning(),
    };
    app.killApp();

    expect({
      pendingActions,
      ...radioState,
      timerCount: jest.getTimerCount(),
      listenerCount: environment.system.appStateListeners.size,
    }).toEqual({
      pendingActions: [],
      connectionId: null,
      isScanning: false,
      timerCount: 0,
      listenerCount: 0,
    });
  }));

test("the confirmed schedule equals what the diffuser last reported", () =>
  assertProperty(3, ({ app, reports }) => {
    for (const { diffuser, schedule } of Object.values(
      app.stores.recordStore.getState().records
    )) {
      const times = reports.get(diffuser.id)?.times;
      if (times)
        expect(
          schedule.slots.map(({ start, end }) => `${start}-${end}`)
        ).toEqual(times);
    }
  }));

test("the power is what the diffuser last reported, or unknown", () =>
  assertProperty(5, ({ app, reports }) => {
    for (const { diffuser } of Object.values(
      app.stores.recordStore.getState().records
    )) {
      const power = reports.get(diffuser.id)?.power;
      if (power) expect([power, "unknown"]).toContain(diffuser.lastPower);
    }
  }));

test("nothing stored is lost", () =>
  assertProperty(4, async ({ environment, app, expectedIds }) => {
    environment.keyValueStore.faults.isFull = false;
    await app.stores.recordStore.getState().actions.retryUnsavedRecords();
    const { records } = app.stores.recordStore.getState();
    app.killApp();

    const reloaded = (
      await launchHeadlessApp(environment)
    ).stores.recordStore.getState();

    expect(Object.keys(reloaded.records).sort()).toEqual(
      [...expectedIds].sort()
    );
    expect(reloaded.records).toEqual(records);
  }));

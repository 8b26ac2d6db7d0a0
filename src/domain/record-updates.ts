import { clamp } from "./clamp";
import type {
  DiffuserLabels,
  DiffuserRecord,
  DiffuserState,
  PowerState,
  ReportedProfile,
  ReportedValue,
  TankLevel,
} from "./diffuser";
import { reconcilePendingSchedule } from "./pending-schedule";
import { createSchedule } from "./schedule";
import { calculateOilPercent } from "./tank-status";

/** A value left out keeps the current one. */
export type TankRefill = {
  tank: number;
  oilPercent?: number;
  capacityMl?: number;
  mlPerWorkHour?: number;
};

export type NewDiffuser = DiffuserLabels & {
  id: string;
  loginCode: string;
  state: DiffuserState;
  /** The level of each tank that the diffuser does not report. */
  oilPercent: number;
};

/** Settles past use, so that a change made at `now` cannot rewrite it. */
function checkpointTankLevels(
  record: DiffuserRecord,
  now: number
): TankLevel[] {
  return record.tankLevels.map((level) => ({
    tank: level.tank,
    percent: calculateOilPercent(record, level, now),
    source: "estimate",
    // After the phone's clock moves back, an earlier timestamp would count the same interval twice.
    updatedAt: Math.max(now, level.updatedAt),
  }));
}

function createReportedValue(
  value: number | null | undefined,
  source: ReportedValue["source"]
): ReportedValue | null {
  return value ? { value, source } : null;
}

function mergeReportedProfile(
  state: DiffuserState,
  previous?: ReportedProfile
): ReportedProfile {
  return {
    intensitySteps: state.intensitySteps ?? previous?.intensitySteps ?? null,
    hasUnmanagedTanks: state.hasUnmanagedTanks,
    tanks: state.tanks.map(({ tank, oil, mlPerWorkHour }) => {
      const previousTank = previous?.tanks.find((entry) => entry.tank === tank);
      return {
        tank,
        capacityMl:
          createReportedValue(oil?.capacityMl, "device") ??
          previousTank?.capacityMl ??
          null,
        mlPerWorkHour:
          createReportedValue(mlPerWorkHour, "device") ??
          previousTank?.mlPerWorkHour ??
          null,
      };
    }),
  };
}

function mergeTankLevels(
  state: DiffuserState,
  estimates: TankLevel[],
  defaultPercent: number
): TankLevel[] {
  return state.tanks.map(({ tank, oil }) => {
    const updatedAt = state.readAt;
    if (oil)
      return {
        tank,
        percent: clamp((oil.remainingMl * 100) / oil.capacityMl, 0, 100),
        source: "device",
        updatedAt,
      };
    return (
      estimates.find((level) => level.tank === tank) ?? {
        tank,
        percent: defaultPercent,
        source: "estimate",
        updatedAt,
      }
    );
  });
}

function getReportedFields(state: DiffuserState) {
  return {
    modelCode: state.modelCode,
    lastPower: state.isOn ? ("on" as const) : ("off" as const),
    lastSeenAt: state.readAt,
    utcOffsetMinutes: state.utcOffsetMinutes,
    linkHints: state.linkHints,
  };
}

export function createDiffuserRecord(
  { state, oilPercent, ...fields }: NewDiffuser,
  now: number
): DiffuserRecord {
  return {
    diffuser: {
      ...fields,
      ...getReportedFields(state),
      firmware: state.firmware,
      createdAt: now,
    },
    reportedProfile: mergeReportedProfile(state),
    schedule: createSchedule(state.slots, state.readAt),
    pendingSchedule: null,
    tankLevels: mergeTankLevels(state, [], oilPercent),
  };
}

export function applyPowerState(
  record: DiffuserRecord,
  lastPower: PowerState,
  now: number
): DiffuserRecord {
  return {
    ...record,
    diffuser: { ...record.diffuser, lastPower },
    tankLevels: checkpointTankLevels(record, now),
  };
}

export function applyDiffuserState(
  record: DiffuserRecord,
  state: DiffuserState,
  now: number
): DiffuserRecord {
  const reportedFields = getReportedFields(state);
  // An acknowledged power command updates the previous read; its oil level is stale by now.
  if (state.readAt === record.schedule.syncedAt)
    return applyPowerState(record, reportedFields.lastPower, now);

  return reconcilePendingSchedule({
    diffuser: {
      ...record.diffuser,
      ...reportedFields,
      firmware: state.firmware ?? record.diffuser.firmware,
    },
    reportedProfile: mergeReportedProfile(state, record.reportedProfile),
    schedule: createSchedule(state.slots, state.readAt),
    pendingSchedule: record.pendingSchedule,
    tankLevels: mergeTankLevels(state, checkpointTankLevels(record, now), 100),
  });
}

export function hasRefillValue({
  oilPercent,
  capacityMl,
  mlPerWorkHour,
}: TankRefill): boolean {
  return (oilPercent ?? capacityMl ?? mlPerWorkHour) !== undefined;
}

export function applyRefills(
  record: DiffuserRecord,
  refills: TankRefill[],
  now: number
): DiffuserRecord {
  const findRefill = (tank: number) =>
    refills.find((refill) => refill.tank === tank);
  return {
    ...record,
    reportedProfile: {
      ...record.reportedProfile,
      tanks: record.reportedProfile.tanks.map(
        ({ tank, capacityMl, mlPerWorkHour }) => ({
          tank,
          capacityMl:
            createReportedValue(findRefill(tank)?.capacityMl, "user") ??
            capacityMl,
          mlPerWorkHour:
            createReportedValue(findRefill(tank)?.mlPerWorkHour, "user") ??
            mlPerWorkHour,
        })
      ),
    },
    tankLevels: checkpointTankLevels(record, now).map((level) => {
      const percent = findRefill(level.tank)?.oilPercent;
      return percent === undefined ? level : (
          { ...level, percent, updatedAt: now }
        );
    }),
  };
}

export function updateDiffuserFields(
  record: DiffuserRecord,
  fields: Partial<DiffuserRecord["diffuser"]>
): DiffuserRecord {
  return { ...record, diffuser: { ...record.diffuser, ...fields } };
}

import { FACTORY_LOGIN_CODE, type DiffuserRecord } from "@/domain/diffuser";
import { createDiffuserRecord } from "@/domain/record-updates";
import {
  createDraftSlot,
  resolveSlots,
  type DraftSlot,
} from "@/domain/schedule-draft";
import { getUtcOffsetMinutes } from "@/domain/time-of-day";
import { ALL_WEEKDAYS } from "@/domain/weekdays";
import {
  createDiffuserConfig,
  type DiffuserConfig,
  type SimulatedModel,
} from "../simulation/diffuser-config";
import { replaceStoredSlots } from "../simulation/diffuser-memory";
import {
  createSimulatedDiffuser,
  type SimulatedDiffuser,
} from "../simulation/simulated-diffuser";

export type SampleDiffuser = {
  model: SimulatedModel;
  /** A sample without a name advertises but is not saved. */
  name?: string;
  spaceLabel?: string;
  slots?: (Pick<DraftSlot, "start" | "end"> & Partial<DraftSlot>)[];
  weekdays?: number;
  intensityLevel?: number;
  oilPercents?: number[];
  isOn?: boolean;
  config?: Partial<DiffuserConfig>;
};

/** Builds a simulated diffuser and the record that adding it would have stored. */
export function buildSample(
  sample: SampleDiffuser,
  serialNumber: number
): { diffuser: SimulatedDiffuser; record: DiffuserRecord | null } {
  const {
    model,
    name,
    spaceLabel = null,
    weekdays = ALL_WEEKDAYS,
    intensityLevel = 2,
    oilPercents = [],
    isOn = true,
  } = sample;
  const diffuser = createSimulatedDiffuser(
    createDiffuserConfig(model, serialNumber, sample.config)
  );
  const { config, memory } = diffuser;
  const now = Date.now();
  const utcOffsetMinutes = getUtcOffsetMinutes(now);
  const draftSlots = (sample.slots ?? []).map((slot) => ({
    ...createDraftSlot(slot),
    ...slot,
  }));
  const slots = resolveSlots({
    mode: "custom",
    weekdays,
    intensityLevel,
    presetTank: 1,
    slots: draftSlots,
  });

  replaceStoredSlots(
    config,
    memory,
    slots.map((slot) => ({
      ...slot,
      end: slot.end === "24:00" ? "23:59" : slot.end,
      weekdays: ((slot.weekdays << 1) | (slot.weekdays >> 6)) & 0x7f,
      level: slot.intensityLevel,
    }))
  );
  memory.powerFlags = isOn ? 0x01 : 0x00;
  memory.clockOffsetMs = utcOffsetMinutes * 60_000;
  memory.remainingMl = memory.remainingMl.map((_, index) =>
    Math.round((config.capacityMl * (oilPercents[index] ?? 80)) / 100)
  );
  if (name === undefined) return { diffuser, record: null };

  const state = {
    modelCode: model,
    firmware: "V1.00 / V1.1",
    isOn,
    slots,
    intensitySteps: config.levels.map(([workSec, pauseSec], index) => ({
      level: index + 1,
      workSec,
      pauseSec,
    })),
    tanks: memory.remainingMl.slice(0, 2).map((remainingMl, index) => ({
      tank: index + 1,
      oil:
        config.tracksOil ?
          { capacityMl: config.capacityMl, remainingMl }
        : null,
      mlPerWorkHour: config.tracksOil ? config.mlPerWorkHour : null,
    })),
    hasUnmanagedTanks: config.tankCount > 2,
    readAt: now,
    utcOffsetMinutes,
    linkHints: { pairCode: "", readBackMethod: null } as const,
  };
  const fields = {
    id: config.id,
    name,
    spaceLabel,
    loginCode: FACTORY_LOGIN_CODE,
    oilPercent: oilPercents[0] ?? 80,
  };
  return { diffuser, record: createDiffuserRecord({ ...fields, state }, now) };
}

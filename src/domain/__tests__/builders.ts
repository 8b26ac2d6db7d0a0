import { createDiffuserRecord } from "../record-updates";
import { createDraftSlot } from "../schedule-draft";

export const MONDAY_TO_FRIDAY = 0b0011111;

/** Takes a range such as "09:00-14:00". */
export function buildSlot(range, overrides = {}) {
  return {
    index: 1,
    start: range.slice(0, 5),
    end: range.slice(6),
    tank: 1,
    weekdays: 127,
    intensityLevel: 1,
    customTiming: null,
    ...overrides,
  };
}

export function buildDraftSlot(range, overrides = {}) {
  return {
    ...createDraftSlot({ start: range.slice(0, 5), end: range.slice(6) }),
    ...overrides,
  };
}

export function buildDraft(slots, overrides = {}) {
  const draftSlots = slots.map((slot) =>
    typeof slot === "string" ? buildDraftSlot(slot) : slot
  );
  return {
    mode: "custom",
    weekdays: 127,
    intensityLevel: 1,
    presetTank: 1,
    slots: draftSlots,
    ...overrides,
  };
}

/** A full 100 ml tank that uses 1 ml in each scheduled hour. */
export function buildState(overrides = {}) {
  return {
    modelCode: "HLS450+",
    firmware: null,
    isOn: true,
    slots: [],
    intensitySteps: [{ level: 1, workSec: 15, pauseSec: 45 }],
    tanks: [
      { tank: 1, oil: { capacityMl: 100, remainingMl: 100 }, mlPerWorkHour: 4 },
    ],
    hasUnmanagedTanks: false,
    readAt: Date.now(),
    utcOffsetMinutes: 120,
    linkHints: { pairCode: "", readBackMethod: null },
    ...overrides,
  };
}

export function buildRecord(stateOverrides = {}) {
  const state = buildState(stateOverrides);
  return createDiffuserRecord(
    {
      id: "id",
      name: "Lobby",
      spaceLabel: null,
      loginCode: "8888",
      oilPercent: 100,
      state,
    },
    state.readAt
  );
}

import { createDraftSlot } from "@/domain/schedule-draft";

/** One model for each simulated behaviour. */
export const BEHAVIOR_MODELS = ["HLS450+", "AF300 Smart", "A305M", "ANW"];

/** A saved diffuser named "Lobby" with one evening slot. */
export function createLobby(overrides = {}) {
  return {
    model: "A316",
    name: "Lobby",
    slots: [{ start: "18:00", end: "22:00" }],
    ...overrides,
  };
}

/** Takes ranges such as "09:00-14:00". */
export function createSlots(...ranges) {
  return ranges.map((range) => ({
    start: range.slice(0, 5),
    end: range.slice(6),
  }));
}

export function createCustomDraft(slots, overrides = {}) {
  return {
    mode: "custom",
    weekdays: 127,
    intensityLevel: 2,
    presetTank: 1,
    slots: slots.map((slot) => ({ ...createDraftSlot(slot), ...slot })),
    ...overrides,
  };
}

export const FIVE_RANGES = [
  "01:00-02:00",
  "03:00-04:00",
  "05:00-06:00",
  "07:00-08:00",
  "09:00-10:00",
];

/** A slot as another phone would write it, in the simulator's terms. */
export const FOREIGN_SLOT = {
  tank: 1,
  index: 1,
  start: "05:00",
  end: "06:30",
  weekdays: 0x7f,
  level: 1,
};

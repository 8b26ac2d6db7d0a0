import { clamp } from "@/domain/clamp";
import type { DiffuserState, TankReading } from "@/domain/diffuser";
import {
  areTimingsEqual,
  type IntensityStep,
  type Timing,
} from "@/domain/intensity";
import {
  findModelCode,
  getModelProfile,
  listTankNumbers,
  type ModelProfile,
} from "@/domain/model-profiles";
import { MAX_SLOT_COUNT, sortSlotsByStart, type Slot } from "@/domain/schedule";
import type { Frame, FrameOfType } from "./frame";

export type StateDump = {
  reading: Omit<DiffuserState, "readAt" | "utcOffsetMinutes" | "linkHints">;
  /** The model profile with the intensity steps that this diffuser runs. */
  profile: ModelProfile;
  // Writes are built from these reports.
  slotFrames: FrameOfType<"slot">[];
  powerFlags: number;
  oilFrame: FrameOfType<"oil"> | undefined;
};

type DumpParseResult =
  | { status: "complete"; dump: StateDump }
  | { status: "incomplete" }
  | { status: "unsupportedModel"; modelText: string };

function listFrames<Type extends Frame["type"]>(
  frames: Frame[],
  type: Type
): FrameOfType<Type>[] {
  return frames.filter(
    (frame): frame is FrameOfType<Type> => frame.type === type
  );
}

/** Returns the last report of every managed slot, or null while one is missing. */
function selectSlotFrames(
  frames: Frame[],
  tankCount: number
): FrameOfType<"slot">[] | null {
  const reports = listFrames(frames, "slot").filter(
    ({ tank }) => tank <= tankCount
  );
  // A frame shorter than the others was truncated to the length of the short layout.
  const frameLength = Math.max(...reports.map(({ bytes }) => bytes.length));
  const reportsByAddress = new Map(
    reports
      .filter(({ bytes }) => bytes.length === frameLength)
      .map((report) => [`${report.tank}/${report.index}`, report])
  );
  return reportsByAddress.size === tankCount * MAX_SLOT_COUNT ?
      [...reportsByAddress.values()]
    : null;
}

/** Returns null when the level table is absent, truncated or holds a zero. */
function selectReportedTimings(frames: Frame[]): Timing[] | null {
  const table = listFrames(frames, "levelTable").at(-1)?.timings ?? [];
  const levelCount =
    listFrames(frames, "limits").at(-1)?.levelCount || table.length;
  const timings = table.slice(0, levelCount);
  const isUsable =
    levelCount > 0 &&
    timings.length === levelCount &&
    timings.every(({ workSec, pauseSec }) => workSec > 0 && pauseSec > 0);
  return isUsable ? timings : null;
}

function createIntensitySteps(
  timings: Timing[],
  limits: FrameOfType<"limits"> | undefined
): IntensityStep[] {
  const clampField = (timing: Timing, field: keyof Timing) =>
    limits && limits.maximum[field] > 0 ?
      clamp(timing[field], limits.minimum[field], limits.maximum[field])
    : timing[field];
  return timings.map((timing, index) => ({
    level: index + 1,
    workSec: clampField(timing, "workSec"),
    pauseSec: clampField(timing, "pauseSec"),
  }));
}

/** A mode 1 slot whose timing equals a step is that step; its level byte breaks a tie. */
function matchTimingToLevel(slot: Slot, steps: IntensityStep[]): Slot {
  const matchingSteps = steps.filter(
    (step) => slot.customTiming && areTimingsEqual(step, slot.customTiming)
  );
  const step =
    matchingSteps.find(({ level }) => level === slot.intensityLevel) ??
    matchingSteps[0];
  return step ?
      { ...slot, intensityLevel: step.level, customTiming: null }
    : slot;
}

function createTankReading(
  tank: number,
  oilFrame?: FrameOfType<"oil">,
  rateFrame?: FrameOfType<"rate">
): TankReading {
  const oil = oilFrame?.tanks[tank - 1];
  return {
    tank,
    oil: oil?.capacityMl ? oil : null,
    mlPerWorkHour: rateFrame?.mlPerWorkHourByTank[tank - 1] || null,
  };
}

/** `tracksOil` is null when the login reply did not say; an oil frame then decides it. */
export function parseStateDump(
  frames: Frame[],
  tracksOil: boolean | null
): DumpParseResult {
  const modelText = listFrames(frames, "model").at(-1)?.modelText;
  if (modelText === undefined) return { status: "incomplete" };
  const modelCode = findModelCode(modelText);
  if (!modelCode) return { status: "unsupportedModel", modelText };

  const model = getModelProfile(modelCode);
  const powerFrame = listFrames(frames, "power").at(-1);
  const slotFrames = selectSlotFrames(frames, model.tankCount);
  if (!powerFrame || !slotFrames) return { status: "incomplete" };

  const reportedTimings = selectReportedTimings(frames);
  // Only the Airversa variant runs the timing that it is sent, so only there do limits apply.
  const limits =
    model.protocolVariant === "airversa" ?
      listFrames(frames, "limits").at(-1)
    : undefined;
  const intensitySteps = createIntensitySteps(
    reportedTimings ?? model.intensitySteps,
    limits
  );

  const oilFrame =
    tracksOil === false ? undefined : listFrames(frames, "oil").at(-1);
  const rateFrame = oilFrame && listFrames(frames, "rate").at(-1);
  const slots = slotFrames.flatMap(({ activeSlot }) =>
    activeSlot ? [matchTimingToLevel(activeSlot, intensitySteps)] : []
  );

  const reading = {
    modelCode,
    firmware:
      listFrames(frames, "firmware").at(-1)?.versions.join(" / ") ?? null,
    isOn: powerFrame.isOn,
    slots: sortSlotsByStart(slots),
    intensitySteps: reportedTimings && intensitySteps,
    tanks: listTankNumbers(modelCode).map((tank) =>
      createTankReading(tank, oilFrame, rateFrame)
    ),
    hasUnmanagedTanks: listFrames(frames, "slot").some(
      ({ tank }) => tank > model.tankCount
    ),
  };
  return {
    status: "complete",
    dump: {
      reading,
      profile: { ...model, intensitySteps },
      slotFrames,
      powerFlags: powerFrame.flags,
      oilFrame,
    },
  };
}

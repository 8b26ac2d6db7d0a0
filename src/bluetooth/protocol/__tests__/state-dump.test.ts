import {
  assert,
  constantFrom,
  integer,
  property,
  record,
  tuple,
  uniqueArray,
} from "fast-check";
import { buildDraft } from "@/domain/__tests__/builders";
import {
  getModelProfile,
  listTankNumbers,
  MODEL_CODES,
} from "@/domain/model-profiles";
import { resolveSlots } from "@/domain/schedule-draft";
import { formatTimeOfDay } from "@/domain/time-of-day";
import { decodeFrame } from "../decode-frame";
import { encodeSlotWrites } from "../encode-slots";
import { parseStateDump } from "../state-dump";
import { encodeText, formatHex, parseHex } from "./hex";

function createEmptyDump(modelCode) {
  const slots = listTankNumbers(modelCode).flatMap((tank) =>
    [1, 2, 3, 4, 5].map(
      (index) => `4a0${tank}0201000${index}000000000000000100000000`
    )
  );
  return [`45${encodeText(modelCode)}`, "4d0100", ...slots];
}

function parseDump(hexFrames, tracksOil = true) {
  return parseStateDump(
    hexFrames.map((hex) => decodeFrame(parseHex(hex))),
    tracksOil
  );
}

const TWO_TANK_DUMP = createEmptyDump("A309");

test("five disabled slots for each tank are an empty schedule", () => {
  expect(parseDump(TWO_TANK_DUMP).dump.reading.slots).toEqual([]);
});

test.each(TWO_TANK_DUMP)("a dump without %s is incomplete", (missingFrame) => {
  expect(
    parseDump(TWO_TANK_DUMP.filter((hex) => hex !== missingFrame)).status
  ).toBe("incomplete");
});

test.each([1, 6, 13, 14, 17])(
  "a slot frame truncated to %i bytes leaves the dump incomplete",
  (byteCount) => {
    expect(
      parseDump([
        ...TWO_TANK_DUMP.slice(0, -1),
        TWO_TANK_DUMP.at(-1).slice(0, byteCount * 2),
      ]).status
    ).toBe("incomplete");
  }
);

test.each([
  ["the diffuser does not track oil", "4b0003e803e8", false],
  ["the capacity is zero", "4b0000000000", true],
])("an oil frame is ignored when %s", (_, hex, tracksOil) => {
  expect(
    parseDump([...createEmptyDump("A316"), hex], tracksOil).dump.reading
      .tanks[0].oil
  ).toBeNull();
});

test.each([
  ["holds a zero", "47001900500000003200320028005a001e"],
  ["is shorter than the level count", "4700190050001e0032"],
])("a level table that %s is not used", (_, hex) => {
  expect(
    parseDump([...createEmptyDump("ANW"), "46040003000f002d03840100", hex]).dump
      .reading.intensitySteps
  ).toBeNull();
});

test("the Airversa variant clamps its table to the reported limits", () => {
  const { dump } = parseDump([
    ...createEmptyDump("ANW"),
    "46040003000f002d03840100",
    "4700190050001e003200320028005a001e",
  ]);

  expect(dump.reading.intensitySteps.at(-1)).toEqual({
    level: 4,
    workSec: 15,
    pauseSec: 45,
  });
});

function generateValidDraft(modelCode) {
  const { tankCount, intensitySteps } = getModelProfile(modelCode);
  const fields = record({
    tank: integer({ min: 1, max: tankCount }),
    weekdays: integer({ min: 1, max: 127 }),
    intensityLevel: integer({ min: 1, max: intensitySteps.length }),
  });
  const boundaries = uniqueArray(integer({ min: 0, max: 288 }), {
    minLength: 2,
    maxLength: 6,
  });

  return tuple(boundaries, fields, fields, fields, fields, fields).map(
    ([steps, ...slotFields]) => {
      const times = steps
        .sort((first, second) => first - second)
        .map((step) => formatTimeOfDay(step * 5));
      return buildDraft(
        times.slice(1).map((end, index) => ({
          start: times[index],
          end,
          ...slotFields[index],
        }))
      );
    }
  );
}

test("encoding then decoding is the identity for every valid schedule", () => {
  const cases = constantFrom(...MODEL_CODES).chain((modelCode) =>
    tuple(
      constantFrom(modelCode),
      generateValidDraft(modelCode),
      generateValidDraft(modelCode)
    )
  );

  assert(
    property(cases, ([modelCode, ...drafts]) => {
      const frames = createEmptyDump(modelCode);
      for (const slots of drafts.map(resolveSlots)) {
        const { slotFrames, profile } = parseDump(frames).dump;
        frames.push(
          ...encodeSlotWrites(slotFrames, slots, profile).map(
            (bytes) => `4a${formatHex(bytes).slice(2)}`
          )
        );

        expect(parseDump(frames).dump.reading.slots).toEqual(slots);
      }
    }),
    { seed: 2, numRuns: 1_000 }
  );
});

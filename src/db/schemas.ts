import * as z from "zod/mini";
import { BULK_OUTCOMES, type BulkRun } from "@/domain/bulk-run";
import { PAIR_CODES, type DiffuserRecord } from "@/domain/diffuser";
import { MODEL_CODES } from "@/domain/model-profiles";
import type { PinRecord } from "@/domain/pin";
import { SCHEDULE_MODES } from "@/domain/schedule";
import { LANGUAGES, THEME_PREFERENCES, type Settings } from "@/domain/settings";
import { ALL_WEEKDAYS } from "@/domain/weekdays";

const timestamp = z.number();
const count = z.int().check(z.gte(0));
const tank = z.int().check(z.gte(1));
const weekdays = z.int().check(z.gte(0), z.lte(ALL_WEEKDAYS));
const timeOfDay = z
  .string()
  .check(z.regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/));
const mode = z.enum(SCHEDULE_MODES);
const timingFields = { workSec: count, pauseSec: count };
const intensitySteps = z
  .array(z.object({ level: count, ...timingFields }))
  .check(z.minLength(1));
const reportedValue = z.nullable(
  z.object({
    value: z.number().check(z.gt(0)),
    source: z.enum(["device", "user"]),
  })
);

const slots = z.array(
  z.object({
    index: count,
    start: timeOfDay,
    end: timeOfDay,
    tank,
    weekdays,
    intensityLevel: count,
    customTiming: z.nullable(z.object(timingFields)),
  })
);

const draft = z.object({
  mode,
  weekdays,
  intensityLevel: count,
  presetTank: tank,
  slots: z.array(
    z.object({
      start: timeOfDay,
      end: timeOfDay,
      tank,
      weekdays: z.nullable(weekdays),
      intensityLevel: z.nullable(count),
    })
  ),
});

export const diffuserRecordSchema: z.ZodMiniType<DiffuserRecord> = z.object({
  diffuser: z.object({
    id: z.string(),
    name: z.string(),
    spaceLabel: z.nullable(z.string()),
    modelCode: z.enum(MODEL_CODES),
    firmware: z.nullable(z.string()),
    lastPower: z.enum(["on", "off", "unknown"]),
    lastSeenAt: z.nullable(timestamp),
    createdAt: timestamp,
    loginCode: z.string(),
    utcOffsetMinutes: z.number(),
    linkHints: z.nullable(
      z.object({
        pairCode: z.enum(PAIR_CODES),
        readBackMethod: z.nullable(z.enum(["clock", "reconnect"])),
      })
    ),
  }),
  reportedProfile: z.object({
    intensitySteps: z.nullable(intensitySteps),
    tanks: z.array(
      z.object({
        tank,
        capacityMl: reportedValue,
        mlPerWorkHour: reportedValue,
      })
    ),
    hasUnmanagedTanks: z.boolean(),
  }),
  schedule: z.object({
    mode,
    weekdays,
    intensityLevel: count,
    slots,
    syncedAt: z.nullable(timestamp),
    dirty: z.boolean(),
  }),
  pendingSchedule: z.nullable(
    z.object({
      draft,
      baseSlots: slots,
      supersededSlots: slots,
      hasUnreadWrite: z.boolean(),
    })
  ),
  tankLevels: z
    .array(
      z.object({
        tank,
        percent: z.number().check(z.gte(0), z.lte(100)),
        source: z.enum(["device", "estimate"]),
        updatedAt: timestamp,
      })
    )
    .check(z.minLength(1)),
});

export const settingsSchema: z.ZodMiniType<Settings> = z.object({
  theme: z.enum(THEME_PREFERENCES),
  language: z.enum(LANGUAGES),
});

export const storedRunSchema: z.ZodMiniType<{ run: BulkRun | null }> = z.object(
  {
    run: z.nullable(
      z.object({
        operation: z.discriminatedUnion("type", [
          z.object({ type: z.literal("setPower"), isOn: z.boolean() }),
          z.object({
            type: z.literal("copySchedule"),
            template: z.object({ draft, intensitySteps }),
          }),
          z.object({ type: z.literal("setClock") }),
        ]),
        spaceLabel: z.nullable(z.string()),
        startedAt: timestamp,
        results: z.array(
          z.object({ diffuserId: z.string(), outcome: z.enum(BULK_OUTCOMES) })
        ),
      })
    ),
  }
);

export const pinRecordSchema: z.ZodMiniType<PinRecord> = z.object({
  installId: z.string(),
  pinHash: z.string(),
  pinSalt: z.string(),
  failedAttempts: count,
  lockedUntil: z.nullable(timestamp),
});

type Timing = [workSec: number, pauseSec: number];

/** How a model logs in, dumps and acknowledges; see docs/protocol.md. */
export type Behavior =
  "reconnect" | "login-once" | "short-reply" | "acknowledging";

export type DiffuserConfig = {
  id: string;
  advertisedName: string;
  modelText: string;
  behavior: Behavior;
  isAirversa: boolean;
  loginCode: string;
  tankCount: number;
  tracksOil: boolean;
  capacityMl: number;
  mlPerWorkHour: number;
  levels: Timing[];
  slotFrameLength: 14 | 18;
  rssi: number;
  /** Only diffusers on the simulation's selected floor are in range. */
  floor: number;
};

type ModelFields = Pick<
  DiffuserConfig,
  "behavior" | "capacityMl" | "mlPerWorkHour" | "levels"
> &
  Partial<DiffuserConfig>;

function interpolateLevels(
  levelCount: number,
  [firstWork, firstPause]: Timing,
  [lastWork, lastPause]: Timing
): Timing[] {
  return Array.from({ length: levelCount }, (_, index) => {
    const ratio = index / (levelCount - 1);
    return [
      Math.round(firstWork + (lastWork - firstWork) * ratio),
      Math.round(firstPause + (lastPause - firstPause) * ratio),
    ];
  });
}

const AIRVERSA_FIELDS: ModelFields = {
  behavior: "acknowledging",
  isAirversa: true,
  capacityMl: 200,
  mlPerWorkHour: 2,
  levels: [
    [10, 240],
    [15, 180],
    [20, 120],
    [30, 90],
  ],
};

const MODELS = {
  "HLS450+": {
    behavior: "reconnect",
    capacityMl: 100,
    mlPerWorkHour: 0.34,
    levels: [
      [15, 210],
      [15, 100],
      [15, 65],
      [15, 45],
    ],
  },
  "AF300 Smart": {
    behavior: "login-once",
    tracksOil: false,
    capacityMl: 1000,
    mlPerWorkHour: 2,
    levels: [
      [25, 80],
      [30, 50],
      [50, 40],
      [90, 30],
    ],
  },
  A305M: {
    behavior: "short-reply",
    capacityMl: 850,
    mlPerWorkHour: 0.82,
    levels: [
      [15, 300],
      [15, 150],
      ...interpolateLevels(18, [20, 120], [30, 60]),
    ],
  },
  A309: {
    behavior: "reconnect",
    tankCount: 2,
    capacityMl: 500,
    mlPerWorkHour: 2,
    levels: interpolateLevels(10, [5, 285], [30, 60]),
  },
  A313: {
    behavior: "acknowledging",
    capacityMl: 500,
    mlPerWorkHour: 2,
    levels: interpolateLevels(9, [6, 300], [30, 60]),
  },
  A316: {
    behavior: "acknowledging",
    capacityMl: 1000,
    mlPerWorkHour: 5.25,
    levels: interpolateLevels(20, [5, 288], [30, 60]),
  },
  A323: {
    behavior: "short-reply",
    slotFrameLength: 14,
    capacityMl: 200,
    mlPerWorkHour: 2,
    levels: interpolateLevels(5, [10, 300], [30, 60]),
  },
  ANA: AIRVERSA_FIELDS,
  ANW: AIRVERSA_FIELDS,
} satisfies Record<string, ModelFields>;

export type SimulatedModel = keyof typeof MODELS;

export const SIMULATED_MODELS = Object.keys(MODELS) as SimulatedModel[];

/** `serialNumber` makes the id, and spreads the signal strengths. */
export function createDiffuserConfig(
  model: SimulatedModel,
  serialNumber: number,
  overrides: Partial<DiffuserConfig> = {}
): DiffuserConfig {
  const suffix = (((serialNumber + 1) * 0x4f2b) % 0x10000)
    .toString(16)
    .padStart(4, "0")
    .toUpperCase();
  return {
    id: `C4:7A:10:00:${suffix.slice(0, 2)}:${suffix.slice(2)}`,
    advertisedName: `SA_${model}`,
    modelText: model,
    isAirversa: false,
    loginCode: "8888",
    tankCount: 1,
    tracksOil: true,
    slotFrameLength: 18,
    rssi: -48 - (serialNumber % 11) * 4,
    floor: 0,
    ...MODELS[model],
    ...overrides,
  };
}

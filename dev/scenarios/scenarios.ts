import { SIMULATED_MODELS } from "../simulation/diffuser-config";
import type { SampleDiffuser } from "./sample-diffuser";

export const TEST_PIN = "2468";
export const CUSTOM_LOGIN_CODE = "1357";

export type Scenario = {
  samples: SampleDiffuser[];
  pin?: string;
  floorInRange?: number;
};

const MONDAY_TO_FRIDAY = 0b0011111;

const UNSAVED_SAMPLES: SampleDiffuser[] = [
  ...SIMULATED_MODELS.map((model) => ({ model })),
  { model: "A313", config: { advertisedName: "SA_ZX900", modelText: "ZX900" } },
  {
    model: "A316",
    config: { advertisedName: "SA_Locked", loginCode: CUSTOM_LOGIN_CODE },
  },
];

const HOME_SAMPLES: SampleDiffuser[] = [
  {
    model: "A309",
    name: "Living room",
    spaceLabel: "Downstairs",
    weekdays: MONDAY_TO_FRIDAY,
    intensityLevel: 8,
    oilPercents: [72, 86],
    slots: [
      { start: "09:00", end: "14:00" },
      { start: "18:00", end: "22:00", tank: 2 },
    ],
  },
  {
    model: "AF300 Smart",
    name: "Hallway",
    spaceLabel: "Downstairs",
    oilPercents: [90],
    slots: [{ start: "08:00", end: "20:00" }],
  },
  {
    model: "ANW",
    name: "Bedroom",
    spaceLabel: "Upstairs",
    isOn: false,
    oilPercents: [58],
    slots: [{ start: "20:00", end: "23:00" }],
  },
];

const HOTEL_ROOMS: Record<string, string[]> = {
  "Floor 0": [
    "Lobby",
    "Reception",
    "Restaurant",
    "Bar",
    "Restrooms",
    "Boutique",
    "Lounge",
  ],
  "Floor 1": [
    "Ballroom",
    "Boardroom",
    "Business centre",
    "Foyer",
    "Library",
    "Meeting room",
    "Gallery",
  ],
  "Floor 2": [
    "Lift hall 2",
    "East corridor 2",
    "West corridor 2",
    "Suite 201",
    "Suite 202",
    "Suite 203",
    "Suite 204",
  ],
  "Floor 3": [
    "Lift hall 3",
    "East corridor 3",
    "West corridor 3",
    "Suite 301",
    "Suite 302",
    "Suite 303",
    "Suite 304",
  ],
  "Floor 4": [
    "Lift hall 4",
    "East corridor 4",
    "West corridor 4",
    "Suite 401",
    "Suite 402",
    "Penthouse",
  ],
  Spa: [
    "Spa reception",
    "Treatment room",
    "Gym",
    "Pool",
    "Sauna lounge",
    "Changing rooms",
  ],
};

const HOTEL_SAMPLES: SampleDiffuser[] = Object.entries(HOTEL_ROOMS)
  .flatMap(([spaceLabel, names], floor) =>
    names.map((name) => ({ name, spaceLabel, config: { floor } }))
  )
  .map((room, index) => ({
    ...room,
    model: SIMULATED_MODELS[(index + 3) % SIMULATED_MODELS.length] ?? "A309",
    intensityLevel: 3,
    oilPercents: [index % 13 === 2 ? 3 : 40 + ((index * 17) % 60)],
    slots: [
      index % 2 === 0 ?
        { start: "07:00", end: "23:00" }
      : { start: "08:00", end: "20:00" },
    ],
  }));

export const SCENARIOS = {
  empty: { samples: UNSAVED_SAMPLES },
  home: { samples: [...HOME_SAMPLES, ...UNSAVED_SAMPLES] },
  hotel: { samples: HOTEL_SAMPLES, floorInRange: 0 },
  "pin-enabled": { samples: HOME_SAMPLES, pin: TEST_PIN },
} satisfies Record<string, Scenario>;

export type ScenarioName = keyof typeof SCENARIOS;

export const SCENARIO_NAMES = Object.keys(SCENARIOS) as ScenarioName[];

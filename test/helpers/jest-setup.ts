import { format } from "node:util";
import { Dimensions } from "react-native";

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default
);

/** A Tuesday, 10:45 in Madrid. */
const START_TIME = new Date("2026-05-19T10:45:00+02:00");

let warnings = [];

beforeEach(() => {
  jest.useFakeTimers({
    now: START_TIME,
    doNotFake: ["nextTick", "queueMicrotask", "hrtime"],
  });
  Dimensions.set({
    window: { width: 390, height: 844, scale: 3, fontScale: 1 },
  });
  warnings = [];
  for (const method of ["warn", "error"]) {
    jest
      .spyOn(console, method)
      .mockImplementation((...parts) => warnings.push(format(...parts)));
  }
});

afterEach(() => {
  jest.clearAllTimers();
  expect([...new Set(warnings)]).toEqual([]);
});

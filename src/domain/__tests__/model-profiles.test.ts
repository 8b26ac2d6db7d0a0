import { calculateWorkFraction } from "../intensity";
import { findModelCode, getModelProfile, MODEL_CODES } from "../model-profiles";

test("nine models are bundled, and one of them has two tanks", () => {
  expect(
    MODEL_CODES.map((modelCode) => getModelProfile(modelCode).tankCount).sort()
  ).toEqual([1, 1, 1, 1, 1, 1, 1, 1, 2]);
});

test.each(MODEL_CODES)("the steps of %s rise in work fraction", (modelCode) => {
  const fractions = getModelProfile(modelCode).intensitySteps.map(
    calculateWorkFraction
  );

  expect(fractions).toEqual(
    [...new Set(fractions)].sort((first, second) => first - second)
  );
});

test.each([
  [" af300 SMART ", "AF300 Smart"],
  ["AF300", null],
  ["constructor", null],
])("the model text %j gives %p", (modelText, expected) => {
  expect(findModelCode(modelText)).toBe(expected);
});

import {
  parseDecimal,
  parseLoginCode,
  parseName,
  parseSpaceLabel,
} from "../text-input";

test.each([
  ["  Lobby ", { value: "Lobby" }],
  ["🌿".repeat(40), { value: "🌿".repeat(40) }],
  ["e\u0301".repeat(40), { value: "é".repeat(40) }],
  ["x".repeat(41), { error: "tooLong" }],
  [" \u00a0", { error: "required" }],
])("parseName(%j)", (text, expected) => {
  expect(parseName(text)).toEqual(expected);
});

test("a blank space label is null", () => {
  expect(parseSpaceLabel("  ")).toEqual({ value: null });
});

test.each([
  ["1,5", { value: 1.5 }],
  [" 1.5 ", { value: 1.5 }],
  [",5", { value: 0.5 }],
  ["0,125", { value: 0.125 }],
  ["1 000", { value: 1000 }],
  ["1,000", { error: "ambiguous" }],
  ["1.000", { error: "ambiguous" }],
  ["1e3", { error: "notNumber" }],
  ["-2", { error: "notNumber" }],
  ["5001", { error: "outOfRange" }],
])("parseDecimal(%j)", (text, expected) => {
  expect(parseDecimal(text, { minimum: 0.01, maximum: 5000 })).toEqual(
    expected
  );
});

test.each([
  [" 00 42", { value: "0042" }],
  ["123", { error: "notFourDigits" }],
  ["12345", { error: "notFourDigits" }],
])("parseLoginCode(%j)", (text, expected) => {
  expect(parseLoginCode(text)).toEqual(expected);
});

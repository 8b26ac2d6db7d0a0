import { inferModelCode, isCompatibleAdvertisement } from "../advertisement";
import { SERVICE_UUID } from "../constants";

test.each([
  [{ manufacturerData: Uint8Array.of(0x43, 0x59, 0) }, true],
  [{ manufacturerData: Uint8Array.of(0x59, 0x43) }, false],
  [{ serviceUuids: [SERVICE_UUID], name: "SE_Hall" }, true],
  [{ serviceUuids: [SERVICE_UUID], name: "Kitchen scale" }, false],
  [{ name: "SA_A305M" }, false],
])("%j is compatible: %s", (fields, isExpected) => {
  expect(
    isCompatibleAdvertisement({
      name: null,
      manufacturerData: null,
      serviceUuids: [],
      ...fields,
    })
  ).toBe(isExpected);
});

test.each([
  ["SA_A305M", "A305M"],
  ["A323-01", "A323"],
  ["A32X", "ANW"],
  ["SP_Hall", "ANW"],
  ["SP201", "ANA"],
  ["SA_Hall", null],
  [null, null],
])("the name %j gives model %p", (name, expected) => {
  expect(inferModelCode(name)).toBe(expected);
});

import { createDiffuserLink } from "@/bluetooth/create-diffuser-link";
import { SERVICE_UUID } from "@/bluetooth/protocol/constants";
import { advanceTime, measureSimulatedMs } from "../helpers/fake-time";
import { createPermittedStack } from "./ble-stack";

async function startScan(adapterState = "PoweredOn") {
  const { fake, transport } = await createPermittedStack();
  fake.adapterState = adapterState;
  const link = createDiffuserLink(transport);
  const onDiscover = jest.fn();
  const outcome = link
    .scan(10_000, { onDiscover })
    .catch((error) => error.errorCode);
  await advanceTime(0);
  return { fake, link, onDiscover, outcome };
}

test("a scan is stopped first, unfiltered, low-latency and with duplicates", async () => {
  const { fake } = await startScan();

  expect(fake.calls).toEqual([
    "stopScan",
    'startScan [null,{"scanMode":2,"allowDuplicates":true}]',
  ]);
});

test("the native scan is stopped when the duration ends", async () => {
  const { fake } = await startScan();

  await advanceTime(10_000);

  expect(fake.listeners.scan.size).toBe(0);
});

test("the duration counts from PoweredOn", async () => {
  const { fake, outcome } = await startScan("Unknown");
  await advanceTime(3_000);

  fake.setAdapterState("PoweredOn");

  expect(await measureSimulatedMs(() => outcome)).toBe(10_000);
});

test("a scan stopped while the adapter is not ready never starts", async () => {
  const { fake, link } = await startScan("Unknown");

  link.stopScan();
  fake.setAdapterState("PoweredOn");
  await advanceTime(0);

  expect(fake.calls).toEqual([]);
});

test("packets are merged by id, and localName wins over the cached name", async () => {
  const { fake, onDiscover } = await startScan();

  fake.emitAdvertisement({
    id: "a",
    name: "Old",
    localName: "SA_A305M",
    rssi: -60,
  });
  fake.emitAdvertisement({
    id: "a",
    serviceUUIDs: [SERVICE_UUID.toUpperCase()],
    rssi: 127,
  });

  expect(onDiscover.mock.calls).toEqual([
    [{ id: "a", advertisedName: "SA_A305M", modelCode: "A305M", rssi: -60 }],
  ]);
});

test("the company id is read from base64 manufacturer data", async () => {
  const { fake, onDiscover } = await startScan();

  fake.emitAdvertisement({ id: "other", manufacturerData: "TAAB" });
  fake.emitAdvertisement({ id: "diffuser", manufacturerData: "Q1kB" });

  expect(onDiscover.mock.calls).toMatchObject([[{ id: "diffuser" }]]);
});

test.each([
  [100, "bluetoothUnsupported"],
  [101, "permissionDenied"],
  [102, "bluetoothOff"],
  [600, "notReady"],
  [601, "locationOff"],
])("scan error %i fails the scan with %s", async (bleErrorCode, errorCode) => {
  const { fake, outcome } = await startScan();

  fake.emitScanError(bleErrorCode);

  expect(await outcome).toBe(errorCode);
});

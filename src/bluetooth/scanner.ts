import type { Advertisement, BleTransport } from "./ble-transport";
import { requireDiffuserError, type DiffuserError } from "./diffuser-error";
import type { DiscoveredDiffuser, ScanEnd, ScanOptions } from "./diffuser-link";
import {
  inferModelCode,
  isCompatibleAdvertisement,
} from "./protocol/advertisement";

/** Android refuses a sixth scan start within 30 s. The window adds a margin to that. */
const QUOTA_WINDOW_MS = 30_500;
const MAX_START_COUNT = 5;
const MAX_LOW_PRIORITY_START_COUNT = 3;
const RECENT_RESULT_MS = 3_000;
const UNKNOWN_RSSI = -100;

type Timer = ReturnType<typeof setTimeout>;

type ScanRequest = ScanOptions & {
  durationMs: number;
  timer?: Timer;
  resolve: (end: ScanEnd) => void;
  reject: (error: DiffuserError) => void;
};

export type Scanner = ReturnType<typeof createScanner>;

/** A name or service list can be absent from any one packet. */
function mergeAdvertisements(
  previous: Advertisement | undefined,
  latest: Advertisement
): Advertisement {
  return {
    id: latest.id,
    name: latest.name ?? previous?.name ?? null,
    rssi: latest.rssi ?? previous?.rssi ?? null,
    manufacturerData:
      latest.manufacturerData ?? previous?.manufacturerData ?? null,
    serviceUuids:
      latest.serviceUuids.length > 0 ?
        latest.serviceUuids
      : (previous?.serviceUuids ?? []),
  };
}

/** Serves any number of concurrent scan requests from one native scan. */
export function createScanner(transport: BleTransport) {
  const requests = new Set<ScanRequest>();
  const advertisements = new Map<string, Advertisement>();
  const discoveries = new Map<
    string,
    { diffuser: DiscoveredDiffuser; seenAt: number }
  >();
  let startTimestamps: number[] = [];
  let nativeScan: { isRunning: boolean } | null = null;
  let quotaTimer: Timer | undefined;

  function handleAdvertisement(latest: Advertisement): void {
    const advertisement = mergeAdvertisements(
      advertisements.get(latest.id),
      latest
    );
    advertisements.set(latest.id, advertisement);
    if (!isCompatibleAdvertisement(advertisement)) return;

    const { id, name, rssi } = advertisement;
    const diffuser = {
      id,
      advertisedName: name,
      modelCode: inferModelCode(name),
      rssi: rssi ?? UNKNOWN_RSSI,
    };
    discoveries.set(id, { diffuser, seenAt: Date.now() });
    for (const request of requests) request.onDiscover(diffuser);
  }

  function removeRequest(request: ScanRequest): void {
    clearTimeout(request.timer);
    requests.delete(request);
    if (requests.size > 0) return;
    clearTimeout(quotaTimer);
    if (nativeScan) transport.stopScan();
    nativeScan = null;
    advertisements.clear();
  }

  function finishRequest(request: ScanRequest, end: ScanEnd): void {
    removeRequest(request);
    request.resolve(end);
  }

  function startRequestTimers(): void {
    for (const request of requests) {
      if (request.timer !== undefined) continue;
      request.timer = setTimeout(
        () => finishRequest(request, "completed"),
        request.durationMs
      );
      request.onStart?.();
    }
  }

  function getQuotaDelayMs(): number {
    const now = Date.now();
    startTimestamps = startTimestamps.filter(
      (timestamp) => timestamp <= now && now - timestamp < QUOTA_WINDOW_MS
    );
    const maxStartCount =
      [...requests].every(({ isLowPriority }) => isLowPriority) ?
        MAX_LOW_PRIORITY_START_COUNT
      : MAX_START_COUNT;
    const blockingTimestamp = startTimestamps.at(-maxStartCount);
    return blockingTimestamp === undefined ? 0 : (
        blockingTimestamp + QUOTA_WINDOW_MS - now
      );
  }

  function startNativeScan(): void {
    clearTimeout(quotaTimer);
    const delayMs = getQuotaDelayMs();
    if (delayMs > 0) {
      quotaTimer = setTimeout(startNativeScan, delayMs);
      return;
    }

    const startedScan = { isRunning: false };
    nativeScan = startedScan;
    startTimestamps.push(Date.now());

    function handleError(error: unknown): void {
      if (nativeScan !== startedScan) return;
      for (const request of [...requests]) {
        removeRequest(request);
        request.reject(requireDiffuserError(error));
      }
    }

    transport
      .startScan({ onAdvertisement: handleAdvertisement, onError: handleError })
      .then(() => {
        if (nativeScan !== startedScan) return;
        startedScan.isRunning = true;
        startRequestTimers();
      }, handleError);
  }

  return {
    scan: (durationMs: number, options: ScanOptions): Promise<ScanEnd> =>
      new Promise((resolve, reject) => {
        const request = { ...options, durationMs, resolve, reject };
        requests.add(request);
        for (const { diffuser, seenAt } of discoveries.values()) {
          if (Math.abs(Date.now() - seenAt) < RECENT_RESULT_MS)
            options.onDiscover(diffuser);
        }
        // `onDiscover` may have stopped the scan already.
        if (!requests.has(request)) return;
        if (!nativeScan) startNativeScan();
        else if (nativeScan.isRunning) startRequestTimers();
      }),
    stopScan: (): void => {
      for (const request of [...requests]) finishRequest(request, "stopped");
    },
    hasDiscovered: (id: string) => discoveries.has(id),
  };
}

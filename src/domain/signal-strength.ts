/** The number of signal bars. */
export type SignalStrength = 1 | 2 | 3;

export type RangeStatus =
  { isInRange: true; signalStrength: SignalStrength } | { isInRange: false };

export function getSignalStrength(rssi: number): SignalStrength {
  if (rssi >= -65) return 3;
  return rssi >= -80 ? 2 : 1;
}

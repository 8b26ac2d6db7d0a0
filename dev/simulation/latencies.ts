export type Latencies = {
  connectMs: number;
  replyMs: number;
  dumpMs: number;
  advertisementMs: number;
};

export const SHORT_LATENCIES: Latencies = {
  connectMs: 100,
  replyMs: 5,
  dumpMs: 120,
  advertisementMs: 250,
};

/** The figures that docs/protocol.md gives for real diffusers. */
export const REALISTIC_LATENCIES: Latencies = {
  connectMs: 1_000,
  replyMs: 50,
  dumpMs: 1_500,
  advertisementMs: 1_000,
};

/** Slow enough to miss the first login round's timeout, fast enough to succeed. */
export const SLOW_LATENCIES: Latencies = {
  connectMs: 5_000,
  replyMs: 800,
  dumpMs: 4_000,
  advertisementMs: 1_000,
};

import { clamp } from "./clamp";

export type Timing = { workSec: number; pauseSec: number };
export type IntensityStep = Timing & { level: number };

export function calculateWorkFraction({ workSec, pauseSec }: Timing): number {
  return workSec === 0 ? 0 : workSec / (workSec + pauseSec);
}

/** Returns the first or last step for a `level` outside the table. */
export function getIntensityStep(
  steps: IntensityStep[],
  level: number
): IntensityStep {
  const step = steps[clamp(level, 1, steps.length) - 1];
  if (!step) throw new RangeError(`steps is empty; level=${level}`);
  return step;
}

/** Returns the level whose work fraction is nearest to that of `timing`. */
export function findNearestLevel(
  steps: IntensityStep[],
  timing: Timing
): number {
  const targetFraction = calculateWorkFraction(timing);
  const distances = steps.map((step) =>
    Math.abs(calculateWorkFraction(step) - targetFraction)
  );
  return distances.indexOf(Math.min(...distances)) + 1;
}

export function areTimingsEqual(first: Timing, second: Timing): boolean {
  return first.workSec === second.workSec && first.pauseSec === second.pauseSec;
}

import type { DiffuserRecord } from "./diffuser";
import {
  areTimingsEqual,
  findNearestLevel,
  getIntensityStep,
  type IntensityStep,
} from "./intensity";
import { getModelProfile } from "./model-profiles";
import { createDraftFromSchedule, type ScheduleDraft } from "./schedule-draft";
import { getIntensitySteps } from "./effective-profile";

/** A draft together with the intensity steps that its levels refer to. */
export type ScheduleTemplate = {
  draft: ScheduleDraft;
  intensitySteps: IntensityStep[];
};

export function createScheduleTemplate(
  source: DiffuserRecord
): ScheduleTemplate {
  const intensitySteps = getIntensitySteps(source);
  return {
    draft: createDraftFromSchedule(source.schedule, intensitySteps),
    intensitySteps,
  };
}

/** Maps each level to the nearest work fraction, and a missing tank to tank 1. */
export function adaptTemplate(
  { draft, intensitySteps }: ScheduleTemplate,
  target: DiffuserRecord
): ScheduleDraft {
  const targetSteps = getIntensitySteps(target);
  const { tankCount } = getModelProfile(target.diffuser.modelCode);

  const mapTank = (tank: number) => (tank > tankCount ? 1 : tank);
  const mapLevel = (level: number) => {
    const sourceStep = getIntensityStep(intensitySteps, level);
    const sameLevelStep = getIntensityStep(targetSteps, level);
    // Two steps can share a work fraction, so an identical step takes precedence.
    return areTimingsEqual(sourceStep, sameLevelStep) ?
        sameLevelStep.level
      : findNearestLevel(targetSteps, sourceStep);
  };

  return {
    ...draft,
    intensityLevel: mapLevel(draft.intensityLevel),
    presetTank: mapTank(draft.presetTank),
    slots: draft.slots.map((slot) => ({
      ...slot,
      tank: mapTank(slot.tank),
      intensityLevel:
        slot.intensityLevel === null ? null : mapLevel(slot.intensityLevel),
    })),
  };
}

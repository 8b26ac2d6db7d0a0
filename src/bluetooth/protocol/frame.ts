import type { Timing } from "@/domain/intensity";
import type { Slot } from "@/domain/schedule";

export type DiffuserFeatures = {
  tracksOil: boolean;
  usesAcknowledgements: boolean;
};

export type LoginReply =
  | {
      result: "accepted";
      needsPairCode: boolean;
      features: DiffuserFeatures | null;
    }
  | { result: "legacyProtocol" | "wrongCode" };

export type FramePayload =
  | { type: "login"; reply: LoginReply }
  | { type: "model"; modelText: string }
  | { type: "firmware"; versions: string[] }
  | { type: "limits"; levelCount: number; minimum: Timing; maximum: Timing }
  | { type: "levelTable"; timings: Timing[] }
  /** `activeSlot.customTiming` is the frame's timing in mode 1, not yet matched to a level. */
  | { type: "slot"; tank: number; index: number; activeSlot: Slot | null }
  | { type: "oil"; tanks: { capacityMl: number; remainingMl: number }[] }
  | { type: "rate"; mlPerWorkHourByTank: number[] }
  | { type: "power"; isOn: boolean; flags: number }
  | { type: "powerAcknowledgement" | "unknown" | "malformed" };

/** Keeps `bytes` because writes and acknowledgements are built from the reported frame. */
export type Frame = FramePayload & { bytes: Uint8Array };

export type FrameOfType<Type extends Frame["type"]> = Extract<
  Frame,
  { type: Type }
>;

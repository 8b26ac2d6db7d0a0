import { PAIR_CODES, type PairCode } from "@/domain/diffuser";
import type { SendCommand } from "./command-queue";
import { DiffuserError } from "./diffuser-error";
import type { FrameRecorder } from "./frame-channel";
import { encodeLogin } from "./protocol/encode-frame";
import type { DiffuserFeatures, Frame, LoginReply } from "./protocol/frame";

const FIRST_ROUND_TIMEOUT_MS = 500;
/** The first write can race the subscription, and some diffusers are slow. */
const SECOND_ROUND_TIMEOUT_MS = 2_000;

type LoginParameters = {
  sendCommand: SendCommand;
  /** Records login frames for the whole connection, so that a late reply counts. */
  replies: FrameRecorder;
  loginCode: string;
  preferredPairCode: PairCode | undefined;
};

function listReplies(frames: Frame[]): LoginReply[] {
  return frames.flatMap((frame) =>
    frame.type === "login" ? [frame.reply] : []
  );
}

export function hasAcceptedLogin(frames: Frame[]): boolean {
  return listReplies(frames).some((reply) => reply.result === "accepted");
}

/** Returns null while no reply has carried the feature bytes. */
export function getLoginFeatures(frames: Frame[]): DiffuserFeatures | null {
  return (
    listReplies(frames)
      .flatMap((reply) =>
        reply.result === "accepted" && reply.features ? [reply.features] : []
      )
      .at(-1) ?? null
  );
}

function assertAccepted(frames: Frame[]): void {
  const result = listReplies(frames).at(-1)?.result;
  if (result === "wrongCode")
    throw new DiffuserError(
      "wrongLoginCode",
      "the diffuser rejected loginCode"
    );
  if (result === "legacyProtocol")
    throw new DiffuserError(
      "unsupportedModel",
      "the diffuser uses the V2 command set"
    );
}

/** Returns the pair code to try first on the next connection. */
export async function logIn({
  sendCommand,
  replies,
  loginCode,
  preferredPairCode = "",
}: LoginParameters): Promise<PairCode> {
  const pairCodes = new Set([preferredPairCode, ...PAIR_CODES]);

  for (const timeoutMs of [FIRST_ROUND_TIMEOUT_MS, SECOND_ROUND_TIMEOUT_MS]) {
    for (const pairCode of pairCodes) {
      await sendCommand(encodeLogin(loginCode, pairCode));
      if (!(await replies.waitForCount(1, timeoutMs))) continue;
      assertAccepted(replies.frames);

      const needsPairCode = listReplies(replies.frames).some(
        (reply) => reply.result === "accepted" && reply.needsPairCode
      );
      if (!needsPairCode || pairCode === "OK01") return pairCode;

      const replyCount = replies.frames.length;
      await sendCommand(encodeLogin(loginCode, "OK01"));
      // Without this reply, the state dump's own deadline decides.
      await replies.waitForCount(replyCount + 1, SECOND_ROUND_TIMEOUT_MS);
      assertAccepted(replies.frames);
      return "OK01";
    }
  }
  throw new DiffuserError(
    "noResponse",
    `no login reply after ${2 * pairCodes.size} attempts`
  );
}

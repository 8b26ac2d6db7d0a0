import { useCallback, useState } from "react";
import type { FailureCode, Result } from "@/operations/result";
import { useSystem } from "./use-system";

/** Runs a command with haptic feedback and keeps its failure for display. */
export function useCommandRunner() {
  const system = useSystem();
  const [errorCode, setErrorCode] = useState<FailureCode | null>(null);

  /** Resolves to true on success. */
  async function runCommand(
    command: Promise<Result<unknown>>
  ): Promise<boolean> {
    setErrorCode(null);
    const result = await command;
    // The second tap of a double tap has no outcome of its own.
    if (!result.isSuccess && result.errorCode === "busy") return false;
    system.playHaptic(result.isSuccess ? "success" : "error");
    setErrorCode(result.isSuccess ? null : result.errorCode);
    return result.isSuccess;
  }

  const clearError = useCallback(() => setErrorCode(null), []);
  return { errorCode, runCommand, clearError };
}

import {
  DiffuserError,
  type DiffuserErrorCode,
} from "@/bluetooth/diffuser-error";
import { StorageError } from "@/db/storage-error";

type OperationErrorCode = "changedElsewhere" | "limitReached" | "busy";

export type FailureCode =
  DiffuserErrorCode | OperationErrorCode | "storageFailed";

export type Result<T = void> =
  { isSuccess: true; value: T } | { isSuccess: false; errorCode: FailureCode };

export class OperationError extends Error {
  readonly errorCode: OperationErrorCode;

  constructor(errorCode: OperationErrorCode, message: string) {
    super(`${errorCode}: ${message}`);
    this.name = "OperationError";
    this.errorCode = errorCode;
  }
}

/** Turns an expected failure into a value. Any other error is a defect and is rethrown. */
export async function captureResult<T>(
  operation: Promise<T>
): Promise<Result<T>> {
  try {
    return { isSuccess: true, value: await operation };
  } catch (error) {
    if (error instanceof DiffuserError || error instanceof OperationError)
      return { isSuccess: false, errorCode: error.errorCode };
    if (error instanceof StorageError)
      return { isSuccess: false, errorCode: "storageFailed" };
    throw error;
  }
}

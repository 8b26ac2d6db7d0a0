export type DiffuserErrorCode =
  | "bluetoothOff"
  | "bluetoothUnsupported"
  | "permissionDenied"
  | "locationOff"
  | "notReady"
  | "outOfRange"
  | "disconnected"
  | "noResponse"
  | "refused"
  | "wrongLoginCode"
  | "unsupportedModel"
  | "cancelled";

export class DiffuserError extends Error {
  readonly errorCode: DiffuserErrorCode;

  constructor(
    errorCode: DiffuserErrorCode,
    message: string,
    options?: ErrorOptions
  ) {
    super(`${errorCode}: ${message}`, options);
    this.name = "DiffuserError";
    this.errorCode = errorCode;
  }
}

/** Narrows a caught value. Anything else is a defect and is rethrown. */
export function requireDiffuserError(error: unknown): DiffuserError {
  if (error instanceof DiffuserError) return error;
  throw error;
}

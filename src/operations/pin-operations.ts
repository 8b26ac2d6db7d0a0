import type { PinRepository } from "@/db/pin-repository";
import { addFailedAttempt, type PinRecord } from "@/domain/pin";
import type { CryptoService } from "@/system/crypto-service";
import { captureResult } from "./result";

type PinContext = { repository: PinRepository; crypto: CryptoService };

function hashPin(
  crypto: CryptoService,
  pin: string,
  salt: string
): Promise<string> {
  return crypto.digestText(`${salt}:${pin}`);
}

export async function storeNewPin(
  { repository, crypto }: PinContext,
  pin: string
): Promise<PinRecord> {
  const installId = await repository.ensureInstallId(
    await crypto.createRandomToken()
  );
  const pinSalt = await crypto.createRandomToken();
  const record = {
    installId,
    pinSalt,
    pinHash: await hashPin(crypto, pin, pinSalt),
    failedAttempts: 0,
    lockedUntil: null,
  };
  await repository.saveRecord(record);
  return record;
}

/** The attempt is stored as failed first, so that killing the app gives no free guess. */
export async function checkPin(
  { repository, crypto }: PinContext,
  record: PinRecord,
  pin: string
): Promise<{ isCorrect: boolean; record: PinRecord }> {
  const failedRecord = addFailedAttempt(record, Date.now());
  await repository.saveRecord(failedRecord);
  if ((await hashPin(crypto, pin, record.pinSalt)) !== record.pinHash)
    return { isCorrect: false, record: failedRecord };

  const resetRecord = { ...record, failedAttempts: 0, lockedUntil: null };
  // A failed reset leaves one extra attempt stored, which must not lock the owner out now.
  await captureResult(repository.saveRecord(resetRecord));
  return { isCorrect: true, record: resetRecord };
}

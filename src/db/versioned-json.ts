import * as z from "zod/mini";

/** Raise this together with a migration and a fixture of the previous format. */
const FORMAT_VERSION = 1;

const versionSchema = z.object({ formatVersion: z.literal(FORMAT_VERSION) });

export function serializeRecord(record: object): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, ...record });
}

/** Returns null for text that is corrupt, invalid or of another format version. */
export function parseRecord<T>(
  text: string,
  schema: z.ZodMiniType<T>
): T | null {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    return null;
  }
  return versionSchema.safeParse(json).success ?
      (schema.safeParse(json).data ?? null)
    : null;
}

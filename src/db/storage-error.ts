export class StorageError extends Error {
  constructor(message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = "StorageError";
  }
}

/** Converts any rejection of a native storage call into a `StorageError`. */
export async function accessStorage<T>(
  description: string,
  access: () => Promise<T>
): Promise<T> {
  try {
    return await access();
  } catch (error) {
    throw new StorageError(`failed to ${description}`, { cause: error });
  }
}

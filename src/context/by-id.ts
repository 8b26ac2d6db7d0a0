export type ById<T> = Readonly<Record<string, T>>;

export function omitId<T>(entities: ById<T>, id: string): ById<T> {
  return Object.fromEntries(
    Object.entries(entities).filter(([key]) => key !== id)
  );
}

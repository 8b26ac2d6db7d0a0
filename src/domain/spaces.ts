import { compareStrings } from "./compare-strings";
import type { Diffuser } from "./diffuser";
import { foldText, MAX_LABEL_LENGTH } from "./text-input";

export type Space = {
  /** The folded label; "" for diffusers without a space. */
  key: string;
  label: string | null;
  diffuserIds: string[];
};

/** Pads numbers so that "Floor 2" precedes "Floor 10", and calculates each key once. */
function sortNaturally<T>(items: T[], getFoldedText: (item: T) => string): T[] {
  return items
    .map((item) => ({
      item,
      key: getFoldedText(item).replace(/\d+/g, (digits) =>
        digits.padStart(MAX_LABEL_LENGTH, "0")
      ),
    }))
    .sort((first, second) => compareStrings(first.key, second.key))
    .map(({ item }) => item);
}

/** Spaces and their diffusers are sorted by name; diffusers without a space come last. */
export function groupBySpace(diffusers: Diffuser[]): Space[] {
  const spacesByKey = new Map<string, Space>();
  for (const { id, spaceLabel } of sortNaturally(diffusers, ({ name }) =>
    foldText(name)
  )) {
    const key = foldText(spaceLabel ?? "");
    const space = spacesByKey.get(key) ?? {
      key,
      label: spaceLabel,
      diffuserIds: [],
    };
    space.diffuserIds.push(id);
    spacesByKey.set(key, space);
  }
  const spaces = sortNaturally([...spacesByKey.values()], ({ key }) => key);
  return [
    ...spaces.filter(({ key }) => key !== ""),
    ...spaces.filter(({ key }) => key === ""),
  ];
}

/** Every word of `query` must occur in the name, the space label or the model code. */
export function searchDiffusers(
  diffusers: Diffuser[],
  query: string
): Diffuser[] {
  const words = foldText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return diffusers;
  return diffusers.filter(({ name, spaceLabel, modelCode }) => {
    const text = foldText([name, spaceLabel, modelCode].join(" "));
    return words.every((word) => text.includes(word));
  });
}

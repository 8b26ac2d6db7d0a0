import { groupBySpace, searchDiffusers } from "../spaces";

const buildDiffuser = (name, spaceLabel) => ({
  id: name,
  name,
  spaceLabel,
  modelCode: "A316",
});

test("spaces are in natural order, with the unlabelled one last", () => {
  const diffusers = [
    buildDiffuser("a", null),
    buildDiffuser("b", "Floor 10"),
    buildDiffuser("c", "Floor 2"),
    buildDiffuser("d", "Ático"),
  ];

  expect(groupBySpace(diffusers).map(({ label }) => label)).toEqual([
    "Ático",
    "Floor 2",
    "Floor 10",
    null,
  ]);
});

test("every word of a query must match, in any field", () => {
  const diffusers = [
    buildDiffuser("Recepción", "Spa"),
    buildDiffuser("Recepción", "Hotel"),
  ];

  expect(searchDiffusers(diffusers, "spa RECEPCION")).toEqual([diffusers[0]]);
});

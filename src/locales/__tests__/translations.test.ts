import { en } from "../en";
import { es } from "../es";
import { createI18n } from "../i18n";

function listEntries(node, prefix = "") {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === "string" ?
      [[prefix + key, value]]
    : listEntries(value, `${prefix}${key}.`)
  );
}

const listVariables = (text) => (text.match(/{{\w+}}/g) ?? []).sort();
const mapVariablesByKey = (translations) =>
  Object.fromEntries(
    listEntries(translations).map(([key, text]) => [key, listVariables(text)])
  );

test("English and Spanish have the same keys, with the same variables", () => {
  expect(mapVariablesByKey(es)).toEqual(mapVariablesByKey(en));
});

test("no string is empty", () => {
  expect(
    [...listEntries(en), ...listEntries(es)].filter(([, text]) => text === "")
  ).toEqual([]);
});

test.each([
  ["en", en],
  ["es", es],
])("every %s string shows user text literally", (language, translations) => {
  const name = "{{name}} {{count}} $t(common.save) $& <b>";
  const { t } = createI18n(language);
  const entries = listEntries(translations).filter(([, text]) =>
    text.includes("{{name}}")
  );

  expect(entries.map(([key]) => t(key, { name }))).toEqual(
    entries.map(([, text]) => text.split("{{name}}").join(name))
  );
});

test("plurals work without Intl.PluralRules, which Hermes lacks", () => {
  const replacement = jest.replaceProperty(globalThis, "Intl", {});
  const { t } = createI18n("es");

  const texts = [1, 2].map((count) => t("oil.daysLeft", { count }));
  replacement.restore();

  expect(texts).toEqual(["Queda 1 día", "Quedan 2\u00a0días"]);
});

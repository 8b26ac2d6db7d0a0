import { spawnSync } from "node:child_process";
import path from "node:path";

const PROJECT_DIRECTORY = path.resolve(__dirname, "../..");

const VIOLATIONS = [
  ['import "@/hooks/app/use-theme";', "import/no-restricted-paths"],
  ['import "../../dev/dev-environment";', "import/no-restricted-paths"],
  ['void fetch("/");', "no-restricted-globals"],
  ['void globalThis.fetch("/");', "no-restricted-properties"],
  ["[1].toSorted();", "no-restricted-properties"],
  ["void new Intl.ListFormat();", "no-restricted-properties"],
];

let messages;

beforeAll(() => {
  const { stdout } = spawnSync(
    process.execPath,
    [
      "node_modules/eslint/bin/eslint.js",
      "--stdin",
      "--stdin-filename",
      "src/domain/oil.ts",
      "--format",
      "json",
    ],
    {
      cwd: PROJECT_DIRECTORY,
      input: VIOLATIONS.map(([line]) => line).join("\n"),
      encoding: "utf8",
    }
  );
  [{ messages }] = JSON.parse(stdout);
});

test.each(VIOLATIONS.map((violation, index) => [...violation, index + 1]))(
  "%s in the domain layer breaks %s",
  (_, ruleId, line) => {
    expect(messages).toContainEqual(expect.objectContaining({ ruleId, line }));
  }
);

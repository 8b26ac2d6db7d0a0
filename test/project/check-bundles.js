const assert = require("node:assert/strict");
const { readFileSync } = require("node:fs");
const { findBundlePath } = require("../helpers/bundles");

for (const platform of ["ios", "android"]) {
  const { sources } = JSON.parse(
    readFileSync(`${findBundlePath(platform)}.map`, "utf8")
  );
  const projectSources = sources.filter(
    (source) => !source.includes("node_modules")
  );

  assert(
    projectSources.some((source) => source.endsWith("src/App.tsx")),
    `the ${platform} source map lacks src/App.tsx`
  );
  assert.deepEqual(
    projectSources.filter((source) =>
      /(^|\/)(dev|test|__tests__)\//.test(source)
    ),
    [],
    `the ${platform} bundle contains development code`
  );
  console.log(
    `${platform}: none of the ${projectSources.length} project modules is from dev/ or test/`
  );
}

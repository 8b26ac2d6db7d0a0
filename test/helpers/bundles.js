const { readFileSync } = require("node:fs");
const path = require("node:path");

const OUTPUT_DIRECTORY = path.resolve(__dirname, "../../dist");

/** Requires `npm run build` to have exported the bundles. */
function findBundlePath(platform) {
  const metadata = JSON.parse(
    readFileSync(path.join(OUTPUT_DIRECTORY, "metadata.json"), "utf8")
  );
  return path.join(OUTPUT_DIRECTORY, metadata.fileMetadata[platform].bundle);
}

module.exports = { findBundlePath };

import { existsSync } from "node:fs";
import path from "node:path";
import { defineConfig } from "@playwright/test";

const PORT = 4179;
const CHROMIUM_NAMES = ["chromium", "chromium-browser", "google-chrome"];

function findChromium() {
  const candidates = (process.env.PATH ?? "")
    .split(path.delimiter)
    .flatMap((directory) =>
      CHROMIUM_NAMES.map((name) => path.join(directory, name))
    );
  const executablePath =
    process.env.CHROMIUM_PATH ??
    candidates.find((candidate) => existsSync(candidate));
  if (!executablePath)
    throw new Error(
      `none of ${CHROMIUM_NAMES.join(", ")} is on PATH; set CHROMIUM_PATH`
    );
  return executablePath;
}

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    timezoneId: "Europe/Madrid",
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: "journeys", testDir: "test/e2e" },
    {
      name: "screenshots",
      testDir: "test/screenshots",
      use: { deviceScaleFactor: 2, reducedMotion: "reduce" },
    },
  ],
  webServer: {
    command: `serve dev/dist --listen tcp://127.0.0.1:${PORT} --no-clipboard --no-request-logging`,
    url: `http://127.0.0.1:${PORT}`,
    env: { NO_UPDATE_CHECK: "1" },
  },
});

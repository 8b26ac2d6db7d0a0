// East of UTC and with daylight saving, so that a clock sent in UTC fails a test.
process.env.TZ = "Europe/Madrid";

function createProject(platform, testMatch) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    rootDir: __dirname,
    testMatch,
    resolver: "<rootDir>/test/helpers/jest-resolver.js",
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/test/helpers/jest-setup.ts"],
    modulePathIgnorePatterns: ["<rootDir>/dev/dist", "<rootDir>/dist"],
  };
}

const PLATFORM_TESTS = ["<rootDir>/test/{acceptance,ble-plx}/**/*.test.ts?(x)"];
const PLATFORM_INDEPENDENT_TESTS = [
  "<rootDir>/src/**/__tests__/*.test.ts",
  "<rootDir>/test/{integration,project}/**/*.test.ts",
];

module.exports = {
  testTimeout: 120_000,
  projects: [
    createProject("ios", [...PLATFORM_TESTS, ...PLATFORM_INDEPENDENT_TESTS]),
    createProject("android", PLATFORM_TESTS),
  ],
};

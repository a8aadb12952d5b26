import { defineConfig } from "vitest/config";

const timeouts = { testTimeout: 60_000, hookTimeout: 60_000 };

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: "unit",
          include: ["{contract,server}/src/**/*.test.ts"],
          exclude: ["**/*.real.test.ts"],
          ...timeouts,
        },
      },
      // These need more than Node: real catalogue exports, a printer, or a database to stop.
      { test: { name: "real", include: ["server/src/**/*.real.test.ts"], ...timeouts } },
      // These install the package from the registry's libraries, which takes minutes.
      {
        test: {
          name: "installs",
          include: ["scripts/*.test.ts"],
          testTimeout: 1_200_000,
          hookTimeout: 300_000,
        },
      },
    ],
  },
});

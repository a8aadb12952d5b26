import { Command } from "commander";
import { afterEach, expect, test, vi } from "vitest";
import { withEnvironment } from "./environment";

afterEach(() => void vi.unstubAllEnvs());

const command = () =>
  withEnvironment(new Command().option("--remove-unlisted").option("--data <dir>"));
const optionsOf = (...args: string[]) => command().parse(args, { from: "user" }).opts();

test.each([
  ["1", true],
  ["true", true],
  ["false", undefined],
  ["0", undefined],
  ["", undefined],
])("a switch's variable of %j gives %s", (value, expected) => {
  vi.stubEnv("LIBRARY_PATRON_REMOVE_UNLISTED", value);
  expect(optionsOf().removeUnlisted).toBe(expected);
});

test("an option wins over its variable, which the help names", () => {
  vi.stubEnv("LIBRARY_PATRON_DATA", "from-variable");
  expect(optionsOf().data).toBe("from-variable");
  expect(optionsOf("--data", "given").data).toBe("given");
  expect(command().helpInformation()).toContain("LIBRARY_PATRON_DATA");
});

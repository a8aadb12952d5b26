import proxyAddress from "@fastify/proxy-addr";
import { InvalidArgumentError, Option, type Command } from "commander";
import type { StoreLocation } from "../models/openStore";
import { LOG_LEVELS } from "../routes/http/logging";
import { LOOPBACK } from "./addresses";

function parsePort(value: string): number {
  if (/^\d{1,5}$/.test(value) && Number(value) <= 65_535) return Number(value);
  throw new InvalidArgumentError("A port is a number from 0 to 65535.");
}

export const portOption = (flag: string, description: string) =>
  new Option(`${flag} <n>`, `${description}; 0 takes any free one`).argParser(parsePort);

/** An empty host would mean every interface, which nobody should get by an unset variable. */
export const hostOption = (flag: string, description: string) =>
  new Option(`${flag} <address>`, description).default(LOOPBACK).argParser((value) => {
    if (value.trim()) return value.trim();
    throw new InvalidArgumentError("Give an address, such as 127.0.0.1 or 0.0.0.0.");
  });

export const urlOption = (flag: string, description: string, schemes: string[]) =>
  new Option(`${flag} <url>`, description).argParser((value) => {
    if (URL.canParse(value) && schemes.includes(new URL(value).protocol.slice(0, -1))) return value;
    throw new InvalidArgumentError(`Give a URL that starts with ${schemes.join(":// or ")}://.`);
  });

export const proxyOption = () =>
  new Option(
    "--trust-proxy <addresses>",
    "proxies whose X-Forwarded-For is believed: addresses or ranges, separated by commas",
  ).argParser((value) => {
    try {
      if (value) proxyAddress.compile(value.split(",").map((address) => address.trim()));
      return value;
    } catch {
      throw new InvalidArgumentError("Give addresses or ranges, such as 127.0.0.1,10.0.0.0/8.");
    }
  });

export const originOption = () =>
  urlOption("--allow-origin", "another origin whose pages may call the API", ["https", "http"]);

export const logLevelOption = (level: (typeof LOG_LEVELS)[number]) =>
  new Option("--log-level <level>", "what to log; debug adds a line for each request")
    .choices(LOG_LEVELS)
    .default(level);

/** Adds the options that say where a library is kept, and insists on one of them. */
export const withLocation = (command: Command) =>
  command
    .option("--data <dir>", "the library's data folder")
    .option("--database-url <url>", "a PostgreSQL database to use instead of SQLite")
    .hook("preAction", () => {
      const { data, databaseUrl } = command.opts<StoreLocation>();
      if (!data && !databaseUrl) {
        command.error("error: say where the library is, with --data or --database-url");
      }
      // Whoever types a folder does not expect a forgotten variable to lead to another library.
      const sourceOf = (key: keyof StoreLocation) => command.getOptionValueSource(key);
      if (sourceOf("data") === "cli" && sourceOf("databaseUrl") === "env") {
        command.error(
          "error: --data and LIBRARY_PATRON_DATABASE_URL name two libraries; drop one of them",
        );
      }
    });

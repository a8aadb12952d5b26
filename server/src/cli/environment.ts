import type { EventEmitter } from "node:events";
import type { Command } from "commander";

const SWITCHED_OFF = /^(0|false|no|off)$/i;

/** Gives every option of a command a variable: `--database-url` gets `<prefix>_DATABASE_URL`. */
export function withEnvironment(command: Command, prefix = "LIBRARY_PATRON"): Command {
  for (const option of command.options) {
    const name = `${prefix}_${option.name().replaceAll("-", "_").toUpperCase()}`;
    const value = process.env[name];
    // Commander takes any variable that exists as given, even "false" for a switch.
    const unset = value === "" || (option.isBoolean() && SWITCHED_OFF.test(value ?? ""));
    if (unset) continue;
    option.env(name);
    // Commander listens for a variable only if the option had it when it was added.
    const events = command as Command & EventEmitter;
    events.on(`optionEnv:${option.name()}`, (given?: string) => {
      events.emit(`option:${option.name()}`, given);
      const key = option.attributeName();
      command.setOptionValueWithSource(key, command.getOptionValue(key), "env");
    });
  }
  return command;
}

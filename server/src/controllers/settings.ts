import type { Settings, SettingsChange } from "@library-patron/contract";
import { Refusal } from "../rules/refusal";
import { record } from "./activity";
import { storedSettings, type Scope } from "./library";

export async function changeSettings(scope: Scope, change: SettingsChange): Promise<Settings> {
  const settings = { ...scope.settings, ...change };
  if ((settings.latitude === null) !== (settings.longitude === null)) {
    throw Refusal.ofField("latitude", "Set or clear latitude and longitude together");
  }
  const changes = JSON.stringify({ ...(await storedSettings(scope.db)), ...change });
  await scope.db
    .insertInto("settings")
    .values({ id: 1, changes })
    .onConflict((conflict) => conflict.column("id").doUpdateSet({ changes }))
    .execute();

  const names = Object.keys(change) as (keyof Settings)[];
  const changed = names.filter((name) => settings[name] !== scope.settings[name]);
  if (changed.length > 0) await record(scope, "settings_changed", { note: changed.join(", ") });
  return settings;
}

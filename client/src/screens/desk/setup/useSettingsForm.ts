import { settingsChange } from "@library-patron/contract";
import { useSettings } from "../../../hooks/useHome";
import { useSchemaForm } from "../../../hooks/useSchemaForm";

const schema = settingsChange.check(({ value: { latitude, longitude }, issues }) => {
  if ((latitude === null) === (longitude === null)) return;
  const path = [latitude === null ? "latitude" : "longitude"];
  issues.push({ code: "custom", path, input: null });
});

export const useSettingsForm = () => useSchemaForm(schema, useSettings());

export type SettingsForm = ReturnType<typeof useSettingsForm>;

import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, Pressable } from "react-native";
import { Button } from "../components/buttons/Button";
import { ModalCard } from "../components/overlays/ModalCard";
import { AppText } from "../components/text/AppText";
import { useFormat } from "../hooks/useFormat";
import type { DatePickerProps } from "./datePickerProps";

// The picker works in UTC, so that the phone's own zone cannot shift a wall date or time.
const toDate = (text: string) =>
  new Date(text.includes(":") ? `2000-01-01T${text}:00Z` : `${text}T00:00:00Z`);

export function DatePicker({ mode, label, value, onChange, min, className }: DatePickerProps) {
  const { t, i18n } = useTranslation();
  const format = useFormat();
  const [draft, setDraft] = useState<Date>();

  const picker = { mode, timeZoneName: "UTC", minimumDate: min ? toDate(min) : undefined };
  const choose = (date: Date) => {
    setDraft(undefined);
    onChange(mode === "date" ? date.toISOString().slice(0, 10) : date.toISOString().slice(11, 16));
  };
  const open = () => {
    const start = toDate(
      value || (mode === "time" ? "12:00" : (min ?? format.isoDate(Date.now()))),
    );
    if (Platform.OS === "ios") return setDraft(start);
    DateTimePickerAndroid.open({
      ...picker,
      value: start,
      is24Hour: true,
      onValueChange: (_, date) => choose(date),
    });
  };
  const shown = value && mode === "date" ? format.date(value) : value || t("common.choose");

  return (
    <>
      <Pressable
        role="button"
        aria-label={`${label}: ${shown}`}
        onPress={open}
        className={`${className} justify-center active:opacity-60`}
      >
        <AppText tone={value ? "ink" : "muted"}>{shown}</AppText>
      </Pressable>
      {draft && (
        <ModalCard title={label} onClose={() => setDraft(undefined)}>
          <DateTimePicker
            {...picker}
            value={draft}
            locale={i18n.language}
            display={mode === "date" ? "inline" : "spinner"}
            onValueChange={(_, date) => setDraft(date)}
          />
          <Button label={t("common.done")} onPress={() => choose(draft)} />
        </ModalCard>
      )}
    </>
  );
}

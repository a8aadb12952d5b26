import { MAX_ROOM_CAPACITY } from "@library-patron/contract";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "../../components/buttons/IconButton";
import { DateField } from "../../components/fields/DateField";
import { Stepper } from "../../components/fields/Stepper";

export interface Wishes {
  /** A wall time as HH:mm, or empty for any. */
  time: string;
  people: number;
}

export interface GridFiltersProps {
  wishes: Wishes;
  onChange: (wishes: Wishes) => void;
  withPeople: boolean;
}

export function GridFilters({ wishes, onChange, withPeople }: GridFiltersProps) {
  const { t } = useTranslation();
  const setTime = (time: string) => onChange({ ...wishes, time });
  return (
    <View className="flex-row flex-wrap items-end gap-2">
      <View className="min-w-32 max-w-md flex-1">
        <DateField
          label={t("bookings.freeAt")}
          mode="time"
          value={wishes.time}
          onChange={setTime}
        />
      </View>
      {wishes.time ? (
        <IconButton icon="close" label={t("bookings.anyTime")} onPress={() => setTime("")} />
      ) : null}
      {withPeople && (
        <Stepper
          stacked
          label={t("bookings.people")}
          value={wishes.people}
          onChange={(people) => onChange({ ...wishes, people })}
          min={1}
          max={MAX_ROOM_CAPACITY}
        />
      )}
    </View>
  );
}

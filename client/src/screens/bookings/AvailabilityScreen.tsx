import { bookableDates, MAX_ROOM_CAPACITY, MINUTE } from "@library-patron/contract";
import { useRoute } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "../../components/buttons/IconButton";
import { DateField } from "../../components/fields/DateField";
import { Stepper } from "../../components/fields/Stepper";
import { Strip } from "../../components/fields/Strip";
import { QueryView } from "../../components/frames/QueryView";
import { column } from "../../components/frames/column";
import { useFormat } from "../../hooks/useFormat";
import { useSettings } from "../../hooks/useHome";
import { useNow } from "../../hooks/useNow";
import { bookingsApi } from "../../services/bookings";
import { ResourceGrid } from "./ResourceGrid";

/** Rooms and PCs, which differ only in the route that leads here. */
export function AvailabilityScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const kind = useRoute().name === "Pcs" ? "pc" : "room";
  const dates = bookableDates(useNow(), useSettings().timeZone);
  const [chosen, setChosen] = useState("");
  const [time, setTime] = useState("");
  const [people, setPeople] = useState(1);
  const date = dates.includes(chosen) ? chosen : (dates[0] ?? "");
  const query = bookingsApi.useAvailabilityQuery(
    { query: { kind, date, people } },
    { pollingInterval: MINUTE },
  );

  const days = dates.map((value) => ({
    value,
    label: format.weekday(value),
    detail: format.custom(value, { day: "numeric" }),
  }));
  return (
    <View className={`flex-1 gap-2 pt-2 ${column("wide")}`}>
      <Strip label={t("bookings.date")} options={days} value={date} onChange={setChosen} />
      <View className="flex-row flex-wrap items-end gap-2">
        <View className="min-w-36 flex-1">
          <DateField label={t("bookings.freeAt")} mode="time" value={time} onChange={setTime} />
        </View>
        {time ? (
          <IconButton icon="close" label={t("bookings.anyTime")} onPress={() => setTime("")} />
        ) : null}
        {kind === "room" && (
          <Stepper
            stacked
            label={t("bookings.people")}
            value={people}
            onChange={setPeople}
            min={1}
            max={MAX_ROOM_CAPACITY}
          />
        )}
      </View>
      <QueryView query={query}>
        {(availability) => <ResourceGrid availability={availability} time={time} />}
      </QueryView>
    </View>
  );
}

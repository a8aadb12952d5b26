import { calendarDate, shiftDate, type ConsultSlot } from "@library-patron/contract";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "../../components/buttons/IconButton";
import { QueryView } from "../../components/frames/QueryView";
import { column } from "../../components/frames/column";
import { AppText } from "../../components/text/AppText";
import { useFormat } from "../../hooks/useFormat";
import { useNow } from "../../hooks/useNow";
import { useAppNavigation, useParams } from "../../routes/navigation";
import { consultationsApi } from "../../services/consultations";
import { ConsultModal } from "./ConsultModal";
import { SlotWeek } from "./SlotWeek";

export function ConsultWeekScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const params = useParams<"ConsultWeek">();
  const today = format.isoDate(useNow());
  const [from, setFrom] = useState(calendarDate.safeParse(params.from).data ?? today);
  const [chosen, setChosen] = useState<ConsultSlot[]>();
  const query = consultationsApi.useConsultWeekQuery({ query: { topic: params.topic, from } });
  useEffect(() => navigation.setOptions({ title: params.topic }), [navigation, params.topic]);
  return (
    <View className={`flex-1 gap-2 ${column("wide")}`}>
      <View className="flex-row items-center gap-1">
        <AppText bold className="flex-1" maxFontSizeMultiplier={1.6}>
          {format.custom(from, { month: "short", year: "numeric" })}
        </AppText>
        <IconButton
          icon="chevron-left"
          label={t("consultations.previous")}
          disabled={from <= today}
          onPress={() => setFrom(shiftDate(from, -7))}
        />
        <IconButton icon="today" label={t("consultations.today")} onPress={() => setFrom(today)} />
        <IconButton
          icon="chevron-right"
          label={t("consultations.following")}
          onPress={() => setFrom(shiftDate(from, 7))}
        />
      </View>
      <QueryView query={query}>
        {({ results }) => <SlotWeek from={from} slots={results} onChoose={setChosen} />}
      </QueryView>
      {chosen && <ConsultModal slots={chosen} onClose={() => setChosen(undefined)} />}
    </View>
  );
}

import { directionsTo, type Floor, type Spot } from "@library-patron/contract";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "../../components/buttons/IconButton";
import { Card } from "../../components/cards/Card";
import { AppText } from "../../components/text/AppText";
import { spotText } from "./pinLooks";
import { stepText } from "./stepText";

interface Props {
  goal: Spot;
  floors: Floor[];
  onClose: () => void;
}

export function DirectionsCard({ goal, floors, onClose }: Props) {
  const { t } = useTranslation();
  return (
    <Card role="group" aria-label={t("floors.directions")} aria-live="polite">
      <View className="flex-row gap-2">
        <View className="flex-1">
          <AppText variant="title" level={2}>
            {goal.pin.label}
          </AppText>
          <AppText variant="small" tone="muted">
            {spotText(goal, t)}
          </AppText>
        </View>
        <View className="-m-2">
          <IconButton icon="close" label={t("floors.closeDirections")} onPress={onClose} />
        </View>
      </View>
      <View role="list" className="gap-2">
        {directionsTo(goal, floors).map((step, index) => (
          <View key={index} role="listitem" className="flex-row gap-2">
            <AppText bold className="min-w-5">{`${index + 1}.`}</AppText>
            <AppText className="flex-1">{stepText(step, t)}</AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

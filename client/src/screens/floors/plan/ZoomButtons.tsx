import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "../../../components/buttons/IconButton";
import { MAX_ZOOM } from "./viewport";

const STEP = 1.7;

export function ZoomButtons({ zoom, onZoom }: { zoom: number; onZoom: (zoom: number) => void }) {
  const { t } = useTranslation();
  return (
    <View className="-mb-2 flex-row justify-end">
      <IconButton
        icon="zoom-out"
        label={t("floors.zoomOut")}
        disabled={zoom <= 1}
        onPress={() => onZoom(zoom / STEP)}
      />
      <IconButton
        icon="zoom-in"
        label={t("floors.zoomIn")}
        disabled={zoom >= MAX_ZOOM}
        onPress={() => onZoom(zoom * STEP)}
      />
      <IconButton
        icon="fit-screen"
        label={t("floors.fit")}
        disabled={zoom <= 1}
        onPress={() => onZoom(1)}
      />
    </View>
  );
}

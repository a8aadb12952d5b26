import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "../buttons/IconButton";
import { AppText } from "../text/AppText";
import { column, type ColumnWidth } from "./column";

interface Props {
  title: string;
  onBack?: () => void;
  right?: ReactNode;
  width?: ColumnWidth;
}

export function ScreenHeader({ title, onBack, right, width }: Props) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View
      className="bg-page"
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <View className={`min-h-14 flex-row items-center gap-1 py-1 ${column(width)}`}>
        {onBack && (
          <View className="-ml-3">
            <IconButton icon="arrow-back" label={t("common.back")} onPress={onBack} />
          </View>
        )}
        <AppText
          variant={onBack ? "title" : "subheading"}
          level={1}
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
          className="flex-1"
        >
          {title}
        </AppText>
        {right ? <View className="-mr-2 flex-row items-center">{right}</View> : null}
      </View>
    </View>
  );
}

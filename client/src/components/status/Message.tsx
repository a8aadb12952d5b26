import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, Platform, Pressable, View } from "react-native";
import { useCramped } from "../../hooks/useCramped";
import { IconButton } from "../buttons/IconButton";
import { Icon, type IconName } from "../icons/Icon";
import { AppText } from "../text/AppText";
import { TONES, type Tone } from "./tones";

interface Props {
  text: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  onRetry?: () => void;
  onDismiss?: () => void;
}

/** A result, warning or piece of advice, in the flow of a screen. */
export function Message({ text, title, tone = "neutral", icon, onRetry, onDismiss }: Props) {
  const { t } = useTranslation();
  const cramped = useCramped();
  const { fill, ink, icon: toneIcon } = TONES[tone];

  // iOS has no live regions.
  useEffect(() => {
    if (Platform.OS === "ios" && tone !== "neutral")
      AccessibilityInfo.announceForAccessibility(text);
  }, [text, tone]);

  return (
    <View
      role={tone === "bad" ? "alert" : "status"}
      aria-live="polite"
      className={`flex-row items-center gap-3 rounded-xl pl-3 ${onDismiss ? "" : "pr-3"} ${fill}`}
    >
      {!cramped && <Icon name={icon ?? toneIcon} colour={ink} />}
      <View className="flex-1 py-3">
        {title ? (
          <AppText bold tone={ink}>
            {title}
          </AppText>
        ) : null}
        <AppText tone={ink}>{text}</AppText>
        {onRetry && (
          <Pressable
            role="button"
            onPress={() => onRetry()}
            className="mt-2 min-h-12 justify-center self-start rounded-xl bg-page px-5 active:opacity-70"
          >
            <AppText bold>{t("common.retry")}</AppText>
          </Pressable>
        )}
      </View>
      {onDismiss && (
        <IconButton icon="close" label={t("common.dismiss")} colour={ink} onPress={onDismiss} />
      )}
    </View>
  );
}

import { useEffect } from "react";
import { AccessibilityInfo, Platform, View } from "react-native";
import { Icon, type IconName } from "../../../components/icons/Icon";
import { TONES, type Tone } from "../../../components/status/tones";
import { AppText } from "../../../components/text/AppText";
import { joined } from "../../../components/text/wording";
import { useCramped } from "../../../hooks/useCramped";

export interface VerdictProps {
  tone: Tone;
  icon: IconName;
  /** What happened, or what to do with the copy, in a word or two. */
  headline: string;
  subject: string;
  detail?: string;
  /** A pickup code, to be copied onto a label. */
  code?: string | null;
}

/** The result of a scan. The `large` one can be read at arm's length; colour, icon and word agree. */
export function Verdict({ large, ...verdict }: VerdictProps & { large?: boolean }) {
  const { tone, icon, headline, subject, detail, code } = verdict;
  const { fill, ink } = TONES[tone];
  const cramped = useCramped();
  const heading = joined(headline, code);

  // iOS has no live regions.
  useEffect(() => {
    if (large && Platform.OS === "ios") AccessibilityInfo.announceForAccessibility(heading);
  }, [heading, large, subject]);

  if (!large) {
    return (
      <View className={`gap-3 rounded-xl bg-card p-3 ${cramped ? "" : "flex-row items-center"}`}>
        <View className={`h-12 w-12 items-center justify-center rounded-lg ${fill}`}>
          <Icon name={icon} colour={ink} />
        </View>
        <View className="shrink">
          <AppText bold>{heading}</AppText>
          <AppText variant="small">{joined(subject, detail)}</AppText>
        </View>
      </View>
    );
  }
  return (
    <View className={`flex-row flex-wrap items-center gap-4 rounded-xl p-5 ${fill}`}>
      <View className="shrink grow basis-56 gap-1">
        <View className="flex-row flex-wrap items-center gap-x-3">
          {!cramped && <Icon name={icon} size={40} colour={ink} />}
          <AppText variant="heading" tone={ink} maxFontSizeMultiplier={1.1} className="shrink">
            {headline}
          </AppText>
        </View>
        <AppText variant="label" tone={ink} numberOfLines={3}>
          {subject}
        </AppText>
        {detail ? <AppText tone={ink}>{detail}</AppText> : null}
      </View>
      {code ? (
        <View className="rounded-xl bg-page px-4 py-2">
          <AppText variant="figure" maxFontSizeMultiplier={1}>
            {code}
          </AppText>
        </View>
      ) : null}
    </View>
  );
}

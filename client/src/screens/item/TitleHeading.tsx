import { View } from "react-native";
import { Cover } from "../../components/covers/Cover";
import { Chip, type ChipProps } from "../../components/status/Chip";
import { AppText } from "../../components/text/AppText";
import { useCramped } from "../../hooks/useCramped";
import { bylineOf, type Titled } from "./titled";

const LONG_TITLE = 40;

interface Props {
  of: Titled;
  originalTitle?: string | null;
  chips?: ChipProps[];
}

/** The top of a detail screen. */
export function TitleHeading({ of, originalTitle, chips = [] }: Props) {
  const cramped = useCramped();
  const byline = bylineOf(of);
  return (
    <View className="flex-row gap-4">
      {!cramped && <Cover itemId={of.itemId} title={of.title} size="large" />}
      <View className="flex-1 justify-center gap-1">
        <AppText
          variant={of.title.length > LONG_TITLE ? "label" : "subheading"}
          level={2}
          selectable
        >
          {of.title}
        </AppText>
        {originalTitle ? <AppText selectable>{originalTitle}</AppText> : null}
        {byline ? (
          <AppText tone="muted" numberOfLines={4}>
            {byline}
          </AppText>
        ) : null}
        <View className="mt-1 flex-row flex-wrap gap-2">
          {chips.map((chip) => (
            <Chip key={chip.label} {...chip} />
          ))}
        </View>
      </View>
    </View>
  );
}

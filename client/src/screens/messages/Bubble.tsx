import { View } from "react-native";
import { AppText } from "../../components/text/AppText";

interface Props {
  text: string;
  /** Who wrote it, and when. */
  caption: string;
  /** Written by the reader's side. */
  own: boolean;
}

export function Bubble({ text, caption, own }: Props) {
  return (
    <View accessible className={`max-w-[88%] gap-1 ${own ? "self-end" : "self-start"}`}>
      <View
        className={`rounded-2xl px-4 py-3 ${own ? "self-end rounded-br-sm bg-ink" : "self-start rounded-bl-sm bg-card"} max-w-full`}
      >
        <AppText selectable tone={own ? "page" : "ink"}>
          {text}
        </AppText>
      </View>
      <AppText variant="small" tone="muted" className={own ? "text-right" : ""}>
        {caption}
      </AppText>
    </View>
  );
}

import { Text, View } from "react-native";
import { clothOf } from "../../theme/covers";

// The rules are ready-made elements, which React skips when a list recycles the cover.
const SIZES = {
  small: {
    box: "h-16 w-11 border-l-[7px]",
    letter: "text-xl",
    rule: <View className="h-0.5 w-4 bg-white/50" />,
  },
  large: {
    box: "h-32 w-[88px] border-l-[11px]",
    letter: "text-5xl leading-[56px]",
    rule: <View className="h-0.5 w-9 bg-white/50" />,
  },
};

interface Props {
  itemId: string;
  title: string;
  size?: keyof typeof SIZES;
}

/** A drawn book cover, since fetching real ones would tell a third party what people read. */
export function Cover({ itemId, title, size = "small" }: Props) {
  const { box, rule, letter } = SIZES[size];
  const initial = title.replace(/^(the|an?|der|die|das) /i, "").match(/\p{L}/u)?.[0] ?? title[0];
  return (
    <View
      aria-hidden
      className={`items-center justify-center gap-0.5 self-start rounded-l-sm rounded-r-md border-y border-r border-white/25 border-l-black/30 ${box}`}
      style={{ backgroundColor: clothOf(itemId) }}
    >
      <Text allowFontScaling={false} className={`font-strong text-white ${letter}`}>
        {initial?.toUpperCase()}
      </Text>
      {rule}
    </View>
  );
}

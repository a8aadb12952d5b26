import { Text, View } from "react-native";
import { clothOf } from "../../theme/covers";

const SIZES = {
  small: { box: "h-16 w-11", spine: "w-1.5", rule: "w-4", letter: "text-xl" },
  large: { box: "h-32 w-[88px]", spine: "w-2.5", rule: "w-9", letter: "text-5xl leading-[56px]" },
};

interface Props {
  itemId: string;
  title: string;
  size?: keyof typeof SIZES;
}

/** A drawn book cover, since fetching real ones would tell a third party what people read. */
export function Cover({ itemId, title, size = "small" }: Props) {
  const { box, spine, rule, letter } = SIZES[size];
  const initial = title.replace(/^(the|an?|der|die|das) /i, "").match(/\p{L}/u)?.[0] ?? title[0];
  return (
    <View
      aria-hidden
      className={`flex-row self-start overflow-hidden rounded-l-sm rounded-r-md border border-white/25 ${box}`}
      style={{ backgroundColor: clothOf(itemId) }}
    >
      <View className={`bg-black/30 ${spine}`} />
      <View className="flex-1 items-center justify-center gap-0.5">
        <Text allowFontScaling={false} className={`font-strong text-white ${letter}`}>
          {initial?.toUpperCase()}
        </Text>
        <View className={`h-0.5 bg-white/50 ${rule}`} />
      </View>
    </View>
  );
}

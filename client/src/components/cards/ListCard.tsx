import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { useCramped } from "../../hooks/useCramped";
import { SurfaceContext } from "../../theme/surface";
import { Icon } from "../icons/Icon";
import { Chip, type ChipProps } from "../status/Chip";
import { AppText } from "../text/AppText";

interface Props {
  title: string;
  subtitle?: string | null;
  chips?: (ChipProps | false | null | undefined)[];
  /** Drawn before the text: an icon or a cover. Large text crowds it out. */
  leading?: ReactNode;
  /** Further lines, inside the part that opens the record. */
  children?: ReactNode;
  /** Buttons and their messages, below that part: a control may not hold another. */
  footer?: ReactNode;
  onPress?: () => void;
  testID?: string;
}

/** One record in a list. */
export function ListCard({
  title,
  subtitle,
  chips = [],
  leading,
  children,
  footer,
  onPress,
  testID,
}: Props) {
  const cramped = useCramped();
  const shownChips = chips.filter((chip) => !!chip);
  const summary = (
    <>
      {!cramped && leading}
      <View className="flex-1 gap-1">
        <AppText variant="label" numberOfLines={cramped ? 5 : 3}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="small" tone="muted" numberOfLines={cramped ? 4 : 2}>
            {subtitle}
          </AppText>
        ) : null}
        {children}
        {shownChips.length > 0 && (
          <View className="mt-1 flex-row flex-wrap gap-2">
            {shownChips.map((chip) => (
              <Chip key={chip.label} {...chip} />
            ))}
          </View>
        )}
      </View>
    </>
  );
  return (
    <SurfaceContext value="card">
      <View
        role="group"
        aria-label={title}
        testID={testID}
        className="rounded-xl bg-card shadow-sm"
      >
        {onPress ? (
          <Pressable
            role="button"
            onPress={() => onPress()}
            className={`flex-row items-center gap-3 rounded-xl p-4 active:bg-ink/10 ${cramped ? "" : "pr-2"}`}
          >
            {summary}
            {!cramped && <Icon name="chevron-right" colour="ink-muted" />}
          </Pressable>
        ) : (
          <View className="flex-row items-center gap-3 p-4">{summary}</View>
        )}
        {footer ? <View className="gap-2 px-4 pb-4">{footer}</View> : null}
      </View>
    </SurfaceContext>
  );
}

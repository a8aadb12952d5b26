import { Pressable, View } from "react-native";
import { useCramped } from "../../hooks/useCramped";
import { Icon, type IconName } from "../icons/Icon";
import { Badge } from "../status/Badge";
import { Chip, type ChipProps } from "../status/Chip";
import { AppText } from "../text/AppText";

export interface RowProps {
  label: string;
  detail?: string | null;
  icon?: IconName;
  badge?: number;
  chip?: ChipProps;
  /** It leads out of the app. */
  external?: boolean;
  disabled?: boolean;
  onPress?: () => void;
}

const LAYOUT = "min-h-14 flex-row items-center gap-3 py-2.5 pl-4 pr-3";

export function Row({
  label,
  detail,
  icon,
  badge = 0,
  chip,
  external,
  disabled,
  onPress,
}: RowProps) {
  const cramped = useCramped();
  const content = (
    <>
      {icon && !cramped && <Icon name={icon} />}
      <View className="flex-1 gap-0.5">
        <AppText variant="label">{label}</AppText>
        {detail ? (
          <AppText variant="small" tone="muted">
            {detail}
          </AppText>
        ) : null}
        {chip && <Chip {...chip} />}
      </View>
      <Badge count={badge} />
    </>
  );
  if (!onPress) return <View className={LAYOUT}>{content}</View>;
  return (
    <Pressable
      role={external ? "link" : "button"}
      disabled={disabled}
      onPress={() => onPress()}
      className={`${LAYOUT} active:bg-ink/10 ${disabled ? "opacity-40" : "opacity-100"}`}
    >
      {content}
      {external ? (
        <Icon name="open-in-new" size={20} colour="ink-muted" />
      ) : (
        !cramped && <Icon name="chevron-right" colour="ink-muted" />
      )}
    </Pressable>
  );
}

import { Pressable } from "react-native";
import type { ColourName } from "../../theme/palette";
import { Icon, type IconName } from "../icons/Icon";
import { Badge } from "../status/Badge";

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  filled?: boolean;
  colour?: ColourName;
  badge?: number;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, filled, colour, badge = 0, disabled }: Props) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={`h-12 w-12 items-center justify-center rounded-xl ${filled ? "bg-accent active:bg-accent-pressed" : "active:bg-ink/10"} ${disabled ? "opacity-40" : "opacity-100"}`}
    >
      <Icon name={icon} colour={filled ? "on-accent" : colour} />
      <Badge count={badge} className="absolute right-0 top-0" />
    </Pressable>
  );
}

import { View } from "react-native";
import { useCramped } from "../../hooks/useCramped";
import { Icon, type IconName } from "../icons/Icon";
import { AppText } from "../text/AppText";
import { TONES, type Tone } from "./tones";

export interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Chip({ label, tone = "neutral", icon }: ChipProps) {
  const { fill, ink } = TONES[tone];
  const cramped = useCramped();
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 self-start rounded-xl px-2.5 py-0.5 ${fill}`}
    >
      {icon && !cramped && <Icon name={icon} size={16} colour={ink} />}
      <AppText variant="small" bold tone={ink} className="shrink">
        {label}
      </AppText>
    </View>
  );
}

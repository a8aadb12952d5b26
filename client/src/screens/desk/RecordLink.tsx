import { Pressable, View } from "react-native";
import { Icon, type IconName } from "../../components/icons/Icon";
import { AppText } from "../../components/text/AppText";
import { useCramped } from "../../hooks/useCramped";

interface Props {
  icon: IconName;
  label: string;
  detail: string;
  onPress: () => void;
}

/** A cell of a `DeskCard` that opens a copy or a patron. */
export function RecordLink({ icon, label, detail, onPress }: Props) {
  const cramped = useCramped();
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="min-h-12 flex-row items-center gap-3 rounded-lg active:bg-ink/10"
    >
      {!cramped && <Icon name={icon} colour="ink-muted" />}
      <View className="flex-1">
        <AppText bold numberOfLines={cramped ? 4 : 2} className="underline">
          {label}
        </AppText>
        <AppText variant="small" tone="muted" numberOfLines={cramped ? 4 : 2}>
          {detail}
        </AppText>
      </View>
    </Pressable>
  );
}

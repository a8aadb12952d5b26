import { View } from "react-native";
import { Bar } from "react-native-progress";
import { useDebounced } from "../../hooks/useDebounced";
import { useColours } from "../../theme/useColours";

/** A thin bar along the top while what is shown is being reloaded. A quick reload shows none. */
export function RefreshBar({ active }: { active: boolean }) {
  const { accent } = useColours();
  const slow = useDebounced(active, 300);
  if (!active || !slow) return null;
  return (
    <View aria-hidden className="absolute inset-x-0 top-0 z-10">
      <Bar indeterminate width={null} height={3} borderWidth={0} borderRadius={0} color={accent} />
    </View>
  );
}

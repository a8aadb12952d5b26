import { View, type ViewProps } from "react-native";
import { SurfaceContext } from "../../theme/surface";

/** A filled, padded surface whose children are stacked with a gap. */
export function Card({ className = "", ...rest }: ViewProps) {
  return (
    <SurfaceContext value="card">
      <View className={`gap-3 rounded-xl bg-card p-4 shadow-sm ${className}`} {...rest} />
    </SurfaceContext>
  );
}

import { View } from "react-native";
import { useCramped } from "../../hooks/useCramped";
import { Icon, type IconName } from "../icons/Icon";
import { ToggleRow, type ToggleRowProps } from "./ToggleRow";

/** A switch, as a row of a `RowGroup`. */
export function SwitchRow({ icon, ...row }: ToggleRowProps & { icon?: IconName }) {
  const cramped = useCramped();
  return (
    <ToggleRow
      role="switch"
      {...row}
      before={icon && !cramped && <Icon name={icon} />}
      after={
        <View
          className={`h-8 w-[52px] justify-center rounded-full border-2 ${row.value ? "items-end border-ink bg-ink px-0.5" : "items-start border-outline bg-page px-1.5"}`}
        >
          <View
            className={`items-center justify-center rounded-full ${row.value ? "h-6 w-6 bg-page" : "h-4 w-4 bg-outline"}`}
          >
            {row.value && <Icon name="check" size={16} />}
          </View>
        </View>
      }
    />
  );
}

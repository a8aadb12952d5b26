import { Platform, Pressable, type PressableProps } from "react-native";

interface Props extends Omit<PressableProps, "onPress" | "role"> {
  role: "checkbox" | "radio" | "switch" | "tab";
  on: boolean;
  onPress: () => void;
}

/** A pressable with an on state that screen readers hear and the space bar changes. */
export function Toggle({ role, on, onPress, ...rest }: Props) {
  // react-native-web answers the space bar for buttons only.
  const onKeyDown = (event: Pick<KeyboardEvent, "key" | "preventDefault">) => {
    if (event.key !== " " || rest.disabled) return;
    event.preventDefault();
    onPress();
  };
  return (
    <Pressable
      role={role}
      onPress={() => onPress()}
      {...(role === "tab" ? { "aria-selected": on } : { "aria-checked": on })}
      {...(Platform.OS === "web" && { onKeyDown })}
      {...rest}
    />
  );
}

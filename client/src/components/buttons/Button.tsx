import { ActivityIndicator, Pressable } from "react-native";
import type { ActionState } from "../../hooks/useAction";
import { useCramped } from "../../hooks/useCramped";
import { useColours } from "../../theme/useColours";
import { Icon, type IconName } from "../icons/Icon";
import { AppText } from "../text/AppText";

const LOOKS = {
  filled: { box: "border-transparent bg-accent active:bg-accent-pressed", ink: "on-accent" },
  outlined: { box: "border-outline active:bg-ink/10", ink: "ink" },
  quiet: { box: "border-transparent active:bg-ink/10", ink: "ink" },
} as const;

interface Props {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LOOKS;
  icon?: IconName;
  /** Takes `busy` and `disabled` from a `useAction`. */
  action?: Pick<ActionState, "busy" | "disabled">;
  busy?: boolean;
  disabled?: boolean;
  /** A fuller name for screen readers, which should contain the label. */
  spokenLabel?: string;
  className?: string;
  testID?: string;
}

export function Button({
  label,
  onPress,
  variant = "filled",
  icon,
  action,
  spokenLabel,
  className = "",
  testID,
  ...state
}: Props) {
  const colours = useColours();
  const cramped = useCramped();
  const { box, ink } = LOOKS[variant];
  const busy = Boolean(state.busy || action?.busy);
  const disabled = Boolean(busy || state.disabled || action?.disabled);
  return (
    <Pressable
      role="button"
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled}
      onPress={() => onPress()}
      testID={testID}
      className={`min-h-12 max-w-full flex-row items-center justify-center gap-2 rounded-xl border-2 py-2 ${cramped ? "px-2" : "px-4"} ${box} ${disabled && !busy ? "opacity-40" : "opacity-100"} ${className}`}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colours[ink]} />
      ) : (
        icon && !cramped && <Icon name={icon} size={20} colour={ink} />
      )}
      <AppText
        bold
        tone={ink}
        className={`shrink text-center ${variant === "quiet" && !icon ? "underline" : ""}`}
      >
        {label}
      </AppText>
    </Pressable>
  );
}

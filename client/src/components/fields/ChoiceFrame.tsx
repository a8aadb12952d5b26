import { View, type ViewProps } from "react-native";
import { FieldFrame, type FieldTexts } from "./FieldFrame";

/** A field's frame around a group of radio buttons. */
export function ChoiceFrame({ label, hint, error, ...group }: FieldTexts & ViewProps) {
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View role="radiogroup" aria-label={label} {...group} />
    </FieldFrame>
  );
}

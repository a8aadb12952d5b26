import { useState, type ReactNode, type Ref } from "react";
import { TextInput, View, type TextInputProps } from "react-native";
import { scaledType } from "../../device/textScale";
import { TYPE } from "../../theme/type";
import { useColours } from "../../theme/useColours";
import { Icon, type IconName } from "../icons/Icon";
import { useFieldBox } from "./useFieldBox";

export interface InputBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  icon?: IconName;
  /** An icon button at the end of the box. */
  trailing?: ReactNode;
}

export function InputBox({ icon, trailing, onFocus, onBlur, ...input }: InputBoxProps) {
  const colours = useColours();
  const [focused, setFocused] = useState(false);
  return (
    <View
      className={`flex-row items-center gap-2 pl-3 ${trailing ? "" : "pr-3"} ${useFieldBox(focused)}`}
    >
      {icon && <Icon name={icon} colour="ink-muted" />}
      <TextInput
        maxFontSizeMultiplier={TYPE.body.maxScale}
        style={scaledType("body")}
        placeholderTextColor={colours["ink-muted"]}
        textAlignVertical={input.multiline ? "top" : "center"}
        {...input}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        className={`min-w-0 flex-1 py-3 font-regular text-[16px] text-ink web:text-ellipsis web:outline-none ${input.multiline ? "min-h-28" : "min-h-12"}`}
      />
      {trailing}
    </View>
  );
}

import { useTranslation } from "react-i18next";
import { useCramped } from "../../hooks/useCramped";
import { IconButton } from "../buttons/IconButton";
import { InputBox, type InputBoxProps } from "./InputBox";

interface Props extends InputBoxProps {
  /** Its name, and its placeholder unless one is given. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, trailing, ...input }: Props) {
  const { t } = useTranslation();
  const cramped = useCramped();
  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      icon={cramped ? undefined : "search"}
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      {...input}
      trailing={
        <>
          {input.value !== "" && (
            <IconButton
              icon="close"
              label={t("fields.clear")}
              onPress={() => input.onChangeText("")}
            />
          )}
          {trailing}
        </>
      }
    />
  );
}

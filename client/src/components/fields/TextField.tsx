import { useState } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "../buttons/IconButton";
import { FieldFrame, type FieldTexts } from "./FieldFrame";
import { InputBox, type InputBoxProps } from "./InputBox";

export type TextFieldProps = FieldTexts & InputBoxProps;

export function TextField({ label, hint, error, secureTextEntry, ...input }: TextFieldProps) {
  const { t } = useTranslation();
  const [revealed, setRevealed] = useState(false);
  const secret = secureTextEntry && {
    secureTextEntry: !revealed,
    autoCapitalize: "none" as const,
    autoCorrect: false,
    trailing: (
      <IconButton
        icon={revealed ? "visibility-off" : "visibility"}
        label={t(revealed ? "fields.conceal" : "fields.reveal")}
        colour="ink-muted"
        onPress={() => setRevealed(!revealed)}
      />
    ),
  };
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <InputBox
        aria-label={label}
        aria-invalid={Boolean(error)}
        accessibilityHint={error ?? hint}
        {...secret}
        {...input}
      />
    </FieldFrame>
  );
}

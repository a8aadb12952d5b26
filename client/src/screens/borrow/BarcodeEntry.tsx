import { barcode } from "@library-patron/contract";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/buttons/Button";
import { TextField } from "../../components/fields/TextField";
import type { ActionState } from "../../hooks/useAction";

interface Props {
  value: string;
  onChange: (value: string) => void;
  action: ActionState;
  onSubmit: (barcode: string) => void;
}

export function BarcodeEntry({ value, onChange, action, onSubmit }: Props) {
  const { t } = useTranslation();
  const typed = barcode.safeParse(value).data;
  const submit = () => typed && !action.disabled && onSubmit(typed);
  return (
    <View className="flex-row flex-wrap items-end gap-2">
      <View className="grow-[99] basis-40">
        <TextField
          label={t("borrow.barcode")}
          placeholder={t("borrow.typeIt")}
          value={value}
          onChangeText={onChange}
          onSubmitEditing={submit}
          enterKeyHint="go"
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
        />
      </View>
      <Button
        label={t("borrow.borrow")}
        className="min-h-[52px] grow"
        action={action}
        disabled={!typed}
        onPress={submit}
      />
    </View>
  );
}

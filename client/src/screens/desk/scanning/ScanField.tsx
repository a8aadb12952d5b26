import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "../../../components/buttons/IconButton";
import { InputBox } from "../../../components/fields/InputBox";
import { AppText } from "../../../components/text/AppText";
import { Scanner } from "../../../device/camera/Scanner";
import { useScannerFocus } from "./useScannerFocus";

interface Props {
  label: string;
  hint?: string;
  onScan: (barcode: string) => void;
}

/** Takes barcodes from a USB scanner, the keyboard or the camera, and is never busy. */
export function ScanField({ label, hint, onScan }: Props) {
  const { t } = useTranslation();
  const field = useScannerFocus();
  const [typed, setTyped] = useState("");
  const [camera, setCamera] = useState(false);
  // Left open, it would greet a return to this screen by checking in the copy that was just lent.
  useFocusEffect(useCallback(() => () => setCamera(false), []));

  function submit(text: string) {
    setTyped("");
    if (text.trim()) onScan(text.trim());
  }

  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <InputBox
            ref={field}
            aria-label={label}
            placeholder={t("desk.scan.placeholder")}
            value={typed}
            onChangeText={setTyped}
            onSubmitEditing={({ nativeEvent }) => submit(nativeEvent.text)}
            // The web build knows only this older name of submitBehavior.
            blurOnSubmit={false}
            enterKeyHint="go"
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            trailing={
              <IconButton icon="keyboard-return" label={label} onPress={() => submit(typed)} />
            }
          />
        </View>
        <IconButton
          filled
          icon={camera ? "no-photography" : "photo-camera"}
          label={t(camera ? "desk.scan.closeCamera" : "desk.scan.openCamera")}
          onPress={() => setCamera(!camera)}
        />
      </View>
      {camera ? (
        <Scanner onScan={onScan} />
      ) : hint ? (
        <AppText variant="small" tone="muted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

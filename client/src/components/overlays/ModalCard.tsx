import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, Modal, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ColourScope } from "../../theme/ColourScope";
import { SurfaceContext } from "../../theme/surface";
import { IconButton } from "../buttons/IconButton";
import { AppText } from "../text/AppText";

interface Props {
  title: string;
  /** Called by the close button, Escape and Android's back. A tap beside the card loses nothing. */
  onClose: () => void;
  closeButton?: boolean;
  children: ReactNode;
}

/** A centred card over a scrim, open for as long as it is rendered. */
export function ModalCard({ title, onClose, closeButton = true, children }: Props) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <ColourScope className="flex-1 bg-black/60">
        <KeyboardAvoidingView
          behavior="padding"
          style={{ flex: 1, marginTop: top, marginBottom: bottom }}
        >
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="grow items-center justify-center p-4"
          >
            <SurfaceContext value="page">
              <View className="w-full max-w-md gap-4 rounded-2xl border border-card bg-page p-5">
                <View className="flex-row items-start gap-2">
                  <AppText variant="title" level={2} className="flex-1">
                    {title}
                  </AppText>
                  {closeButton && (
                    <View className="-m-2.5">
                      <IconButton icon="close" label={t("common.close")} onPress={onClose} />
                    </View>
                  )}
                </View>
                {children}
              </View>
            </SurfaceContext>
          </ScrollView>
        </KeyboardAvoidingView>
      </ColourScope>
    </Modal>
  );
}

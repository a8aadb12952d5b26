import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { confirm } from "../components/overlays/confirm";

/** Asks before unsaved input is left behind. Call the returned function to leave after a save. */
export function useLeaveGuard(unsaved: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const released = useRef(false);

  useEffect(() => {
    released.current = false;
    if (!unsaved) return;
    return navigation.addListener("beforeRemove", async (event) => {
      if (released.current) return;
      event.preventDefault();
      released.current = await confirm({
        title: t("common.discardTitle"),
        message: t("common.discardMessage"),
        confirmLabel: t("common.discard"),
        cancelLabel: t("common.keepEditing"),
      });
      if (released.current) navigation.dispatch(event.data.action);
    });
  }, [navigation, t, unsaved]);

  return () => void (released.current = true);
}

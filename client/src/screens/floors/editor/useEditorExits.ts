import { useTranslation } from "react-i18next";
import { showToast } from "../../../components/overlays/toast";
import { useLeaveGuard } from "../../../hooks/useLeaveGuard";
import { useAppNavigation } from "../../../routes/navigation";

/** Guards an editor's unsaved input, and gives `useAction` options for each way that it ends. */
export function useEditorExits(unsaved: boolean) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const release = useLeaveGuard(unsaved);

  function leave() {
    release();
    navigation.goBack();
  }

  return {
    leaveOnDeleted: { onSuccess: leave },
    leaveOnSaved: {
      inline: true,
      onSuccess() {
        showToast(t("common.saved"));
        leave();
      },
    },
    /** For a record that has more to show or to set up once it exists. */
    stayOnCreated: {
      inline: true,
      onSuccess({ id }: { id: string }) {
        showToast(t("common.saved"));
        navigation.setParams({ id });
      },
    },
  };
}

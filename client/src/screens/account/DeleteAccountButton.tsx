import { useTranslation } from "react-i18next";
import { ConfirmButton } from "../../components/buttons/ConfirmButton";
import { showToast } from "../../components/overlays/toast";
import { useAction } from "../../hooks/useAction";
import { useFormat } from "../../hooks/useFormat";
import { useAccount } from "../../hooks/useHome";
import { accountApi } from "../../services/account";
import { useAppDispatch } from "../../store/hooks";
import { signedOut } from "../../store/session";

export function DeleteAccountButton() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const format = useFormat();
  const { printBalance } = useAccount();
  const remove = useAction(accountApi.endpoints.deleteAccount, {
    onSuccess() {
      dispatch(signedOut());
      showToast(t("account.deleted"));
    },
  });
  const balance =
    printBalance > 0
      ? ` ${t("account.deleteBalance", { amount: format.money(printBalance) })}`
      : "";
  return (
    <ConfirmButton
      variant="quiet"
      icon="delete-outline"
      label={t("account.delete")}
      action={remove}
      question={{
        title: t("account.deleteTitle"),
        message: t("account.deleteMessage") + balance,
        confirmLabel: t("common.delete"),
      }}
      onConfirm={() => remove.run()}
    />
  );
}

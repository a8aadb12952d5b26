import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { confirm } from "../../components/overlays/confirm";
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

  async function ask() {
    const balance =
      printBalance > 0
        ? ` ${t("account.deleteBalance", { amount: format.money(printBalance) })}`
        : "";
    const question = {
      title: t("account.deleteTitle"),
      message: t("account.deleteMessage") + balance,
      confirmLabel: t("common.delete"),
    };
    if (await confirm(question)) await remove.run();
  }

  return (
    <Button
      variant="quiet"
      icon="delete-outline"
      label={t("account.delete")}
      action={remove}
      onPress={ask}
    />
  );
}

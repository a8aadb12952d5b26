import { useTranslation } from "react-i18next";
import { Button } from "../../../components/buttons/Button";
import { confirm } from "../../../components/overlays/confirm";
import type { Action } from "../../../hooks/useAction";

interface Props {
  label: string;
  id: string;
  name: string;
  consequence: string;
  action: Action<{ params: { id: string } }, unknown>;
}

export function DeleteButton({ label, id, name, consequence, action }: Props) {
  const { t } = useTranslation();

  async function ask() {
    const title = t("floors.deleteTitle", { name });
    if (await confirm({ title, message: consequence, confirmLabel: t("common.delete") }))
      await action.run({ params: { id } });
  }

  return <Button label={label} icon="delete" variant="quiet" action={action} onPress={ask} />;
}

import { shelfRangeFields } from "@library-patron/contract";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/buttons/Button";
import { FormText } from "../../../components/forms/FormText";
import { ModalCard } from "../../../components/overlays/ModalCard";
import { ActionMessage } from "../../../components/status/ActionMessage";
import { useAction } from "../../../hooks/useAction";
import { useSchemaForm } from "../../../hooks/useSchemaForm";
import { floorsApi } from "../../../services/floors";

export function ShelfRangeModal({ pinId, onClose }: { pinId: string; onClose: () => void }) {
  const { t } = useTranslation();
  const form = useSchemaForm(shelfRangeFields, { location: "", firstMark: "", lastMark: "" });
  const add = useAction(floorsApi.endpoints.createShelfRange, { inline: true, onSuccess: onClose });
  const asTyped = { form, autoCorrect: false };
  return (
    <ModalCard title={t("floors.addRange")} onClose={onClose}>
      <FormText
        {...asTyped}
        name="location"
        label={t("floors.location")}
        hint={t("floors.locationHint")}
      />
      <FormText {...asTyped} name="firstMark" label={t("floors.firstMark")} />
      <FormText
        {...asTyped}
        name="lastMark"
        label={t("floors.lastMark")}
        hint={t("floors.lastMarkHint")}
      />
      <ActionMessage action={add} />
      <Button
        label={t("common.add")}
        action={add}
        onPress={form.handleSubmit((body) => add.run({ params: { id: pinId }, body }))}
      />
    </ModalCard>
  );
}

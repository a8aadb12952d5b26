import { useTranslation } from "react-i18next";
import { Button } from "../buttons/Button";
import { ButtonRow } from "../buttons/ButtonRow";
import { AppText } from "../text/AppText";
import { questionSlot } from "./confirm";
import { ModalCard } from "./ModalCard";

export function ConfirmHost() {
  const { t } = useTranslation();
  const question = questionSlot.useValue();
  if (!question) return null;
  const { title, message, confirmLabel, cancelLabel = t("common.cancel"), answer } = question;
  return (
    <ModalCard title={title} onClose={() => answer(false)} closeButton={false}>
      {message ? <AppText>{message}</AppText> : null}
      <ButtonRow>
        <Button variant="outlined" label={cancelLabel} onPress={() => answer(false)} />
        <Button label={confirmLabel} onPress={() => answer(true)} />
      </ButtonRow>
    </ModalCard>
  );
}

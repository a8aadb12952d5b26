import { PLAN_LIMITS, PLAN_TYPES, type Floor } from "@library-patron/contract";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/buttons/Button";
import { RowGroup } from "../../../components/cards/RowGroup";
import { Section } from "../../../components/cards/Section";
import { showToast } from "../../../components/overlays/toast";
import { ActionMessage } from "../../../components/status/ActionMessage";
import { AppText } from "../../../components/text/AppText";
import { pickFile } from "../../../device/filePicker";
import { useAction } from "../../../hooks/useAction";
import { useAppNavigation } from "../../../routes/navigation";
import { floorsApi } from "../../../services/floors";
import { byLabel, pinRow } from "../pinLooks";
import { PlanView } from "../plan/PlanView";

/** A floor's plan and pins, as staff manage them. */
export function FloorContents({ floor }: { floor: Floor }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const upload = useAction(floorsApi.endpoints.uploadPlan, { inline: true });
  const editPin = (id?: string) => navigation.navigate("EditPin", { floorId: floor.id, id });

  async function choosePlan() {
    const file = await pickFile(PLAN_TYPES).catch(
      () => void showToast(t("forms.pickFailed"), { tone: "bad" }),
    );
    if (!file) return;
    if ((file.size ?? 0) <= PLAN_LIMITS.imageBytes) await upload.run({ id: floor.id, file });
    else showToast(t("refusals.plan_too_large"), { tone: "bad" });
  }

  return (
    <>
      <Section title={t("floors.plan")}>
        <PlanView
          key={floor.planImageUrl}
          floor={floor}
          onTap={(_, pin) => pin && editPin(pin.id)}
        />
        <ActionMessage action={upload} />
        <Button
          label={t(floor.planImageUrl ? "floors.replacePlan" : "floors.uploadPlan")}
          icon="upload"
          variant="outlined"
          action={upload}
          onPress={choosePlan}
        />
        <AppText variant="small" tone="muted">
          {t("floors.planHint")}
        </AppText>
      </Section>
      <Section title={t("floors.pins")}>
        <Button
          label={t("floors.addPin")}
          icon="add-location"
          variant="outlined"
          onPress={editPin}
        />
        <RowGroup rows={byLabel(floor.pins).map((pin) => pinRow(pin, () => editPin(pin.id)))} />
      </Section>
    </>
  );
}

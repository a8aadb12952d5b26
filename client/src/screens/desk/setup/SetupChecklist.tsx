import { DEFAULT_SETTINGS } from "@library-patron/contract";
import { useTranslation } from "react-i18next";
import { RowGroup } from "../../../components/cards/RowGroup";
import { useSettings } from "../../../hooks/useHome";
import { useAppNavigation } from "../../../routes/navigation";

/** Leads a new library's first staff member, and goes once every step is done. */
export function SetupChecklist({ hasCatalogue }: { hasCatalogue: boolean }) {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { latitude, timeZone, libraryPhone, libraryEmail } = useSettings();
  const steps = [
    { name: "position", done: latitude !== null, screen: "DeskSettings" },
    { name: "timeZone", done: timeZone !== DEFAULT_SETTINGS.timeZone, screen: "DeskSettings" },
    { name: "contact", done: Boolean(libraryPhone || libraryEmail), screen: "ContactSettings" },
    { name: "catalogue", done: hasCatalogue, screen: "CatalogueImport" },
  ] as const;
  const open = steps.filter(({ done }) => !done);

  return (
    <RowGroup
      title={t("desk.setup.title", { finished: steps.length - open.length, total: steps.length })}
      rows={open.map(({ name, screen }) => ({
        icon: "radio-button-unchecked",
        label: t(`desk.setup.${name}.label`),
        detail: t(`desk.setup.${name}.why`),
        onPress: () => navigate(screen),
      }))}
    />
  );
}

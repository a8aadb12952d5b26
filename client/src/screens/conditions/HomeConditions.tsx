import { useTranslation } from "react-i18next";
import { Section } from "../../components/cards/Section";
import { useHome } from "../../hooks/useHome";
import { AreaStrip } from "./AreaStrip";

/** The status of the user's favourite areas. It draws nothing when there are none. */
export function HomeConditions() {
  const { t } = useTranslation();
  const { favouriteAreas } = useHome();
  if (favouriteAreas.length === 0) return null;
  return (
    <Section title={t("conditions.favourites", { count: favouriteAreas.length })}>
      {favouriteAreas.map((area) => (
        <AreaStrip key={area.id} area={area} />
      ))}
    </Section>
  );
}

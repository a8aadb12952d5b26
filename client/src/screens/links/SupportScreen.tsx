import { useTranslation } from "react-i18next";
import { RowGroup } from "../../components/cards/RowGroup";
import { Section } from "../../components/cards/Section";
import { QueryView } from "../../components/frames/QueryView";
import { Screen } from "../../components/frames/Screen";
import { EmptyState } from "../../components/status/EmptyState";
import { useOpenLink } from "../../hooks/useOpenLink";
import { useAppNavigation } from "../../routes/navigation";
import { linksApi } from "../../services/links";

export function SupportScreen() {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const openLink = useOpenLink();
  return (
    <Screen>
      <RowGroup
        title={t("links.talk")}
        rows={[
          {
            icon: "event-available",
            label: t("links.book"),
            detail: t("links.bookDetail"),
            onPress: () => navigate("Consultations"),
          },
          { icon: "forum", label: t("links.ask"), onPress: () => navigate("Contact") },
        ]}
      />
      <Section title={t("links.guides")}>
        <QueryView query={linksApi.useGuidesQuery()}>
          {({ results }) =>
            results.length === 0 ? (
              <EmptyState
                icon="menu-book"
                title={t("links.noGuides")}
                text={t("links.noGuidesText")}
              />
            ) : (
              <RowGroup
                rows={results.map(({ title, url }) => ({
                  icon: "menu-book",
                  label: title,
                  external: true,
                  onPress: () => openLink(url, title),
                }))}
              />
            )
          }
        </QueryView>
      </Section>
    </Screen>
  );
}

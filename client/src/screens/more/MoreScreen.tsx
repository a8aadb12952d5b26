import { useTranslation } from "react-i18next";
import { expo } from "../../../app.json";
import { RowGroup } from "../../components/cards/RowGroup";
import { Screen } from "../../components/frames/Screen";
import { AppText } from "../../components/text/AppText";
import { useHome } from "../../hooks/useHome";
import { useAppNavigation } from "../../routes/navigation";
import { ProfileCard } from "../account/ProfileCard";

const GROUPS = [
  {
    title: undefined,
    rows: [
      ["LibraryCard", "badge"],
      ["Notices", "notifications"],
    ],
  },
  {
    title: "more.inTheLibrary",
    rows: [
      ["Rooms", "meeting-room"],
      ["Pcs", "computer"],
      ["Print", "print"],
      ["Conditions", "air"],
      ["FloorPlan", "map"],
    ],
  },
  {
    title: "more.study",
    rows: [
      ["EResources", "public"],
      ["Requests", "library-add"],
      ["Support", "school"],
      ["Events", "event"],
    ],
  },
  {
    title: "more.help",
    rows: [
      ["Contact", "forum"],
      ["Licences", "description"],
    ],
  },
] as const;

export function MoreScreen() {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { unreadNotices } = useHome();
  return (
    <Screen>
      <ProfileCard onPress={() => navigate("Profile")} />
      {GROUPS.map(({ title, rows }) => (
        <RowGroup
          key={title ?? ""}
          title={title && t(title)}
          rows={rows.map(([screen, icon]) => ({
            icon,
            label: t(`more.rows.${screen}`),
            badge: screen === "Notices" ? unreadNotices : 0,
            onPress: () => navigate(screen),
          }))}
        />
      ))}
      <AppText variant="small" tone="muted" className="text-center">
        {t("more.version", { version: expo.version })}
      </AppText>
    </Screen>
  );
}

import type { Notice } from "@library-patron/contract";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { resultsOf } from "../../components/frames/query";
import { QueryList } from "../../components/frames/QueryList";
import { useAction } from "../../hooks/useAction";
import { useOffline } from "../../hooks/useOffline";
import { useAppNavigation } from "../../routes/navigation";
import { accountApi } from "../../services/account";
import { NoticeCard } from "./NoticeCard";
import { NOTICE_LOOKS } from "./noticeLooks";

export function NoticesScreen() {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const offline = useOffline();
  const query = accountApi.useNoticesQuery();
  const markRead = useAction(accountApi.endpoints.markNoticesRead);
  const unreadIds = query.data?.results.filter(({ read }) => !read).map(({ id }) => id) ?? [];

  function open({ id, kind, subjectId, read }: Notice) {
    if (!read && !offline) void markRead.run({ body: { ids: [id] } });
    const { screen } = NOTICE_LOOKS[kind];
    if (screen === "Loan" || screen === "Reservation" || screen === "Booking" || screen === "Event")
      navigate(screen, { id: subjectId });
    else navigate(screen);
  }

  return (
    <QueryList
      query={query}
      rowsOf={resultsOf}
      keyOf={({ id }) => id}
      renderRow={(notice) => <NoticeCard notice={notice} onPress={() => open(notice)} />}
      empty={{
        icon: "notifications-none",
        title: t("notices.empty"),
        text: t("notices.emptyText"),
      }}
      header={
        unreadIds.length > 0 && (
          <Button
            variant="outlined"
            icon="done-all"
            label={t("notices.markAll")}
            action={markRead}
            onPress={() => markRead.run({ body: { ids: unreadIds } })}
          />
        )
      }
    />
  );
}

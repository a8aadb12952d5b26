import { MINUTE } from "@library-patron/contract";
import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { useEffect, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { questionSlot } from "../components/overlays/confirm";
import { toastSlot } from "../components/overlays/toast";
import { joined } from "../components/text/wording";
import { HomeContext } from "../hooks/useHome";
import { FirstLoadScreen } from "../screens/signIn/FirstLoadScreen";
import { homeApi } from "../services/home";
import { useAppSelector } from "../store/hooks";
import { useColours } from "../theme/useColours";
import { useFollowLanguage } from "../translations/useFollowLanguage";
import { linking } from "./linking";
import { RootStack } from "./RootStack";

/** Keeps Home loaded for whoever is signed in, and shows the screens that they may see. */
export function AppRoutes() {
  const { t } = useTranslation();
  const { page } = useColours();
  const userId = useAppSelector((state) => state.session.credentials?.userId);
  const query = homeApi.useHomeQuery(undefined, {
    skip: !userId,
    pollingInterval: MINUTE,
    skipPollingIfUnfocused: true,
  });
  const home = query.currentData?.user.id === userId ? query.currentData : undefined;
  const receivedAt = query.fulfilledTimeStamp ?? 0;
  const snapshot = useMemo(() => home && { home, receivedAt }, [home, receivedAt]);
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }),
    [page],
  );
  useFollowLanguage(home?.user);

  // Neither a Retry nor an open question may be carried out in the next user's name.
  useEffect(() => {
    questionSlot.get()?.answer(false);
    if (toastSlot.get()?.retry) toastSlot.set(undefined);
  }, [userId]);

  if (userId && !home) return <FirstLoadScreen query={query} />;

  const onNavigated = () => {
    if (userId) void query.refetch();
    // A refusal speaks of the screen that was left; a success often is the reason for leaving it.
    const toast = toastSlot.get();
    if (toast?.tone === "bad" && !toast.retry) toastSlot.set(undefined);
  };
  return (
    <HomeContext value={snapshot}>
      <NavigationContainer
        key={userId}
        linking={linking}
        theme={theme}
        onStateChange={onNavigated}
        documentTitle={{
          formatter: (options) => joined(options?.title, t("common.appName")),
        }}
      >
        <RootStack user={home?.user} />
      </NavigationContainer>
    </HomeContext>
  );
}

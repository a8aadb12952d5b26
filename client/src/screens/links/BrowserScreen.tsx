import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Linking, View } from "react-native";
import { IconButton } from "../../components/buttons/IconButton";
import { EmptyState } from "../../components/status/EmptyState";
import { RefreshBar } from "../../components/status/RefreshBar";
import { AppText } from "../../components/text/AppText";
import { WebPage, type PageControls, type PageState } from "../../device/WebPage";
import { useAppNavigation, useParams } from "../../routes/navigation";

/** Without a sign-in name, which could pass for the site. */
const siteOf = (url: string) => /^https?:\/\/(?:[^/?#\\]*@)?([^/?#\\]+)/i.exec(url)?.[1] ?? "";

export function BrowserScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { url, title } = useParams<"Browser">()?.page ?? {};
  const controls = useRef<PageControls>(null);
  const [shown, setShown] = useState<PageState>();

  useEffect(() => {
    if (title) navigation.setOptions({ title });
  }, [navigation, title]);

  if (!url) return <EmptyState icon="public-off" title={t("links.notAWebAddress")} />;
  const current = shown && siteOf(shown.url) ? shown.url : url;
  const reload = () => controls.current?.reload();
  return (
    <View className="flex-1">
      <RefreshBar active={shown?.loading ?? true} />
      <WebPage
        ref={controls}
        url={url}
        onChange={setShown}
        failure={
          <View className="absolute inset-0 justify-center bg-page">
            <EmptyState
              icon="public-off"
              title={t("common.loadFailed")}
              action={{ label: t("common.retry"), onPress: reload }}
            />
          </View>
        }
      />
      <View className="flex-row items-center px-2">
        <IconButton
          icon="chevron-left"
          label={t("links.previousPage")}
          disabled={!shown?.canGoBack}
          onPress={() => controls.current?.goBack()}
        />
        <AppText
          variant="small"
          numberOfLines={1}
          ellipsizeMode="head"
          className="flex-1 text-center"
        >
          {siteOf(current)}
        </AppText>
        <IconButton icon="refresh" label={t("links.reload")} onPress={reload} />
        <IconButton
          icon="open-in-new"
          label={t("links.openOutside")}
          onPress={() => void Linking.openURL(current)}
        />
      </View>
    </View>
  );
}

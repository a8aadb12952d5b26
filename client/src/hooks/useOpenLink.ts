import { webAddress } from "@library-patron/contract";
import { useTranslation } from "react-i18next";
import { showToast } from "../components/overlays/toast";
import { openInNewTab } from "../device/newTab";
import { useAppNavigation } from "../routes/navigation";

/** Opens an http(s) address in the in-app browser, or in a new tab in the web build. */
export function useOpenLink(): (url: string, title?: string) => void {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  return (address, title) => {
    const { data: url } = webAddress.safeParse(address);
    if (!url) showToast(t("links.notAWebAddress"), { tone: "bad" });
    else if (openInNewTab) openInNewTab(url);
    else navigate("Browser", { page: { url, title } });
  };
}

import { BrowserScreen } from "../../screens/links/BrowserScreen";
import type { ScreenTable } from "../screenTable";

export type LinkParams = {
  EResources: undefined;
  Support: undefined;
  /** An object, which a deep link cannot supply: only the app itself opens pages here. */
  Browser: { page?: { url: string; title?: string } } | undefined;
};

export const linkScreens: ScreenTable<LinkParams> = {
  Browser: { component: BrowserScreen, title: "links.browser", path: "browser" },
};

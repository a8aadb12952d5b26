import { BrowserScreen } from "../../screens/links/BrowserScreen";
import { EResourcesScreen } from "../../screens/links/EResourcesScreen";
import { EditEResourceScreen } from "../../screens/links/EditEResourceScreen";
import { EditGuideScreen } from "../../screens/links/EditGuideScreen";
import { ManageEResourcesScreen } from "../../screens/links/ManageEResourcesScreen";
import { ManageGuidesScreen } from "../../screens/links/ManageGuidesScreen";
import { SupportScreen } from "../../screens/links/SupportScreen";
import type { ScreenTable } from "../screenTable";

export type LinkParams = {
  EResources: undefined;
  Support: undefined;
  /** An object, which a deep link cannot supply: only the app itself opens pages here. */
  Browser: { page?: { url: string; title?: string } } | undefined;
  ManageEResources: undefined;
  EditEResource: { id?: string } | undefined;
  ManageGuides: undefined;
  EditGuide: { id?: string } | undefined;
};

export const linkScreens: ScreenTable<LinkParams> = {
  EResources: { component: EResourcesScreen, title: "links.eResources", path: "e-resources" },
  Support: { component: SupportScreen, title: "links.support", path: "support" },
  Browser: { component: BrowserScreen, title: "links.browser", path: "browser" },
  ManageEResources: {
    component: ManageEResourcesScreen,
    title: "links.editEResources",
    path: "staff/e-resources",
    staffRow: "public",
  },
  EditEResource: {
    component: EditEResourceScreen,
    title: "links.eResource",
    path: "staff/e-resource/:id?",
    staff: true,
  },
  ManageGuides: {
    component: ManageGuidesScreen,
    title: "links.editGuides",
    path: "staff/guides",
    staffRow: "menu-book",
  },
  EditGuide: {
    component: EditGuideScreen,
    title: "links.guide",
    path: "staff/guide/:id?",
    staff: true,
  },
};

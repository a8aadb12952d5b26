import { ChangePasswordScreen } from "../../screens/account/ChangePasswordScreen";
import { EditProfileScreen } from "../../screens/account/EditProfileScreen";
import { LibraryCardScreen } from "../../screens/account/LibraryCardScreen";
import { NoticeSettingsScreen } from "../../screens/account/NoticeSettingsScreen";
import { ProfileScreen } from "../../screens/account/ProfileScreen";
import { LicencesScreen } from "../../screens/more/LicencesScreen";
import { NoticesScreen } from "../../screens/notices/NoticesScreen";
import type { ScreenTable } from "../screenTable";

export type AccountParams = {
  Profile: undefined;
  EditProfile: undefined;
  ChangePassword: undefined;
  NoticeSettings: undefined;
  LibraryCard: undefined;
  Notices: undefined;
  Licences: undefined;
};

export const accountScreens: ScreenTable<AccountParams> = {
  Profile: { component: ProfileScreen, title: "account.profile", path: "profile" },
  EditProfile: { component: EditProfileScreen, title: "account.editProfile", path: "profile/edit" },
  ChangePassword: {
    component: ChangePasswordScreen,
    title: "account.changePassword",
    path: "profile/password",
  },
  NoticeSettings: {
    component: NoticeSettingsScreen,
    title: "notices.settings",
    path: "profile/notices",
  },
  LibraryCard: {
    component: LibraryCardScreen,
    title: "more.rows.LibraryCard",
    path: "card",
    width: "narrow",
  },
  Notices: { component: NoticesScreen, title: "more.rows.Notices", path: "notices" },
  Licences: { component: LicencesScreen, title: "more.rows.Licences", path: "licences" },
};

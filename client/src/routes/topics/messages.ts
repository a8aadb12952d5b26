import { ContactScreen } from "../../screens/messages/ContactScreen";
import { ContactSettingsScreen } from "../../screens/messages/ContactSettingsScreen";
import { InboxScreen } from "../../screens/messages/InboxScreen";
import type { ScreenTable } from "../screenTable";

export type MessageParams = {
  Contact: undefined;
  Inbox: undefined;
  ContactSettings: undefined;
};

export const messageScreens: ScreenTable<MessageParams> = {
  Contact: { component: ContactScreen, title: "messages.contact", path: "contact" },
  Inbox: {
    component: InboxScreen,
    title: "messages.inbox",
    path: "staff/messages",
    staffRow: "inbox",
  },
  ContactSettings: {
    component: ContactSettingsScreen,
    title: "messages.editContact",
    path: "staff/contact",
    staffRow: "contact-phone",
  },
};

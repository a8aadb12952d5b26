import { messageCalls } from "@library-patron/contract";
import { api } from "./api";
import { act, readPages } from "./endpoints";

export const messagesApi = api.enhanceEndpoints({ addTagTypes: ["Messages"] }).injectEndpoints({
  endpoints: (build) => ({
    ownMessages: readPages(build, messageCalls.list, ["Messages"]),
    sendMessage: act(build, messageCalls.send, ["Messages"]),
    inbox: readPages(build, messageCalls.inbox, ["Messages"]),
    replyToMessage: act(build, messageCalls.reply, ["Messages"]),
  }),
});

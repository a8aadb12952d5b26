import { messageCalls } from "@library-patron/contract";
import { listInbox, listOwnMessages, replyToMessage, sendMessage } from "../controllers/messages";
import type { Routes } from "./http/api";
import { limitByCaller } from "./http/rateLimits";

export const messageRoutes: Routes = (api) => {
  api.action(
    messageCalls.send,
    (scope, { body }) => sendMessage(scope, body.body),
    limitByCaller(20, 60),
  );
  api.read(messageCalls.list, (scope, { query }) => listOwnMessages(scope, query));
  api.read(messageCalls.inbox, (scope, { query }) => listInbox(scope, query));
  api.action(messageCalls.reply, (scope, { params, body }) =>
    replyToMessage(scope, params.id, body.reply),
  );
};

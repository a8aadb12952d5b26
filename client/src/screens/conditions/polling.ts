import { MINUTE } from "@library-patron/contract";

export const WHILE_WATCHED = { pollingInterval: MINUTE, skipPollingIfUnfocused: true };

import type { CallerScope } from "../library";

export const eventsForHome: (scope: CallerScope) => Promise<object> = async () => ({});

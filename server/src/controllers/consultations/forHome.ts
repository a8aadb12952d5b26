import type { CallerScope } from "../library";

export const consultationsForHome: (scope: CallerScope) => Promise<object> = async () => ({});

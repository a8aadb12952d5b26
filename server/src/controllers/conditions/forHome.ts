import type { CallerScope } from "../library";

export const conditionsForHome: (scope: CallerScope) => Promise<object> = async () => ({});

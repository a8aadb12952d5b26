import type { CallerScope } from "../library";

export const bookingsForHome: (scope: CallerScope) => Promise<object> = async () => ({});

import type { Scope } from "../library";

export const leaveEvents: (scope: Scope, userId: string) => Promise<void> = async () => {};

import type { Scope } from "../library";

export const leaveConsultations: (scope: Scope, userId: string) => Promise<void> = async () => {};

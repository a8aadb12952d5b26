import type { ScreenTable } from "../screenTable";

export type RequestParams = {
  Requests: { title?: string } | undefined;
};

export const requestScreens: ScreenTable<RequestParams> = {};

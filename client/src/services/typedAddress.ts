import { webAddress } from "@library-patron/contract";
import * as z from "zod";

/** The API's address from what a person typed: HTTPS unless they say otherwise, ending in /api. */
function apiUrlFrom(typed: string): string {
  const address = /^\w+:\/\//.test(typed) ? typed : `https://${typed}`;
  return `${address.replace(/(\/api)?\/*$/, "")}/api`;
}

export const typedAddress = z.string().trim().min(1).transform(apiUrlFrom).pipe(webAddress);

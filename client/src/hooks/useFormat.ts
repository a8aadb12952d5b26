import { DEFAULT_SETTINGS } from "@library-patron/contract";
import { use, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { createFormats, type Formats } from "../translations/formats";
import { HomeContext } from "./useHome";

/** Dates and times in the library's zone, and money in its currency, in the user's language. */
export function useFormat(): Formats {
  const { language } = useTranslation().i18n;
  const home = use(HomeContext)?.home;
  const { timeZone, currency } = home?.settings ?? DEFAULT_SETTINGS;
  const thisYear = home?.now.slice(0, 4) ?? "";
  return useMemo(
    () => createFormats({ language, timeZone, currency, thisYear }),
    [language, timeZone, currency, thisYear],
  );
}

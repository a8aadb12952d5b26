import { LANGUAGES, type Language } from "@library-patron/contract";
import { getLocales } from "expo-localization";

/** The first of the phone's languages that the app speaks. */
export const deviceLanguage = (): Language =>
  getLocales().flatMap(({ languageCode }) => LANGUAGES.filter((own) => own === languageCode))[0] ??
  "en";

/** Tells a browser's screen reader which language to speak. */
export function announceLanguage(language: Language): void {
  if (typeof document !== "undefined") document.documentElement.lang = language;
}

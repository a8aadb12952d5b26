import type { Language } from "@library-patron/contract";

/** Each in its own language, so that it can be found from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: "English", de: "Deutsch" };

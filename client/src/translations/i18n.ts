import type { Language } from "@library-patron/contract";
import { createInstance, type ParseKeys } from "i18next";
import { initReactI18next } from "react-i18next";
import { TOPICS } from "./topics";

type Topics = { [Name in keyof typeof TOPICS]: (typeof TOPICS)[Name]["en"] };
type RefusalKeys<Texts> = Texts extends { refusals: infer Group } ? keyof Group : never;

/** Beside the topics, `refusals` gathers all their refusals: a code does not say whose it is. */
type Texts = Topics & { refusals: Record<RefusalKeys<Topics[keyof Topics]>, string> };

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: Texts };
  }
}

export type TextKey = ParseKeys;

export function textsIn(language: Language): Texts {
  const topics = Object.entries(TOPICS).map(([name, topic]) => [name, topic[language]] as const);
  const refusals = topics.flatMap(([, texts]) =>
    "refusals" in texts ? Object.entries(texts.refusals) : [],
  );
  return { ...Object.fromEntries(topics), refusals: Object.fromEntries(refusals) } as Texts;
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: "en",
  fallbackLng: "en",
  initAsync: false,
  resources: { en: { translation: textsIn("en") }, de: { translation: textsIn("de") } },
  // React escapes what it draws.
  interpolation: { escapeValue: false },
});

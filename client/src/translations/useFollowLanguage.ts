import type { User } from "@library-patron/contract";
import { useLayoutEffect } from "react";
import { announceLanguage, deviceLanguage } from "../device/language";
import { useAppDispatch, useAppSelector } from "../store/hooks";
import { preferencesChanged } from "../store/preferences";
import { i18n } from "./i18n";

/** Speaks the profile's language; without a completed profile, the last one used or the phone's. */
export function useFollowLanguage(user: User | undefined): void {
  const dispatch = useAppDispatch();
  const lastUsed = useAppSelector((state) => state.preferences.language);
  const chosen = user?.name ? user.language : undefined;
  const language = chosen ?? lastUsed ?? deviceLanguage();

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
    announceLanguage(language);
    if (chosen) dispatch(preferencesChanged({ language: chosen }));
  }, [chosen, dispatch, language]);
}

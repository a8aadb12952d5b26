import type { Language } from "@library-patron/contract";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

export const THEME_CHOICES = ["system", "light", "dark"] as const;
export type ThemeChoice = (typeof THEME_CHOICES)[number];

/** What belongs to this phone rather than to an account, and so outlives a sign-out. */
export interface Preferences {
  theme: ThemeChoice;
  /** The language last used; until there is one, the phone's. */
  language?: Language;
  apiUrl?: string;
}

const initialState: Preferences = { theme: "system" };

export const preferencesSlice = createSlice({
  name: "preferences",
  initialState,
  reducers: {
    preferencesChanged: (state, { payload }: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { preferencesChanged } = preferencesSlice.actions;

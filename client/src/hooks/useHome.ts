import type { Home, Settings, User } from "@library-patron/contract";
import { createContext, use } from "react";
import type { Query } from "../components/frames/query";
import { homeApi } from "../services/home";

interface HomeSnapshot {
  home: Home;
  /** When it arrived, by the phone's clock. */
  receivedAt: number;
}

/** Signed-in screens are mounted only while there is a value here. */
export const HomeContext = createContext<HomeSnapshot | undefined>(undefined);

export function useHome(): Home {
  const snapshot = use(HomeContext);
  if (!snapshot) throw new Error("useHome is for signed-in screens");
  return snapshot.home;
}

export const useAccount = (): User => useHome().user;

export const useSettings = (): Settings => useHome().settings;

/** Home with its loading state, for `QueryList`, `QueryView` and `Screen`. */
export const useHomeQuery = (): Query<Home> =>
  homeApi.useHomeQuery(undefined, { refetchOnMountOrArgChange: false });

import { createContext } from "react";

/** What lies behind a control. Accent text is unreadable on a card, and a card-filled field unseen. */
export const SurfaceContext = createContext<"page" | "card">("page");

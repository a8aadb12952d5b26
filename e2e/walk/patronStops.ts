import { searchCalls, type Reservation } from "@library-patron/contract";
import { button, type Person } from "../support";
import { first, type Stops } from "./stops";

const item = (q: string) => async (me: Person) =>
  `/items/${first(await me.call(searchCalls.search, { query: { q } })).id}`;

const reservation = (wanted: Reservation["status"]) => async (me: Person) =>
  `/reservations/${first((await me.reservations()).filter(({ status }) => status === wanted)).id}`;

/** Signing in, the account, the catalogue and circulation. */
export const PATRON_STOPS: Stops = {
  SignIn: [{ as: "nobody", path: "/sign-in" }],
  CompleteProfile: [{ as: "unnamed", path: "/welcome" }],
  Home: [{ path: "/" }, { name: "empty", as: "newcomer", path: "/" }],
  Search: [
    { path: "/search" },
    { name: "results", path: "/search?q=history" },
    { name: "nothing", path: "/search?q=xyzzy" },
    {
      name: "filters",
      path: "/search?q=history",
      act: (page, { search }) => button(page, search.filters).click(),
    },
  ],
  Item: [
    { path: item("Frankenstein") },
    { name: "mine", path: item("Pride and Prejudice") },
    { name: "out", path: item("Der Zauberberg") },
  ],
  MyLoans: [
    { path: "/loans?tab=loans" },
    { name: "reservations", path: "/loans?tab=reservations" },
    { name: "history", path: "/loans?tab=history" },
    { name: "empty", as: "newcomer", path: "/loans" },
  ],
  Loan: async (me) => `/loans/${first(await me.loans()).id}`,
  RenewAll: "/renew",
  Reservation: [
    { name: "ready", path: reservation("ready") },
    { name: "waiting", path: reservation("waiting") },
  ],
  Borrow: [
    { path: "/borrow" },
    {
      name: "receipt",
      as: "newcomer",
      path: "/borrow",
      async act(page, { demo, borrow }) {
        await button(page, demo.useLabel).click();
        await button(page, borrow.scanAnother).waitFor();
      },
    },
  ],
  More: "/more",
  Profile: "/profile",
  EditProfile: "/profile/edit",
  ChangePassword: "/profile/password",
  NoticeSettings: "/profile/notices",
  LibraryCard: "/card",
  Notices: "/notices",
  Licences: "/licences",
};

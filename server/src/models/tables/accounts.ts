import type { Language, MachineRole, NoticeKind, User } from "@library-patron/contract";
import type { Generated, Selectable } from "kysely";
import type { Flag } from "../flags";

interface Users {
  id: string;
  email: string;
  passwordHash: string;
  name: Generated<string>;
  role: User["role"];
  patronType: User["patronType"];
  cardNumber: string | null;
  /** The typed card number's lookup key, present only once staff have verified it. */
  verifiedCardKey: string | null;
  cardBarcode: string;
  verified: Generated<Flag>;
  suspended: Generated<Flag>;
  language: Generated<Language>;
  /** JSON arrays. */
  mutedNotices: Generated<string>;
  favouriteAreaIds: Generated<string>;
  printBalance: Generated<number>;
  createdAt: number;
}
export type UserRow = Selectable<Users>;

export interface AccountTables {
  users: Users;
  /** The words of names, for the desk's search. */
  userWords: { word: string; userId: string };
  sessions: { tokenHash: string; userId: string; createdAt: number };
  machineTokens: {
    id: string;
    tokenHash: string;
    name: string;
    role: MachineRole;
    createdAt: number;
  };
  resetCodes: { userId: string; codeHash: string; expiresAt: number };
  /** Keyed by a hash, since people mistype addresses and type passwords in their place. */
  failedSignIns: { emailHash: string; count: number; lastAt: number };
  storedAnswers: {
    callerId: string;
    key: string;
    requestHash: string;
    answer: string;
    createdAt: number;
  };
  /** One row, holding as JSON what differs from the defaults. */
  settings: { id: number; changes: string };
  notices: {
    id: string;
    userId: string;
    kind: NoticeKind;
    subjectId: string;
    title: string;
    at: number | null;
    createdAt: number;
    readAt: number | null;
  };
}

import type { PrintableType, PrintJobStatus } from "@library-patron/contract";
import type { Flag } from "../flags";

export interface PrintJobRow {
  id: string;
  userId: string;
  fileName: string;
  fileType: PrintableType;
  pages: number;
  copies: number;
  colour: Flag;
  duplex: Flag;
  costCents: number;
  status: PrintJobStatus;
  createdAt: number;
  endedAt: number | null;
  /** How far it has got with the printer; null while it is queued or printed by hand. */
  delivery: "sending" | "accepted" | "untracked" | null;
  /** When a server process last began to send it. */
  sentAt: number | null;
  /** Sendings that the printer did not decline as busy. */
  attempts: number;
}

export interface PrintTables {
  printJobs: PrintJobRow;
  /** In the database, so that every server process has them and they go with their job. */
  printFiles: { jobId: string; bytes: Buffer };
}

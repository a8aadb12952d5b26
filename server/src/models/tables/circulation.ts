import type {
  Activity,
  CheckIn,
  ReservationStatus,
  TaskKind,
  TaskList,
} from "@library-patron/contract";
import type { Flag } from "../flags";

export interface LoanRow {
  id: string;
  userId: string | null;
  copyBarcode: string;
  itemId: string;
  volume: string;
  borrowedAt: number;
  dueAt: number;
  renewCount: number;
  returnRequestedAt: number | null;
  /** Null while the loan is open. */
  returnedAt: number | null;
  lost: Flag;
}

export interface ReservationRow {
  id: string;
  userId: string;
  itemId: string;
  volume: string;
  /** The order of placing within one queue, since timestamps tie. */
  sequence: number;
  placedAt: number;
  status: ReservationStatus;
  readyUntil: number | null;
  /** These two are set exactly while the reservation is ready. */
  copyBarcode: string | null;
  pickupCode: string | null;
  /** Null while it is waiting or ready. */
  closedAt: number | null;
}

export interface CirculationTables {
  loans: LoanRow;
  reservations: ReservationRow;
  checkInEvents: {
    callerId: string;
    eventId: string;
    barcode: string;
    outcome: CheckIn["outcome"];
    closedLoan: Flag;
    createdAt: number;
  };
  deskTasks: {
    id: string;
    list: TaskList;
    kind: TaskKind;
    barcode: string;
    pickupCode: string | null;
    oldPickupCode: string | null;
    reportedAt: number | null;
    createdAt: number;
  };
  activity: {
    id: string;
    at: number;
    action: Activity["action"];
    by: Activity["by"];
    staffId: string | null;
    machineId: string | null;
    patronId: string | null;
    barcode: string | null;
    note: string | null;
  };
}

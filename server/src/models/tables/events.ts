import type { Registration } from "@library-patron/contract";

export interface EventRow {
  id: string;
  title: string;
  description: string;
  start: number;
  end: number;
  location: string;
  capacity: number;
  cancelledAt: number | null;
}

export interface RegistrationRow extends Omit<Registration, "createdAt"> {
  /** Its turn among the event's registrations; two may share one instant. */
  sequence: number;
  createdAt: number;
}

export interface EventTables {
  events: EventRow;
  registrations: RegistrationRow;
}

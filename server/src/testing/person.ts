import {
  checkInCalls,
  loanCalls,
  reservationCalls,
  type Session,
  type User,
} from "@library-patron/contract";
import { Client, type Transport } from "./client";

/** Where test libraries stand. */
export const IN_LIBRARY = { latitude: 52.5, longitude: 13.4 };

/** A signed-in client, with shorthands for the everyday steps. */
export class Person extends Client {
  readonly user: User;
  readonly id: string;

  constructor(transport: Transport, { token, user }: Session) {
    super(transport, token);
    this.user = user;
    this.id = user.id;
  }

  borrow(barcode: string) {
    return this.call(loanCalls.borrow, { body: { barcode, ...IN_LIBRARY } });
  }

  borrowRefusal(barcode: string) {
    return this.refusal(loanCalls.borrow, { body: { barcode, ...IN_LIBRARY } });
  }

  renew({ id }: { id: string }) {
    return this.call(loanCalls.renew, { params: { id } });
  }

  reserve(itemId: string, volume?: string) {
    return this.call(reservationCalls.place, { body: { itemId, volume } });
  }

  checkIn(barcode: string) {
    return this.call(checkInCalls.checkIn, { body: { barcode } });
  }

  async loans() {
    return (await this.call(loanCalls.list)).results;
  }

  async reservations() {
    return (await this.call(reservationCalls.list)).results;
  }
}

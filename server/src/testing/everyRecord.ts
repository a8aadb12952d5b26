import { randomUUID } from "node:crypto";
import {
  accountCalls,
  areaCalls,
  bookingCalls,
  consultationCalls,
  DAY,
  eventCalls,
  HOUR,
  messageCalls,
  patronCalls,
  printCalls,
  requestCalls,
  resourceCalls,
  toIso,
  type PrintJob,
} from "@library-patron/contract";
import type { Transport } from "./client";
import { pdfOf } from "./documents";
import { Person } from "./person";
import { testLibrary } from "./testLibrary";

const IDENTITY = { name: "Zenobia Quillfeather", email: "zq.private@example.org" };
const CARD_NUMBER = "UNI77310942";

/** A library in which one patron has a record of every kind, with their name in all free text. */
export async function libraryWithEveryRecord() {
  const kit = await testLibrary();
  // With a key on every action, as the app sends, each answer is stored too.
  const keyed: Transport = (request) =>
    kit.transport({ ...request, headers: { ...request.headers, "idempotency-key": randomUUID() } });
  const withKeys = ({ token = "", user }: Person) => new Person(keyed, { token, user });
  const owner = withKeys(await kit.patron(IDENTITY));
  const staff = withKeys(await kit.patron({ role: "staff", name: "Barnaby Thistlewood" }));
  const { name } = IDENTITY;
  const patron = { id: owner.id };
  const period = (from: number) => {
    const start = kit.clock.now() + from;
    return { start: toIso(start), end: toIso(start + HOUR) };
  };

  await owner.call(accountCalls.change, { body: { cardNumber: CARD_NUMBER } });
  await staff.call(patronCalls.changeStanding, {
    params: patron,
    body: { verified: true, suspended: true },
  });
  const [lent, wanted] = [await kit.title(), await kit.title()];
  const loan = await staff.call(patronCalls.lend, {
    params: patron,
    body: { barcode: lent.barcode, overrideReason: `${name} has exams` },
  });
  await staff.call(patronCalls.changeStanding, { params: patron, body: { suspended: false } });
  await staff.call(patronCalls.issueResetCode, { params: patron });
  await kit.staff.borrow(wanted.barcode);
  const reservation = await owner.reserve(wanted.itemId);
  await staff.checkIn(wanted.barcode);

  const request = await owner.call(requestCalls.submit, {
    body: { kind: "purchase", title: "Middlemarch", reason: `For ${name}` },
  });
  await staff.call(requestCalls.decide, {
    params: request,
    body: { status: "approved", staffNote: `Yes, ${name}` },
  });
  const message = await owner.call(messageCalls.send, { body: { body: `From ${name}` } });
  await staff.call(messageCalls.reply, { params: message, body: { reply: `Dear ${name}` } });
  const area = await staff.call(areaCalls.create, { body: { name: "Reading room" } });
  await owner.call(areaCalls.addFavourite, { params: area });

  const room = await staff.call(resourceCalls.add, {
    body: { kind: "room", name: "Room 1", smart: true },
  });
  const booking = await owner.call(bookingCalls.book, {
    body: { resourceId: room.id, ...period(0) },
  });
  await owner.call(bookingCalls.checkIn, { params: booking });
  await owner.call(bookingCalls.command, {
    params: booking,
    body: { device: "lights", value: "on" },
  });
  const slot = await staff.call(consultationCalls.offer, {
    body: { topic: "Citing", ...period(DAY) },
  });
  await owner.call(consultationCalls.book, { params: slot, body: { notes: `${name}'s thesis` } });
  const event = await staff.call(eventCalls.add, {
    body: { title: "Tour", capacity: 1, ...period(2 * DAY) },
  });
  await owner.call(eventCalls.register, { params: event });

  await staff.call(printCalls.topUp, { params: patron, body: { cents: 100 } });
  const form = new FormData();
  form.append("file", new Blob([await pdfOf(1)]), `${name}.pdf`);
  const upload = await kit.app.inject({
    method: "POST",
    url: `/api${printCalls.send.path}`,
    headers: { authorization: `Bearer ${owner.token}`, "idempotency-key": randomUUID() },
    body: form,
  });
  const printJob = upload.json<PrintJob>();
  await staff.call(printCalls.setStatus, { params: printJob, body: { status: "printing" } });

  const item = { id: wanted.itemId };
  return {
    ...kit,
    staff,
    owner,
    /** Whatever would tell who the owner is, in lower case. */
    traces: [owner.id, ...name.split(" "), IDENTITY.email, CARD_NUMBER, owner.user.cardBarcode].map(
      (trace) => trace.toLowerCase(),
    ),
    records: {
      patron,
      item,
      loan,
      reservation,
      request,
      message,
      area,
      room,
      booking,
      slot,
      event,
      printJob,
    },
  };
}

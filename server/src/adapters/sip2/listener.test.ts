import { machineTokenCalls } from "@library-patron/contract";
import { expect, test, vi } from "vitest";
import { checkInLine, dial, libraryWithBookDrop, sealed, SIP_NOW } from "../../testing/bookDrop";
import { SIP2_LIMITS } from "./listener";

const STATUS = "9900302.00";
const ONLINE = `98YYNNNY150003${SIP_NOW}2.00AO|BXNNYNYYYNNNNNNNNN|`;

test("a drop point's token logs in under any user name", async () => {
  const { listener, machine } = await libraryWithBookDrop();
  const { token } = await machine("drop_point");
  const { ask } = await dial(listener.port);
  expect(await ask(`9300CO${token}|`)).toBe("941");
  expect(await ask(sealed(`9300CPFoyer|CO${token}|CNanyone|`, 0))).toBe("941AY0AZFDFD");
});

test("no other token logs in, and the third failure hangs up", async () => {
  const { listener, machine, staff, borrower, login } = await libraryWithBookDrop();
  const { ask } = await dial(listener.port);
  for (const { token } of [staff, borrower, await machine("sensor")]) {
    expect(await ask(`9300CNdrop|CO${token}|`)).toBe("940");
  }
  expect(await ask(login)).toBeNull();
});

test("nothing is checked in before a login, or after a failed one", async () => {
  const { listener, device, barcode, borrower } = await libraryWithBookDrop();
  expect(await (await dial(listener.port)).ask(checkInLine(barcode))).toMatch(/^100.*AQ\|CV99/);
  await device.ask("9300COwrong|");
  expect(await device.ask(checkInLine(barcode))).toMatch(/^100/);
  expect(await borrower.loans()).toHaveLength(1);
});

test("revoking the token ends a connection that is open", async () => {
  const { device, staff, barcode, borrower } = await libraryWithBookDrop();
  const [token] = (await staff.call(machineTokenCalls.list)).results;
  await staff.call(machineTokenCalls.revoke, { params: token });
  expect(await device.ask(checkInLine(barcode))).toMatch(/^100/);
  expect(await device.next()).toBeNull();
  expect(await borrower.loans()).toHaveLength(1);
});

test("an answer carries the error detection that its request did", async () => {
  const { device } = await libraryWithBookDrop();
  expect(await device.ask(STATUS)).toBe(ONLINE);
  expect(await device.ask(sealed(STATUS, 7))).toBe(sealed(ONLINE, 7));
  expect(await device.ask(sealed(STATUS))).toBe(sealed(ONLINE));
  expect(await device.ask(`${STATUS}AY3`)).toBe(`${ONLINE}AY3`);
});

test("a damaged message is asked for again, and changes nothing", async () => {
  const { device, barcode, borrower } = await libraryWithBookDrop();
  const line = sealed(checkInLine(barcode), 1);
  expect(await device.ask(line.replace("Foyer", "Fozer"))).toBe("96AZFEF6");
  expect(await device.ask(`09N${SIP_NOW}APFoyer|AOUniversity|AB${barcode}|`)).toBe("96");
  expect(await borrower.loans()).toHaveLength(1);
  expect(await device.ask(line)).toMatch(/^101/);
});

test("a resend request gets the last answer, or 96 when there was none", async () => {
  const { listener } = await libraryWithBookDrop();
  const { ask } = await dial(listener.port);
  expect(await ask("97AZFEF5")).toBe("96AZFEF6");
  const answer = await ask(sealed(STATUS, 2));
  expect(await ask("97AZFEF5")).toBe(answer);
  expect(await ask("97")).toBe(answer);
});

test("a repeated request gets the previous answer and is not carried out again", async () => {
  const { device, barcode, borrower, advance } = await libraryWithBookDrop();
  const answer = await device.ask(sealed(checkInLine(barcode), 4));
  advance(5000);
  await borrower.borrow(barcode);
  expect(await device.ask(sealed(checkInLine(barcode), 4))).toBe(answer);
  expect(await borrower.loans()).toHaveLength(1);
  await device.ask(sealed(checkInLine(barcode), 5));
  expect(await borrower.loans()).toEqual([]);
});

test("a check-in that failed is tried afresh when it is repeated", async () => {
  const { device, barcode, library, errors } = await libraryWithBookDrop();
  vi.spyOn(library.store, "transact").mockRejectedValueOnce(new Error("secret insides"));
  const line = sealed(checkInLine(barcode), 1);
  expect(await device.ask(line)).toMatch(/^100.*AFSomething went wrong on the server\|AY1/);
  expect(errors).toHaveLength(1);
  expect(await device.ask(line)).toMatch(/^101/);
});

test("joined messages are answered in order, even after the device has closed", async () => {
  const { listener, login, barcode } = await libraryWithBookDrop();
  const { socket, next } = await dial(listener.port);
  const unserved = `23000${SIP_NOW}AOUni|AA1|`;
  socket.end(`${login}\r\n${unserved}\r${checkInLine(barcode)}\r\n${STATUS}\r`);
  expect(await next()).toBe("941");
  expect(await next()).toMatch(/^101/);
  expect(await next()).toBe(ONLINE);
  expect(await next()).toBeNull();
});

test("a message may be as long as the limit, and no longer", async () => {
  const { device } = await libraryWithBookDrop();
  expect(await device.ask(STATUS.padEnd(SIP2_LIMITS.lineBytes, "x"))).toBe(ONLINE);
  device.socket.write(STATUS.padEnd(SIP2_LIMITS.lineBytes + 1, "x"));
  expect(await device.next()).toBeNull();
});

test.each([{ idleMs: 50 }, { loginMs: 50 }])("a silent device is dropped: %j", async (limits) => {
  const { listener } = await libraryWithBookDrop(limits);
  expect(await (await dial(listener.port)).next()).toBeNull();
});

test("a connection past the limit is turned away, and closing hangs up on the rest", async () => {
  const { listener, device } = await libraryWithBookDrop({ connections: 1 });
  expect(await (await dial(listener.port)).ask(STATUS)).toBeNull();
  expect(await device.ask(STATUS)).toBe(ONLINE);
  await listener.close();
  expect(await device.next()).toBeNull();
});

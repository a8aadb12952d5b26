import { once } from "node:events";
import { connect } from "node:net";
import { onTestFinished } from "vitest";
import { startSip2, type Sip2Options } from "../adapters/sip2/listener";
import { testLibrary } from "./testLibrary";

/** The test library's starting moment, as SIP2 writes it. */
export const SIP_NOW = "20300107    100000";

export const checkInLine = (barcode: string, { noBlock = "N", returned = SIP_NOW } = {}) =>
  `09${noBlock}${SIP_NOW}${returned}APFoyer|AOUni|AB${barcode}|AC|`;

/** Adds error detection. It is worked out here a second time, so that the server's is checked. */
export function sealed(message: string, sequence?: number): string {
  const text = `${message}${sequence === undefined ? "" : `AY${sequence}`}AZ`;
  let sum = 0;
  for (const byte of Buffer.from(text)) sum += byte;
  return text + (0x1_0000 + ((~sum + 1) & 0xffff)).toString(16).slice(1).toUpperCase();
}

/** A device's end of a SIP2 connection. */
export async function dial(port: number) {
  const socket = connect({ port, host: "127.0.0.1", noDelay: true }).setEncoding("utf8");
  onTestFinished(() => void socket.destroy());
  await once(socket, "connect");
  let received = "";
  let wake = () => {};
  socket.on("data", (text) => {
    received += text;
    wake();
  });
  socket.on("close", () => wake()).on("error", () => {});

  /** The next answer, or null once the server has hung up. */
  async function next(): Promise<string | null> {
    while (!received.includes("\r")) {
      if (socket.closed) return null;
      await new Promise<void>((resolve) => (wake = resolve));
    }
    const answer = received.slice(0, received.indexOf("\r"));
    received = received.slice(answer.length + 1);
    return answer;
  }
  const ask = (message: string) => {
    socket.write(`${message}\r`);
    return next();
  };
  return { socket, next, ask };
}

/** A test library with a SIP2 listener, a copy on loan, and a device that has logged in. */
export async function libraryWithBookDrop(limits?: Sip2Options["limits"]) {
  const kit = await testLibrary();
  const errors: unknown[] = [];
  const onError = (error: unknown) => void errors.push(error);
  const listener = await startSip2(kit.library, { host: "127.0.0.1", port: 0, limits, onError });
  onTestFinished(listener.close);

  const login = `9300CNdrop|CO${(await kit.machine("drop_point")).token}|`;
  const borrower = await kit.patron();
  const copies = [{ shelfMark: "823 AUS", location: "Fiction" }];
  const { itemId, barcode } = await kit.title({ title: "Emma", copies });
  await borrower.borrow(barcode);
  const device = await dial(listener.port);
  await device.ask(login);
  return { ...kit, listener, errors, login, device, borrower, itemId, barcode };
}

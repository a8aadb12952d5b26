import fc from "fast-check";
import { expect, test } from "vitest";
import { checkInLine, libraryWithBookDrop, sealed, SIP_NOW } from "../../testing/bookDrop";
import { linesOf } from "./framing";
import { formatResponse, parseRequest } from "./messages";

const seed = 2030;
const anyText = fc.string({ unit: "binary" });
const fieldText = anyText.map((text) => text.replace(/[|\r\n]/g, ""));

/** Real messages, each with a few runs of bytes replaced. */
const mangled = (...messages: string[]) =>
  fc
    .tuple(
      fc.constantFrom(...messages.flatMap((message) => [message, sealed(message, 1)])),
      fc.array(fc.tuple(fc.nat(80), fc.nat(3), fc.uint8Array({ maxLength: 3 })), { maxLength: 3 }),
    )
    .map(([message, edits]) =>
      edits.reduce(
        (bytes, [at, length, inserted]) =>
          Buffer.concat([bytes.subarray(0, at), inserted, bytes.subarray(at + length)]),
        Buffer.from(message),
      ),
    );

test("where the packets are cut makes no difference", async () => {
  const line = fc.tuple(fieldText.filter(Boolean), fc.constantFrom("\r", "\r\n"));
  const property = fc.asyncProperty(fc.array(line), fc.array(fc.nat(200)), async (lines, cuts) => {
    const bytes = Buffer.from(lines.flat().join(""));
    const starts = [0, ...cuts.sort((a, b) => a - b)];
    const packets = starts.map((start, index) => bytes.subarray(start, starts[index + 1]));
    const heard = [];
    for await (const message of linesOf(packets, 4096)) heard.push(message.toString());
    expect(heard).toEqual(lines.map(([text]) => text));
  });
  await fc.assert(property, { seed, numRuns: 1000 });
});

test("any barcode is read back as it was sent", () => {
  const barcodes = fc.oneof(fieldText, fc.constantFrom("AY1", "31AZ00FF", "AY1AZ0000"));
  const property = fc.property(barcodes, fc.boolean(), (barcode, seal) => {
    const line = `09N${SIP_NOW}${SIP_NOW}AB${barcode}|`;
    const { request } = parseRequest(Buffer.from(seal ? sealed(line, 1) : line));
    expect(typeof request === "object" && request.fields.get("AB")).toBe(barcode);
  });
  fc.assert(property, { seed, numRuns: 2000 });
});

test("no text adds a field or a message to an answer", () => {
  const property = fc.property(fc.oneof(anyText, fc.string({ unit: "binary-ascii" })), (AJ) => {
    const answer = formatResponse({ head: "10", fields: { AJ } }, { checksummed: false });
    expect(answer).toMatch(/^10AJ[^|\p{Cc}]*\|\r$/u);
  });
  fc.assert(property, { seed, numRuns: 2000 });
});

test("the parser takes any bytes", () => {
  const lines = fc.oneof(
    fc.uint8Array().map((bytes) => Buffer.from(bytes)),
    mangled(checkInLine("B1"), "9300CNa|COb|", "9900302.00", "97"),
  );
  const property = fc.property(lines, (line) => {
    const { request } = parseRequest(line);
    if (typeof request === "object")
      expect(line.toString()).toContain(request.code + request.fixed);
  });
  fc.assert(property, { seed, numRuns: 20_000 });
});

test("mangled messages get well-formed answers, and the connection goes on working", async () => {
  const { device, errors, barcode, title } = await libraryWithBookDrop();
  const messages = mangled(checkInLine(barcode, { noBlock: "Y" }), "9900302.00", "97");
  for (const line of fc.sample(messages, { seed, numRuns: 1000 })) {
    device.socket.write(Buffer.concat([line, Buffer.from("\r")]));
  }
  const last = await title({ title: "The end" });
  let answer = await device.ask(checkInLine(last.barcode));
  let count = 0;
  for (; !answer?.includes("AJThe end|"); answer = await device.next(), count++) {
    expect(answer).toMatch(/^(96|98YY|94[01]|10[01][YN]U[YN]\d{8} {4}\d{6}AO)\P{Cc}*$/u);
  }
  expect(count).toBeGreaterThan(500);
  expect(errors).toEqual([]);
});

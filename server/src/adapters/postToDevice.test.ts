import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { expect, test } from "vitest";
import { ippPrinter } from "./ippPrinter";

test("a printer gets the login in its address, and its failures are named", async () => {
  const logins: unknown[] = [];
  const printer = createServer(({ headers }, reply) => {
    logins.push(headers.authorization);
    reply.writeHead(401, { connection: "close" }).end();
  });
  await once(printer.listen(0, "127.0.0.1"), "listening");
  const { port } = printer.address() as AddressInfo;
  const { jobs } = ippPrinter(`ipp://lib:100%p%40ss@127.0.0.1:${port}/ipp/print`);

  await expect(jobs()).rejects.toThrow("The printer answered with HTTP 401");
  expect(logins).toEqual([`Basic ${btoa("lib:100%p@ss")}`]);
  await once(printer.close(), "close");
  await expect(jobs()).rejects.toThrow(/^The printer cannot be reached: .*ECONNREFUSED/);
});

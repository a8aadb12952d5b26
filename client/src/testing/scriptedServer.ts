import { REFUSALS, type RefusalCode, type RefusalDetails } from "@library-patron/contract";
import { createServer, type IncomingMessage, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";

type Reply = (response: ServerResponse) => void;

export const answer =
  (body: object, status = 200): Reply =>
  (response) =>
    response.writeHead(status, { "content-type": "application/json" }).end(JSON.stringify(body));

export const refuse = (code: RefusalCode, details?: RefusalDetails): Reply =>
  answer({ error: { code, message: REFUSALS[code][1], details } }, REFUSALS[code][0]);

export const page =
  (status: number): Reply =>
  (response) =>
    response.writeHead(status, { "content-type": "text/html" }).end("<h1>Guest Wi-Fi</h1>");

export const hangUp: Reply = (response) => response.destroy();

/** A server on loopback that replies as the test says, for faults that the real one never shows. */
export async function scriptedServer() {
  const state = { reply: hangUp, requests: [] as IncomingMessage[] };
  const server = createServer((request, response) => {
    state.requests.push(request);
    request.resume().on("end", () => state.reply(response));
  });
  await new Promise<void>((resolve) => server.listen(0, "127.0.0.1", resolve));
  return Object.assign(state, {
    apiUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}/api`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  });
}

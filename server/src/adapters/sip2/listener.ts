import { once } from "node:events";
import { createServer, type AddressInfo, type Socket } from "node:net";
import { MINUTE } from "@library-patron/contract";
import type { Library } from "../../controllers/library";
import { Conversation } from "./Conversation";
import { linesOf } from "./framing";

export const SIP2_LIMITS = {
  lineBytes: 4096,
  idleMs: 30 * MINUTE,
  loginMs: MINUTE,
  connections: 200,
};
type Limits = typeof SIP2_LIMITS;

export interface Sip2Options {
  host: string;
  /** 0 takes a free one. */
  port: number;
  onError?: (error: unknown) => void;
  limits?: Partial<Limits>;
}

interface Sip2Listener {
  port: number;
  /** Hangs up on every device, and waits for the check-ins under way. */
  close(): Promise<void>;
}

async function converse(socket: Socket, conversation: Conversation, limits: Limits) {
  socket.setTimeout(limits.idleMs, () => socket.destroy());
  const deadline = setTimeout(() => conversation.loggedIn || socket.destroy(), limits.loginMs);
  try {
    const chunks = socket.iterator({ destroyOnReturn: false });
    for await (const line of linesOf(chunks, limits.lineBytes)) {
      const answer = await conversation.hear(line);
      // Waiting for the write keeps a device that never reads from filling the memory.
      if (answer) await new Promise((written) => socket.write(answer, written));
      if (conversation.ended || socket.destroyed) break;
    }
  } finally {
    clearTimeout(deadline);
    socket.destroy();
  }
}

export async function startSip2(library: Library, options: Sip2Options): Promise<Sip2Listener> {
  const { host, port, onError = console.error } = options;
  const limits = { ...SIP2_LIMITS, ...options.limits };
  const open = new Map<Socket, Promise<unknown>>();

  // Half-open, so that a device which sends its last message and closes still gets the answer.
  const server = createServer({ allowHalfOpen: true, noDelay: true, keepAlive: true }, (socket) => {
    // A device that drops its line is routine, and the conversation reports its own faults.
    const ignore = () => {};
    socket.on("error", ignore);
    const talk = converse(socket, new Conversation(library, onError), limits).catch(ignore);
    open.set(
      socket,
      talk.finally(() => open.delete(socket)),
    );
  });
  server.maxConnections = limits.connections;
  await once(server.listen(port, host), "listening");
  server.on("error", onError);

  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      server.close();
      for (const socket of open.keys()) socket.destroy();
      await Promise.all(open.values());
    },
  };
}

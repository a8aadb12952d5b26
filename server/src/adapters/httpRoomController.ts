import * as z from "zod";
import type { RoomController } from "../controllers/bookings/roomController";

const obeyed = z.object({ result: z.literal("ok") });

/** Speaks the protocol of docs/bookings.md. A user and password in `url` become Basic auth. */
export function httpRoomController(url: string): RoomController {
  const target = new URL(url);
  const headers = new Headers({ "content-type": "application/json" });
  if (target.username || target.password) {
    const login = decodeURIComponent(`${target.username}:${target.password}`);
    headers.set("authorization", `Basic ${Buffer.from(login).toString("base64")}`);
    target.username = target.password = "";
  }
  return {
    async send(order, signal) {
      const body = JSON.stringify(order);
      const reply = await fetch(target, {
        method: "POST",
        headers,
        body,
        signal,
        redirect: "error",
      });
      if (!reply.ok) {
        await reply.body?.cancel();
        throw new Error(`The room controller answered ${reply.status}`);
      }
      // A bare 200 could come from any web server at a mistyped address.
      if (!obeyed.safeParse(await reply.json()).success)
        throw new Error("The room controller did not confirm the command");
    },
  };
}

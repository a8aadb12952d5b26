import * as z from "zod";
import type { RoomController } from "../controllers/bookings/roomController";
import { postToDevice } from "./postToDevice";

const obeyed = z.object({ result: z.literal("ok") });

/** Speaks the protocol of docs/bookings.md. */
export const httpRoomController = (url: string): RoomController => ({
  async send(order, signal) {
    const message = { type: "application/json", body: JSON.stringify(order), signal };
    const reply = await postToDevice("The room controller", url, message);
    // A bare 200 could come from any web server at a mistyped address.
    if (!obeyed.safeParse(await reply.json()).success)
      throw new Error("The room controller did not confirm the command");
  },
});

import type { RoomDevice } from "@library-patron/contract";

export interface DeviceOrder {
  commandId: string;
  roomId: string;
  roomName: string;
  device: RoomDevice;
  value: string;
}

/** Whatever switches the devices of the library's smart rooms. */
export interface RoomController {
  /** Resolves once the device has obeyed. Rejects if it has not, or as soon as `signal` aborts. */
  send(order: DeviceOrder, signal: AbortSignal): Promise<void>;
}

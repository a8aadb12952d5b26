export type RoomController = object;

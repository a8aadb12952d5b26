import { createSlice } from "@reduxjs/toolkit";

/** Offline means that the server is out of reach, whatever the cause. Any reply ends it. */
export const connectionSlice = createSlice({
  name: "connection",
  initialState: { offline: false },
  reducers: {
    connectionLost: (state) => void (state.offline = true),
    serverAnswered: (state) => void (state.offline = false),
  },
});

export const { connectionLost, serverAnswered } = connectionSlice.actions;
